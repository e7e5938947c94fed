import { defineFamily } from "../defineFamily";

export const BOWED_FAMILY = defineFamily({ family: "bowed", shape: "scroll", hasCapo: false }, [
  {
    id: "violin",
    name: "Violin",
    turkishName: "Keman",
    aliases: ["fiddle"],
    isFree: true,
    tunings: {
      standard: ["G3 D4 A4 E5"],
      turkish: ["G3 D4 A4 D5", "Turkish", "Türk müziği"],
      arabic: ["G3 D4 G4 D5", "Arabic", "Arap müziği"],
      "cross-a": ["A3 E4 A4 E5", "Cross A", "Çapraz La"],
      cajun: ["F3 C4 G4 D5", "Cajun"],
    },
  },
]);
