import type * as en from "../en";

export const saddles: typeof en.saddles = {};
