import { defineFamily } from "../defineFamily";

export const MIDDLE_EAST_FAMILY = defineFamily(
  { family: "middleEast", shape: "pegbox", hasCapo: false },
  [
    {
      id: "baglama",
      name: "Bağlama",
      aliases: ["saz", "long neck", "uzun sap"],
      hasCapo: true,
      isFree: true,
      tunings: {
        bozuk: ["G2+G3 D3+D3 A2+A3+A3", "Bozuk (kara)", "Bozuk (kara) düzen"],
        baglama: ["E2+E3 D3+D3 A2+A3+A3", "Bağlama düzeni"],
        misket: ["F#2+F#3 D3+D3 A2+A3+A3", "Misket", "Misket düzeni"],
        mustezat: ["F2+F3 D3+D3 A2+A3+A3", "Müstezat", "Müstezat düzeni"],
        fidayda: ["D2+D3 D3+D3 A2+A3+A3", "Fidayda", "Fidayda düzeni"],
        kayseri: ["A2+A3 E3+E3 A2+A3+A3", "Kayseri", "Kayseri düzeni"],
      },
    },
    {
      id: "oud",
      name: "Oud",
      turkishName: "Ud",
      aliases: ["ut", "outi", "barbat"],
      isFree: true,
      tunings: {
        arabic: ["C2 F2+F2 A2+A2 D3+D3 G3+G3 C4+C4", "Arabic", "Arap"],
        "arabic-d": [
          "D2 G2+G2 A2+A2 D3+D3 G3+G3 C4+C4",
          "Arabic, D G basses",
          "Arap, Re Sol bamlı",
        ],
        "arabic-high-f": ["F2 A2+A2 D3+D3 G3+G3 C4+C4 F4+F4", "Arabic, high F", "Arap, ince Fa"],
        "arabic-7": [
          "C2 F2+F2 A2+A2 D3+D3 G3+G3 C4+C4 F4+F4",
          "Arabic, 7 courses",
          "Arap, 7 sıra telli",
        ],
        turkish: ["C#2 F#2+F#2 B2+B2 E3+E3 A3+A3 D4+D4", "Turkish (Bolahenk)", "Türk (Bolahenk)"],
        "turkish-e": [
          "E2 A2+A2 B2+B2 E3+E3 A3+A3 D4+D4",
          "Turkish, E A basses",
          "Türk, Mi La bamlı",
        ],
        "turkish-d": [
          "D2 A2+A2 B2+B2 E3+E3 A3+A3 D4+D4",
          "Turkish, D A basses",
          "Türk, Re La bamlı",
        ],
        "turkish-b": [
          "B1 F#2+F#2 B2+B2 E3+E3 A3+A3 D4+D4",
          "Turkish, B F♯ basses",
          "Türk, Si Fa♯ bamlı",
        ],
      },
    },
  ],
);
