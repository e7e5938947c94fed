import type * as en from "../en";

export const pickups: typeof en.pickups = {};
