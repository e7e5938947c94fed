import { defineFamily } from "../defineFamily";

export const ASIA_FAMILY = defineFamily({ family: "asia", shape: "pegbox", hasCapo: false }, [
  { id: "pipa", name: "Pipa", aliases: ["琵琶"], tunings: { standard: ["A2 D3 E3 A3"] } },
  {
    id: "zhongruan",
    name: "Zhongruan",
    aliases: ["ruan", "中阮"],
    tunings: { standard: ["G2 D3 G3 D4"] },
  },
  { id: "liuqin", name: "Liuqin", aliases: ["柳琴"], tunings: { standard: ["G3 D4 G4 D5"] } },
  {
    id: "yueqin",
    name: "Yueqin",
    aliases: ["moon lute", "月琴"],
    tunings: { standard: ["G3 D4 G4 D5"] },
  },
  {
    id: "shamisen",
    name: "Shamisen",
    turkishName: "Şamisen",
    aliases: ["三味線"],
    tunings: {
      honchoshi: ["C3 F3 C4", "Honchōshi"],
      niagari: ["C3 G3 C4", "Niagari"],
      sansagari: ["C3 F3 Bb3", "Sansagari"],
    },
  },
  {
    id: "sitar",
    name: "Sitar",
    tunings: { standard: ["C5 C4 G3 C2 G2 C3 F3", "Playing strings", "Çalınan teller"] },
  },
  {
    id: "tanpura",
    name: "Tanpura",
    aliases: ["tambura"],
    tunings: { pa: ["G2 C3 C3 C2", "Pa"], ma: ["F2 C3 C3 C2", "Ma"] },
  },
  {
    id: "dombra",
    name: "Dombra",
    aliases: ["dombyra", "dombıra"],
    tunings: { standard: ["D3 G3"] },
  },
  { id: "chanzy", name: "Chanzy", turkishName: "Çanzı", tunings: { standard: ["F2 C3 F3"] } },
  {
    id: "dan-bau",
    name: "Đàn bầu",
    aliases: ["dan bau", "monochord"],
    tunings: { standard: ["C3"] },
  },
  {
    id: "philippine-bandurria",
    name: "Philippine bandurria",
    turkishName: "Filipin bandurriası",
    aliases: ["rondalla"],
    shape: "headstock",
    tunings: { standard: ["F#3 B3+B3 E4+E4 A4+A4+A4 D5+D5+D5 G5+G5+G5"] },
  },
  {
    id: "octavina",
    name: "Octavina",
    aliases: ["rondalla"],
    shape: "headstock",
    tunings: { standard: ["F#2 B2+B2 E3+E3 A3+A3+A3 D4+D4+D4 G4+G4+G4"] },
  },
]);
