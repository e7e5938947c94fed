import type * as en from "../en";

export const guitars: typeof en.guitars = {
  title: "Gitarlarım",
};
