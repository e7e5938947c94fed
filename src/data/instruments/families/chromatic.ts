import { defineFamily, NO_STRINGS } from "../defineFamily";

export const CHROMATIC_FAMILY = defineFamily(
  { family: "chromatic", shape: "none", hasCapo: false },
  [
    {
      id: "chromatic",
      name: "Chromatic",
      turkishName: "Kromatik",
      aliases: ["voice", "vokal", "piano", "piyano"],
      isFree: true,
      tunings: NO_STRINGS,
    },
  ],
);
