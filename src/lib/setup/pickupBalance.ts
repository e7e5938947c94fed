import { roundToDigits } from "@/lib/math";
import { calculateMean } from "@/lib/statistics";

import type { Pluck } from "./pluck/measurePluck";
import { matchNote, type PluckRejection } from "./pluck/rejection";

export const PLUCKS_PER_STRING = 3;

/** A hand does not repeat a pluck more exactly than this. */
export const BALANCE_TOLERANCE_DB = 2;

/** With the string held at the last fret. A nearer magnet shortens the sustain and pulls the pitch. */
export const MIN_PICKUP_GAP_MM = 2.4;

export type PickupSide = "bass" | "treble";

/** The plucks so far of one string on one pickup. */
export interface LevelCheck {
  levelsDb: number[];
  rejection: PluckRejection | null;
}

export const INITIAL_LEVEL_CHECK: LevelCheck = { levelsDb: [], rejection: null };

export function applyLevelPluck(check: LevelCheck, pluck: Pluck, stringHz: number): LevelCheck {
  if (pluck.isClipped) return { ...check, rejection: { reason: "clipped" } };
  const { rejection } = matchNote(pluck, stringHz);
  if (rejection) return { ...check, rejection };
  return { levelsDb: [...check.levelsDb, pluck.levelDb], rejection: null };
}

/** Returns the string's mean level to 0.1 dB, or null while plucks are missing. */
export function getStringLevelDb({ levelsDb }: LevelCheck): number | null {
  return levelsDb.length < PLUCKS_PER_STRING ? null : roundToDigits(calculateMean(levelsDb), 1);
}

export function isPickupMeasured(levelsDb: (number | null)[]): levelsDb is number[] {
  return !levelsDb.includes(null);
}

/** Returns each level relative to the mean of those that are measured. */
export function calculateRelativeLevelsDb(levelsDb: (number | null)[]): (number | null)[] {
  const meanDb = calculateMean(levelsDb.filter((levelDb) => levelDb !== null));
  return levelsDb.map((levelDb) => (levelDb === null ? null : levelDb - meanDb));
}

interface Imbalance<Part> {
  louder: Part;
  differenceDb: number;
}

function findImbalance<Part>(parts: { part: Part; levelsDb: number[] }[]): Imbalance<Part> | null {
  const [quietest, ...others] = parts
    .map(({ part, levelsDb }) => ({ part, meanDb: calculateMean(levelsDb) }))
    .sort((left, right) => left.meanDb - right.meanDb);
  const loudest = others.pop();
  if (loudest === undefined) return null;

  const differenceDb = loudest.meanDb - quietest.meanDb;
  if (differenceDb <= BALANCE_TOLERANCE_DB) return null;
  return { louder: loudest.part, differenceDb };
}

/** Compares the two halves of one pickup. The middle one of an odd number of strings is in neither. */
export function findSideImbalance(levelsDb: number[]): Imbalance<PickupSide> | null {
  const sideLength = Math.floor(levelsDb.length / 2);
  return findImbalance<PickupSide>([
    { part: "bass", levelsDb: levelsDb.slice(0, sideLength) },
    { part: "treble", levelsDb: levelsDb.slice(-sideLength) },
  ]);
}

export interface PickupLevels<Position = string> {
  position: Position;
  /** By `stringIndex`. */
  levelsDb: number[];
}

/** Returns `pickups` relative to their common mean, to 0.1 dB, so that the input's gain drops out. */
export function normalizePickupLevels<Position>(
  pickups: PickupLevels<Position>[],
): PickupLevels<Position>[] {
  const meanDb = calculateMean(pickups.flatMap((pickup) => pickup.levelsDb));
  return pickups.map(({ position, levelsDb }) => ({
    position,
    levelsDb: levelsDb.map((levelDb) => roundToDigits(levelDb - meanDb, 1)),
  }));
}

/** Compares the loudest pickup with the quietest. */
export function findPickupImbalance<Position>(
  pickups: PickupLevels<Position>[],
): Imbalance<Position> | null {
  return findImbalance(pickups.map(({ position, levelsDb }) => ({ part: position, levelsDb })));
}

/** Counts the pickups that are tilted, or that are too loud beside another. */
export function countUnevenPickups(pickups: PickupLevels[]): number {
  const loudPosition = findPickupImbalance(pickups)?.louder;
  return pickups.filter(
    ({ position, levelsDb }) => position === loudPosition || findSideImbalance(levelsDb) !== null,
  ).length;
}
