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
    {
      id: "baritone-ukulele",
      name: "Baritone ukulele",
      turkishName: "Bariton ukulele",
      aliases: ["baritone uke"],
      isFree: true,
      tunings: { standard: ["D3 G3 B3 E4"] },
    },
    {
      id: "bass-ukulele",
      name: "Bass ukulele",
      turkishName: "Bas ukulele",
      aliases: ["ubass", "u-bass"],
      tunings: { standard: ["E1 A1 D2 G2"] },
    },
    {
      id: "guitalele",
      name: "Guitalele",
      turkishName: "Gitalele",
      aliases: ["guitarlele", "kiku"],
      tunings: { standard: ["A2 D3 G3 C4 E4 A4"] },
    },
    {
      id: "tahitian-ukulele",
      name: "Tahitian ukulele",
      turkishName: "Tahiti ukulelesi",
      tunings: { standard: ["G4+G4 C5+C5 E5+E5 A4+A4"] },
    },
  ],
);
