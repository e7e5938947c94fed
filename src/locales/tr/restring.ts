import type * as en from "../en";

export const restring: typeof en.restring = {
  title: "Tel değiştir",
};
