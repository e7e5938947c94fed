import type * as en from "../en";

export const intonation: typeof en.intonation = {};
