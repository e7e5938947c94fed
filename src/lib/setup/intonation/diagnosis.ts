import {
  type CellPosition,
  type CellReading,
  getCell,
  getVerdict,
  type IntonationMap,
  isReading,
  type Verdict,
} from "./map";
import { findStringFaults, type FretRange, LAST_NUT_FRET, type StringFaults } from "./stringFaults";

export type Cause = "saddle" | "lifted_fret" | "high_nut";

export type Fix =
  | { kind: "dead_range"; stringIndexes: number[] }
  | { kind: "lifted_fret"; stringIndexes: number[]; fret: number }
  | { kind: "high_nut"; stringIndex: number }
  | { kind: "saddle"; stringIndex: number; offsetCents: number };

export interface IntonationResult extends CellReading {
  profileId: string;
  /** The `stringIndex`. */
  string: number;
  fret: number;
  verdict: Verdict;
  cause: Cause | null;
  /** Null for a note that is fine, or that no pattern explains. */
  fix: Fix | null;
}

function includesFret({ firstFret, lastFret }: FretRange, fret: number): boolean {
  return fret >= firstFret && fret <= lastFret;
}

function findCellFix(
  faults: StringFaults,
  { stringIndex, fret }: CellPosition,
  cents: number | null,
): Fix | null {
  const stringIndexes = [stringIndex];
  const lifted = faults.liftedFrets.find((range) => includesFret(range, fret));
  if (lifted) return { kind: "lifted_fret", stringIndexes, fret: lifted.liftedFret };
  if (cents === null || faults.deadRanges.some((range) => includesFret(range, fret)))
    return { kind: "dead_range", stringIndexes };
  if (faults.hasHighNut && cents > 0 && fret <= LAST_NUT_FRET)
    return { kind: "high_nut", stringIndex };
  if (faults.saddleCents !== null && Math.sign(faults.saddleCents) === Math.sign(cents))
    return { kind: "saddle", stringIndex, offsetCents: faults.saddleCents };
  return null;
}

/** Returns null for a cell without a reading. */
export function diagnoseCell(
  profileId: string,
  map: IntonationMap,
  position: CellPosition,
): IntonationResult | null {
  const cell = getCell(map, position);
  if (!isReading(cell)) return null;

  const verdict = getVerdict(cell.cents);
  const faults = findStringFaults(map[position.stringIndex].cells);
  const fix = verdict === "ok" ? null : findCellFix(faults, position, cell.cents);
  const cause = fix === null || fix.kind === "dead_range" ? null : fix.kind;
  const { stringIndex: string, fret } = position;
  return { ...cell, profileId, string, fret, verdict, cause, fix };
}

/** Returns the fixes in working order: frets, nut, saddles. Each changes what follows it. */
export function listFixes(map: IntonationMap): Fix[] {
  const strings = map.map(({ cells }, stringIndex) => ({
    stringIndex,
    ...findStringFaults(cells),
  }));

  function findStringIndexes(hasFault: (faults: StringFaults) => boolean): number[] {
    return strings.filter(hasFault).map((string) => string.stringIndex);
  }

  const deadIndexes = findStringIndexes((faults) => faults.deadRanges.length > 0);
  const deadFixes: Fix[] =
    deadIndexes.length > 0 ? [{ kind: "dead_range", stringIndexes: deadIndexes }] : [];
  const fretFixes = [...new Set(strings.flatMap(getLiftedFrets))]
    .sort((left, right) => left - right)
    .map<Fix>((fret) => ({
      kind: "lifted_fret",
      fret,
      stringIndexes: findStringIndexes((faults) => getLiftedFrets(faults).includes(fret)),
    }));
  const nutFixes = findStringIndexes((faults) => faults.hasHighNut).map<Fix>((stringIndex) => ({
    kind: "high_nut",
    stringIndex,
  }));
  const saddleFixes = strings.flatMap<Fix>(({ stringIndex, saddleCents }) =>
    saddleCents === null ? [] : { kind: "saddle", stringIndex, offsetCents: saddleCents },
  );
  return [...deadFixes, ...fretFixes, ...nutFixes, ...saddleFixes];
}

function getLiftedFrets(faults: StringFaults): number[] {
  return faults.liftedFrets.map((lifted) => lifted.liftedFret);
}
