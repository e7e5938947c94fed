import type * as en from "../en";

export const tension: typeof en.tension = {
  title: "Tel gerilimi",
};
