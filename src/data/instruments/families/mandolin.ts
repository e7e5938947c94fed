import { defineFamily } from "../defineFamily";

export const MANDOLIN_FAMILY = defineFamily(
  { family: "mandolin", shape: "headstock", hasCapo: true },
  [
    {
      id: "mandolin",
      name: "Mandolin",
      aliases: ["bandolim"],
      tunings: {
        standard: ["G3+G3 D4+D4 A4+A4 E5+E5"],
        gdgd: ["G3+G3 D4+D4 G4+G4 D5+D5", "GDGD"],
        "open-g": ["G3+G3 D4+D4 G4+G4 B4+B4", "Open G", "Açık Sol"],
      },
    },
    { id: "mandola", name: "Mandola", tunings: { standard: ["C3+C3 G3+G3 D4+D4 A4+A4"] } },
    {
      id: "octave-mandolin",
      name: "Octave mandolin",
      turkishName: "Oktav mandolin",
      tunings: { standard: ["G2+G2 D3+D3 A3+A3 E4+E4"], gdad: ["G2+G2 D3+D3 A3+A3 D4+D4", "GDAD"] },
    },
    {
      id: "mandocello",
      name: "Mandocello",
      turkishName: "Mandoçello",
      tunings: { standard: ["C2+C2 G2+G2 D3+D3 A3+A3"] },
    },
    {
      id: "mandobass",
      name: "Mandobass",
      turkishName: "Mandobas",
      tunings: { standard: ["E1 A1 D2 G2"] },
    },
    {
      id: "piccolo-mandolin",
      name: "Piccolo mandolin",
      turkishName: "Pikolo mandolin",
      tunings: { standard: ["C4+C4 G4+G4 D5+D5 A5+A5"] },
    },
    {
      id: "mandriola",
      name: "Mandriola",
      aliases: ["tricordia"],
      tunings: { standard: ["G3+G3+G3 D4+D4+D4 A4+A4+A4 E5+E5+E5"] },
    },
    {
      id: "baroque-mandolin",
      name: "Baroque mandolin",
      turkishName: "Barok mandolin",
      aliases: ["mandolino"],
      shape: "pegbox",
      tunings: { standard: ["G3+G3 B3+B3 E4+E4 A4+A4 D5+D5 G5+G5"] },
    },
    {
      id: "irish-bouzouki",
      name: "Irish bouzouki",
      turkishName: "İrlanda buzukisi",
      tunings: {
        gdad: ["G2+G2 D3+D3 A3+A3 D4+D4", "GDAD"],
        "gdad-octaves": ["G3+G2 D4+D3 A3+A3 D4+D4", "GDAD with octaves", "GDAD, oktavlı"],
        gdae: ["G2+G2 D3+D3 A3+A3 E4+E4", "GDAE"],
        adad: ["A2+A2 D3+D3 A3+A3 D4+D4", "ADAD"],
      },
    },
    {
      id: "cittern",
      name: "Cittern",
      aliases: ["sistre"],
      tunings: {
        dgdad: ["D2+D2 G2+G2 D3+D3 A3+A3 D4+D4", "DGDAD"],
        cgdae: ["C2+C2 G2+G2 D3+D3 A3+A3 E4+E4", "CGDAE"],
      },
    },
  ],
);
