import { calculateCents, SEMITONES_PER_OCTAVE } from "@/lib/music/cents";
import { OCTAVE_FRET } from "@/lib/setup/saddles";

/** Young's modulus over the density of steel, in m²/s². */
const STEEL_SPECIFIC_MODULUS = 200e9 / 7850;
/** Only the core of a wound string stretches, and it has this fraction of the string's mass. */
const WOUND_CORE_MASS_RATIO = 0.2;
const ACTION_MM = 1.6;
/** A vibrating string needs this fraction of its clearance over the frets ahead. */
const VIBRATION_CLEARANCE_RATIO = 0.5;

/** A steel string over its frets. */
export interface SimulatedString {
  openHz: number;
  scaleLengthMm: number;
  isWound: boolean;
  /** The open string's height over fret 1, which the nut sets. */
  firstFretGapMm: number;
  /** How much nearer to the neck the saddle is than the position that makes fret 12 true. */
  saddleErrorMm: number;
  liftedFret: { fret: number; liftMm: number } | null;
}

export interface SimulatedNote {
  frequencyHz: number;
  /** Whether the string rattles against a higher fret. */
  isChoked: boolean;
}

/** Returns the fraction of a string's length that is left `fretCount` frets further up. */
function calculateLengthRatio(fretCount: number): number {
  return 2 ** (-fretCount / SEMITONES_PER_OCTAVE);
}

/** Returns the frequency ratio from the tension that pressing the string down to `fret` adds. */
function calculateStretchRatio(string: SimulatedString, fret: number): number {
  const { openHz, scaleLengthMm, isWound, firstFretGapMm } = string;
  const saddleSideMm = scaleLengthMm * calculateLengthRatio(fret);
  const nutSideMm = scaleLengthMm - saddleSideMm;
  const firstFretMm = scaleLengthMm * (1 - calculateLengthRatio(1));
  const gapSlope = (ACTION_MM - firstFretGapMm) / (scaleLengthMm / 2 - firstFretMm);
  const gapMm = firstFretGapMm + gapSlope * (nutSideMm - firstFretMm);

  const strain = gapMm ** 2 / (2 * nutSideMm * saddleSideMm);
  const waveSpeedMPerS = (2 * scaleLengthMm * openHz) / 1000;
  const modulus = STEEL_SPECIFIC_MODULUS * (isWound ? WOUND_CORE_MASS_RATIO : 1);
  return Math.sqrt(1 + (strain * modulus) / waveSpeedMPerS ** 2);
}

/** Returns the length beyond the scale that cancels the stretch at fret 12. */
function calculateCompensationMm(string: SimulatedString): number {
  const stretchRatio = calculateStretchRatio(string, OCTAVE_FRET);
  return (string.scaleLengthMm * (stretchRatio - 1)) / (2 - stretchRatio);
}

function calculateFrettedHz(string: SimulatedString, fret: number): number {
  const { openHz, scaleLengthMm, saddleErrorMm } = string;
  if (fret === 0) return openHz;

  const extraMm = calculateCompensationMm(string) - saddleErrorMm;
  const vibratingMm = scaleLengthMm * calculateLengthRatio(fret) + extraMm;
  return ((openHz * (scaleLengthMm + extraMm)) / vibratingMm) * calculateStretchRatio(string, fret);
}

/** Returns the offset of `fret` from equal temperament on the open string, without a lifted fret. */
export function calculateFretErrorCents(string: SimulatedString, fret: number): number {
  const idealHz = string.openHz / calculateLengthRatio(fret);
  return calculateCents(calculateFrettedHz(string, fret), idealHz);
}

/** Returns what sounds with a finger at `fret`. A lifted fret ahead chokes the note, or takes it. */
export function calculateNote(string: SimulatedString, fret: number): SimulatedNote {
  const { liftedFret } = string;
  const frequencyHz = calculateFrettedHz(string, fret);
  if (liftedFret === null || liftedFret.fret <= fret || fret === 0)
    return { frequencyHz, isChoked: false };

  const saddleHeightMm = 2 * ACTION_MM;
  const clearanceMm = saddleHeightMm * (1 - calculateLengthRatio(liftedFret.fret - fret));
  if (liftedFret.liftMm >= clearanceMm)
    return { frequencyHz: calculateFrettedHz(string, liftedFret.fret), isChoked: false };
  return {
    frequencyHz,
    isChoked: clearanceMm - liftedFret.liftMm < VIBRATION_CLEARANCE_RATIO * clearanceMm,
  };
}

/** The 12th-fret harmonic halves the whole string, wherever the saddle is. */
export function calculateHarmonic({ openHz }: SimulatedString): SimulatedNote {
  return { frequencyHz: 2 * openHz, isChoked: false };
}
