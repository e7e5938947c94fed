import type * as en from "../en";

export const fullSetup: typeof en.fullSetup = {
  title: "Tam ayar",
};
