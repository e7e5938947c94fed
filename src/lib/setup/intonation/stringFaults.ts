import { SEMITONES_PER_OCTAVE } from "@/lib/music/cents";
import { calculateMedian } from "@/lib/statistics";

import { OCTAVE_FRET } from "../saddles";
import { type Cell, getVerdict, isReading } from "./map";
import { listRingingNotes, type RingingNote } from "./ringingNotes";

/** A high nut shows up to this fret, and the saddle from this fret on. */
export const LAST_NUT_FRET = 5;
/** A high nut makes the first fret at least this much sharper than those after it. */
const MIN_NUT_FADE_CENTS = 1;
/** An isolated fret exceeds both neighbours by this much, which playing noise does not reach. */
const MIN_ISOLATION_CENTS = 3.5;
/** One lifted fret chokes the note below it, and sometimes the one below that. */
const MAX_CHOKED_FRET_COUNT = 2;

interface FretRange {
  firstFret: number;
  lastFret: number;
}

/** `firstFret` to `lastFret` are the notes that `liftedFret` affects. */
export interface LiftedFret extends FretRange {
  liftedFret: number;
}

export interface SaddleFault {
  /** The offset at fret 12. */
  offsetCents: number;
  /** Whether fret 12 stands out from both neighbours, which a saddle alone does not cause. */
  isIsolated: boolean;
}

export interface StringFaults {
  hasHighNut: boolean;
  saddle: SaddleFault | null;
  liftedFrets: LiftedFret[];
  /** More dead notes in a row than one lifted fret usually explains. */
  deadRanges: LiftedFret[];
}

interface FittedNote extends RingingNote {
  /** `cents` less the contribution of the saddle's trend. */
  residualCents: number;
}

/** Returns how much of a saddle's offset at fret 12 shows at `fret`. */
function calculateSaddleErrorRatio(fret: number): number {
  return 2 ** (fret / SEMITONES_PER_OCTAVE) - 1;
}

function isSharp({ cents }: FittedNote): boolean {
  return cents > 0 && getVerdict(cents) !== "ok";
}

/** Fits a saddle error, which grows up the neck. */
function fitSaddleTrend(cells: Cell[]): FittedNote[] {
  const readings = listRingingNotes(cells);
  const estimatesCents = readings
    .filter(({ fret }) => fret >= LAST_NUT_FRET)
    .map(({ fret, cents }) => cents / calculateSaddleErrorRatio(fret));
  const trendCents = estimatesCents.length > 0 ? calculateMedian(estimatesCents) : 0;
  return readings.map(({ fret, cents }) => ({
    fret,
    cents,
    residualCents: cents - trendCents * calculateSaddleErrorRatio(fret),
  }));
}

function detectHighNut(notes: FittedNote[]): boolean {
  const [first, ...following] = notes.filter(({ fret }) => fret <= LAST_NUT_FRET);
  // Fret 2 is the fallback for a first fret that is dead or skipped.
  if (following.length === 0 || first.fret > 2 || !isSharp(first)) return false;
  const followingCents = calculateMedian(following.map((note) => note.residualCents));
  return first.residualCents - followingCents >= MIN_NUT_FADE_CENTS;
}

function isIsolated(note: FittedNote, notes: FittedNote[], fretCount: number): boolean {
  return [note.fret - 1, note.fret + 1]
    .filter((fret) => fret >= 1 && fret <= fretCount)
    .map((fret) => notes.find((neighbour) => neighbour.fret === fret))
    .every(
      (neighbour) =>
        neighbour !== undefined &&
        note.residualCents - neighbour.residualCents >= MIN_ISOLATION_CENTS,
    );
}

/** The next regular note up is the fallback for a 12th fret that is missing from `notes`. */
function findSaddleFault(notes: FittedNote[], isolatedFrets: number[]): SaddleFault | null {
  const note =
    notes.find(({ fret }) => fret === OCTAVE_FRET) ??
    notes.find(({ fret }) => fret > OCTAVE_FRET && !isolatedFrets.includes(fret));
  if (note === undefined) return null;

  const offsetCents = note.cents / calculateSaddleErrorRatio(note.fret);
  if (getVerdict(offsetCents) === "ok") return null;
  return { offsetCents, isIsolated: isolatedFrets.includes(note.fret) };
}

function findChokedRanges(cells: Cell[], notes: RingingNote[]): FretRange[] {
  const ranges: FretRange[] = [];
  cells.forEach((cell, fret) => {
    if (!isReading(cell)) return;
    const isRinging = fret === 0 ? cell.cents !== null : notes.some((note) => note.fret === fret);
    if (isRinging) return;
    const adjacentRange = ranges.find((range) => range.lastFret === fret - 1);
    if (adjacentRange) adjacentRange.lastFret = fret;
    else ranges.push({ firstFret: fret, lastFret: fret });
  });
  return ranges;
}

function isSingleFretFault({ firstFret, lastFret }: FretRange): boolean {
  return lastFret - firstFret < MAX_CHOKED_FRET_COUNT;
}

/** Matches the nut and saddle patterns first. A lifted fret is what they leave unexplained. */
export function findStringFaults(cells: Cell[]): StringFaults {
  const fretCount = cells.length - 1;
  const notes = fitSaddleTrend(cells);
  const hasHighNut = detectHighNut(notes);
  const isolatedFrets = notes
    .slice(hasHighNut ? 1 : 0)
    .filter((note) => isSharp(note) && isIsolated(note, notes, fretCount))
    .map((note) => note.fret);
  const sharpRanges = isolatedFrets
    .filter((fret) => fret !== OCTAVE_FRET)
    .map((fret) => ({ firstFret: fret, lastFret: fret, liftedFret: fret }));
  const chokedRanges = findChokedRanges(cells, notes).map(({ firstFret, lastFret }) => ({
    firstFret,
    lastFret,
    liftedFret: Math.min(lastFret + 1, fretCount),
  }));

  return {
    hasHighNut,
    saddle: findSaddleFault(notes, isolatedFrets),
    liftedFrets: [...sharpRanges, ...chokedRanges.filter(isSingleFretFault)],
    deadRanges: chokedRanges.filter((range) => !isSingleFretFault(range)),
  };
}
