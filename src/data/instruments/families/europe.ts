import { defineFamily } from "../defineFamily";

export const EUROPE_FAMILY = defineFamily(
  { family: "europe", shape: "headstock", hasCapo: false },
  [
    {
      id: "bouzouki",
      name: "Greek bouzouki",
      turkishName: "Buzuki",
      aliases: ["bouzouki"],
      hasCapo: true,
      tunings: {
        tetrachordo: ["C4+C3 F4+F3 A3+A3 D4+D4", "Four courses", "Dört sıra telli"],
        trichordo: ["D4+D3 A3+A3 D4+D4", "Three courses", "Üç sıra telli"],
      },
    },
    {
      id: "tzouras",
      name: "Tzouras",
      turkishName: "Curas",
      hasCapo: true,
      tunings: { standard: ["D4+D3 A3+A3 D4+D4"] },
    },
    {
      id: "baglamas",
      name: "Greek baglamas",
      turkishName: "Yunan bağlaması",
      aliases: ["baglamadaki"],
      tunings: { standard: ["D5+D4 A4+A4 D5+D5"] },
    },
    {
      id: "renaissance-lute",
      name: "Renaissance lute",
      turkishName: "Rönesans lavtası",
      aliases: ["lute"],
      shape: "pegbox",
      tunings: {
        "six-course": ["G2+G3 C3+C4 F3+F4 A3+A3 D4+D4 G4", "Six courses", "Altı sıra telli"],
        "eight-course": [
          "D2+D3 F2+F3 G2+G3 C3+C4 F3+F4 A3+A3 D4+D4 G4",
          "Eight courses",
          "Sekiz sıra telli",
        ],
      },
    },
    {
      id: "baroque-lute",
      name: "Baroque lute",
      turkishName: "Barok lavta",
      shape: "pegbox",
      tunings: {
        "d-minor": [
          "A1+A2 B1+B2 C2+C3 D2+D3 E2+E3 F2+F3 G2+G3 A2+A3 D3+D3 F3+F3 A3+A3 D4 F4",
          "D minor",
          "Re minör",
        ],
      },
    },
    {
      id: "theorbo",
      name: "Theorbo",
      turkishName: "Teorbo",
      aliases: ["chitarrone"],
      shape: "pegbox",
      tunings: { standard: ["G1 A1 B1 C2 D2 E2 F2 G2 A2 D3 G3 B3 E3 A3"] },
    },
    {
      id: "archlute",
      name: "Archlute",
      turkishName: "Arşilavta",
      shape: "pegbox",
      tunings: {
        standard: [
          "F1 G1 A1 Bb1 C2 D2 Eb2 F2 G2 C3 F3 A3 D4 G4",
          "Single-strung",
          "Tek telli dizilim",
        ],
      },
    },
    {
      id: "vihuela",
      name: "Spanish vihuela",
      turkishName: "İspanyol vihuelası",
      aliases: ["vihuela de mano"],
      tunings: { standard: ["G2+G2 C3+C3 F3+F3 A3+A3 D4+D4 G4"] },
    },
    {
      id: "english-guittar",
      name: "English guittar",
      turkishName: "İngiliz gitarı",
      hasCapo: true,
      tunings: { standard: ["C3 E3 G3+G3 C4+C4 E4+E4 G4+G4"] },
    },
    {
      id: "waldzither",
      name: "Waldzither",
      hasCapo: true,
      tunings: { standard: ["C3 G3+G3 C4+C4 E4+E4 G4+G4"] },
    },
    {
      id: "halszither",
      name: "Halszither",
      hasCapo: true,
      tunings: { standard: ["G2+G2 D3+D3 G3+G3 B3+B3 D4+D4"] },
    },
    {
      id: "balalaika",
      name: "Balalaika",
      turkishName: "Balalayka",
      aliases: ["prima"],
      tunings: { standard: ["E4 E4 A4"] },
    },
    {
      id: "alto-balalaika",
      name: "Alto balalaika",
      turkishName: "Alto balalayka",
      tunings: { standard: ["E3 E3 A3"] },
    },
    {
      id: "bass-balalaika",
      name: "Bass balalaika",
      turkishName: "Bas balalayka",
      tunings: { standard: ["E2 A2 D3"] },
    },
    {
      id: "contrabass-balalaika",
      name: "Contrabass balalaika",
      turkishName: "Kontrbas balalayka",
      tunings: { standard: ["E1 A1 D2"] },
    },
    {
      id: "domra",
      name: "Domra",
      tunings: {
        "three-string": ["E4 A4 D5", "3 strings", "3 telli"],
        "four-string": ["G3 D4 A4 E5", "4 strings", "4 telli"],
      },
    },
    {
      id: "prim",
      name: "Prim",
      aliases: ["bisernica", "tamburica"],
      tunings: { standard: ["C#4 F#4 B4 E5+E5"] },
    },
    {
      id: "brac",
      name: "Brač",
      aliases: ["basprim", "tamburica"],
      tunings: { a: ["F#3 B3 E4 A4+A4", "In A", "La"], e: ["C#3 F#3 B3 E4+E4", "In E", "Mi"] },
    },
    {
      id: "bugarija",
      name: "Bugarija",
      aliases: ["kontra", "tamburica"],
      tunings: { standard: ["E3 G#3 B3 E4"] },
    },
    {
      id: "berda",
      name: "Berda",
      aliases: ["begeš", "tamburica"],
      tunings: { standard: ["F#1 B1 E2 A2"] },
    },
    { id: "panduri", name: "Panduri", tunings: { standard: ["G3 A3 C4"] } },
  ],
);
