import type { BridgeType, GuitarKind, PickupPosition, StringMaterial } from "@/lib/setup/guitar";

export interface GuitarPreset extends GuitarKind {
  stringCount: number;
  scaleLengthMm: number;
  fretCount: number;
  stringMaterial: StringMaterial;
  tuningId: string;
  bridgeType: BridgeType;
  hasTrussRod: boolean;
  pickupPositions: PickupPosition[];
}

const STRAT: GuitarPreset = {
  type: "guitar",
  style: "electric",
  stringCount: 6,
  scaleLengthMm: 647.7,
  fretCount: 22,
  stringMaterial: "nickel",
  tuningId: "guitar-standard",
  bridgeType: "tremolo",
  hasTrussRod: true,
  pickupPositions: ["neck", "middle", "bridge"],
};

const TELE: GuitarPreset = { ...STRAT, bridgeType: "fixed", pickupPositions: ["neck", "bridge"] };

const STEEL_STRING: GuitarPreset = {
  ...STRAT,
  style: "steelString",
  scaleLengthMm: 645.16,
  fretCount: 20,
  stringMaterial: "bronze",
  bridgeType: "acoustic",
  pickupPositions: [],
};

const BASS: GuitarPreset = {
  ...TELE,
  type: "bass",
  stringCount: 4,
  scaleLengthMm: 863.6,
  fretCount: 20,
  tuningId: "bass-standard",
};

export const GUITAR_PRESET_IDS = [
  "strat",
  "steelString",
  "classical",
  "bass",
  "lesPaul",
  "tele",
  "lockingTremolo",
  "archtop",
  "sevenString",
  "twelveString",
  "fiveStringBass",
] as const;

export type GuitarPresetId = (typeof GUITAR_PRESET_IDS)[number];

export const GUITAR_PRESETS: Record<GuitarPresetId, GuitarPreset> = {
  strat: STRAT,
  steelString: STEEL_STRING,
  classical: {
    ...STEEL_STRING,
    style: "classical",
    scaleLengthMm: 650,
    fretCount: 19,
    stringMaterial: "nylon",
    hasTrussRod: false,
  },
  bass: BASS,
  lesPaul: { ...TELE, scaleLengthMm: 628.65, bridgeType: "tuneOMatic" },
  tele: TELE,
  lockingTremolo: { ...TELE, fretCount: 24, bridgeType: "lockingTremolo" },
  archtop: {
    ...TELE,
    scaleLengthMm: 628.65,
    fretCount: 20,
    bridgeType: "archtop",
    pickupPositions: ["neck"],
  },
  sevenString: { ...TELE, stringCount: 7, fretCount: 24, tuningId: "guitar-7-standard" },
  twelveString: { ...STEEL_STRING, stringCount: 12, tuningId: "guitar-12-standard" },
  fiveStringBass: { ...BASS, stringCount: 5, tuningId: "bass-5-standard" },
};
