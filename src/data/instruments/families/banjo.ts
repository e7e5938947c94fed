import { defineFamily } from "../defineFamily";

export const BANJO_FAMILY = defineFamily({ family: "banjo", shape: "headstock", hasCapo: true }, [
  {
    id: "banjo",
    name: "5-string banjo",
    turkishName: "5 telli banço",
    aliases: ["banjo", "banço", "bluegrass"],
    tunings: {
      "open-g": ["G4 D3 G3 B3 D4", "Open G", "Açık Sol"],
      "double-c": ["G4 C3 G3 C4 D4", "Double C", "Çift Do"],
      "drop-c": ["G4 C3 G3 B3 D4", "Drop C"],
      sawmill: ["G4 D3 G3 C4 D4", "Sawmill"],
      "open-d": ["F#4 D3 F#3 A3 D4", "Open D", "Açık Re"],
    },
  },
  {
    id: "tenor-banjo",
    name: "Tenor banjo",
    turkishName: "Tenor banço",
    tunings: {
      standard: ["C3 G3 D4 A4"],
      irish: ["G2 D3 A3 E4", "Irish", "İrlanda"],
      chicago: ["D3 G3 B3 E4", "Chicago"],
    },
  },
  {
    id: "plectrum-banjo",
    name: "Plectrum banjo",
    turkishName: "Mızraplı banço",
    tunings: { standard: ["C3 G3 B3 D4"] },
  },
  {
    id: "guitar-banjo",
    name: "Guitar banjo",
    turkishName: "Gitar banço",
    aliases: ["banjitar"],
    tunings: { standard: ["E2 A2 D3 G3 B3 E4"] },
  },
  {
    id: "cello-banjo",
    name: "Cello banjo",
    turkishName: "Çello banço",
    tunings: { standard: ["C2 G2 D3 A3"] },
  },
  {
    id: "bass-banjo",
    name: "Bass banjo",
    turkishName: "Bas banço",
    tunings: { standard: ["E1 A1 D2 G2"] },
  },
  {
    id: "banjolele",
    name: "Banjolele",
    aliases: ["banjo ukulele"],
    tunings: { standard: ["G4 C4 E4 A4"], d: ["A4 D4 F#4 B4", "D tuning", "Re akordu"] },
  },
]);
