import type { GuitarType } from "../setup/guitar";
import { MM_PER_INCH } from "../units/format";
import type { GuitarString, StringKind } from "./gauge";

export type TensionStatus = "slack" | "normal" | "mayBreak";

const NEWTONS_PER_KG = 9.80665;

/** Just above the octave G of a 12-string guitar, the most stressed string in common use. */
const MAX_SAFE_LOAD_RATIO = 0.74;

/** Below the lightest stock sets, where a string rattles and its pitch wavers. */
const MIN_TENSION_KG: Record<GuitarType, number> = { guitar: 4, bass: 11, other: 2 };

/** Makers publish neither figure. Both are set so that three semitones above pitch warn. */
const NYLON_STRENGTH_MPA = 310;
const WOUND_NYLON_BREAKING_LOAD_KG = 12.5;

/** The minimum tensile strength of music wire, which is higher in thinner wire. */
function calculateSteelStrengthMpa(diameterMm: number): number {
  return 2211 / diameterMm ** 0.145;
}

/** Only the core of a wound string carries load: about .014 in a .026, and .017 in a .046. */
function estimateCoreInch(gaugeInch: number): number {
  return Math.min(gaugeInch, 0.0095 + 0.17 * gaugeInch);
}

function estimateBreakingLoadKg({ gaugeInch, isWound }: GuitarString, isNylon: boolean): number {
  if (isNylon && isWound) return WOUND_NYLON_BREAKING_LOAD_KG;

  const diameterMm = MM_PER_INCH * (isWound ? estimateCoreInch(gaugeInch) : gaugeInch);
  const strengthMpa = isNylon ? NYLON_STRENGTH_MPA : calculateSteelStrengthMpa(diameterMm);
  return (strengthMpa * Math.PI * (diameterMm / 2) ** 2) / NEWTONS_PER_KG;
}

export function classifyTension(
  tensionKg: number,
  string: GuitarString,
  { type, stringMaterial }: StringKind,
): TensionStatus {
  const breakingLoadKg = estimateBreakingLoadKg(string, stringMaterial === "nylon");
  if (tensionKg > MAX_SAFE_LOAD_RATIO * breakingLoadKg) return "mayBreak";
  return tensionKg < MIN_TENSION_KG[type] ? "slack" : "normal";
}
