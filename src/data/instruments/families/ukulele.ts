import { defineFamily } from "../defineFamily";

export const UKULELE_FAMILY = defineFamily(
  { family: "ukulele", shape: "headstock", hasCapo: true },
  [
    {
      id: "ukulele",
      name: "Ukulele",
      aliases: ["uke", "ukelele", "soprano", "concert", "tenor"],
      isFree: true,
      tunings: {
        standard: ["G4 C4 E4 A4"],
        "low-g": ["G3 C4 E4 A4", "Low G", "Kalın Sol"],
        d: ["A4 D4 F#4 B4", "D tuning", "Re akordu"],
      },
    },
  ],
);
