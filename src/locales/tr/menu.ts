import type * as en from "../en";

export const menu: typeof en.menu = {
  title: "Menü",
};
