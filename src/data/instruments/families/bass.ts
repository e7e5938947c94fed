import { defineFamily } from "../defineFamily";

export const BASS_FAMILY = defineFamily({ family: "bass", shape: "headstock", hasCapo: true }, [
  {
    id: "bass",
    name: "Bass",
    turkishName: "Bas gitar",
    aliases: ["bass guitar", "electric", "acoustic", "fretless", "perdesiz"],
    isFree: true,
    tunings: {
      standard: ["E1 A1 D2 G2"],
      "drop-d": ["D1 A1 D2 G2", "Drop D"],
      "half-step-down": ["Eb1 Ab1 Db2 Gb2", "Half step down", "Yarım ses pes"],
      "whole-step-down": ["D1 G1 C2 F2", "Whole step down", "Tam ses pes"],
      "drop-c": ["C1 G1 C2 F2", "Drop C"],
      bead: ["B0 E1 A1 D2", "BEAD"],
    },
  },
  {
    id: "bass-5",
    name: "5-string bass",
    turkishName: "5 telli bas gitar",
    isFree: true,
    tunings: {
      standard: ["B0 E1 A1 D2 G2"],
      "half-step-down": ["Bb0 Eb1 Ab1 Db2 Gb2", "Half step down", "Yarım ses pes"],
      "high-c": ["E1 A1 D2 G2 C3", "High C", "İnce Do"],
    },
  },
  {
    id: "bass-6",
    name: "6-string bass",
    turkishName: "6 telli bas gitar",
    isFree: true,
    tunings: {
      standard: ["B0 E1 A1 D2 G2 C3"],
      "half-step-down": ["Bb0 Eb1 Ab1 Db2 Gb2 B2", "Half step down", "Yarım ses pes"],
    },
  },
]);
