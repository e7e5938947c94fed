import type * as en from "../en";

export const setupLog: typeof en.setupLog = {
  title: "Ayar günlüğü",
};
