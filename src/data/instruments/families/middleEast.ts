import { defineFamily } from "../defineFamily";
import { createScaleCourses } from "../scaleCourses";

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
        bozuk: ["G2+G3 D3+D3 A2+A3+A3", "Bozuk (kara)", "Bozuk düzen"],
        baglama: ["E2+E3 D3+D3 A2+A3+A3", "Bağlama düzeni"],
        misket: ["F#2+F#3 D3+D3 A2+A3+A3", "Misket", "Misket düzeni"],
        mustezat: ["F2+F3 D3+D3 A2+A3+A3", "Müstezat", "Müstezat düzeni"],
        fidayda: ["D2+D3 D3+D3 A2+A3+A3", "Fidayda", "Fidayda düzeni"],
        abdal: ["G2+G3 A2+A2 A2+A3+A3", "Abdal", "Abdal düzeni"],
        kayseri: ["A2+A3 E3+E3 A2+A3+A3", "Kayseri", "Kayseri düzeni"],
      },
    },
    {
      id: "short-neck-baglama",
      name: "Short-neck bağlama",
      turkishName: "Kısa sap bağlama",
      aliases: ["saz", "çöğür"],
      hasCapo: true,
      isFree: true,
      tunings: { baglama: ["A2+A3 G3+G3 D3+D4+D4", "Bağlama düzeni"] },
    },
    {
      id: "cura",
      name: "Cura",
      aliases: ["cura saz"],
      tunings: {
        bozuk: ["G4+G4 D4+D4 A4+A4", "Bozuk (kara)", "Bozuk düzen"],
        baglama: ["E4+E4 D4+D4 A4+A4", "Bağlama düzeni"],
      },
    },
    {
      id: "divan-sazi",
      name: "Divan sazı",
      tunings: { bozuk: ["C3+C3+C3 G2+G2+G2 D2+D3+D3", "Bozuk (kara)", "Bozuk düzen"] },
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
    {
      id: "kanun",
      name: "Kanun",
      aliases: ["qanun", "kanoun", "kanonaki"],
      shape: "zither",
      tunings: {
        turkish: [
          createScaleCourses("C D E F G A B", "A2", "E6", 3),
          "Turkish, naturals",
          "Türk, natürel",
        ],
        arabic: [
          createScaleCourses("C D E F G A B", "G2", "D6", 3),
          "Arabic, naturals",
          "Arap, natürel",
        ],
      },
    },
    {
      id: "cumbus",
      name: "Cümbüş",
      aliases: ["jumbush"],
      shape: "headstock",
      tunings: {
        standard: ["A2+A2 B2+B2 E3+E3 A3+A3 D4+D4 G4+G4"],
        oud: ["C#2+C#2 F#2+F#2 B2+B2 E3+E3 A3+A3 D4+D4", "As an oud", "Ud akordu"],
      },
    },
    {
      id: "yayli-tanbur",
      name: "Yaylı tanbur",
      aliases: ["tambur", "bowed tanbur"],
      shape: "headstock",
      tunings: { standard: ["D2+D2 A2+A2 D3+D3"] },
    },
    {
      id: "tar",
      name: "Persian tar",
      turkishName: "İran tarı",
      aliases: ["tar"],
      tunings: { standard: ["C3+C4 G3+G3 C4+C4"] },
    },
    { id: "setar", name: "Setar", tunings: { standard: ["C3+C4 G3 C4"] } },
    {
      id: "azerbaijani-saz",
      name: "Azerbaijani saz",
      turkishName: "Azerbaycan sazı",
      aliases: ["aşık sazı", "qopuz"],
      tunings: { standard: ["D4+D4+D4 G3+G3 C4+C4+C4"] },
    },
    {
      id: "mandole",
      name: "Algerian mandole",
      turkishName: "Cezayir mandolu",
      aliases: ["mondol"],
      shape: "headstock",
      hasCapo: true,
      tunings: { standard: ["E2+E2 A2+A2 D3+D3 G3+G3 B3+B3"] },
    },
  ],
);
