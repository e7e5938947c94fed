import {
  type CellPosition,
  type CellReading,
  getCell,
  getVerdict,
  type IntonationMap,
  isReading,
  type Verdict,
} from "./map";
import {
  findStringFaults,
  LAST_NUT_FRET,
  type LiftedFret,
  type SaddleFault,
  type StringFaults,
} from "./stringFaults";

export type Cause = "saddle" | "lifted_fret" | "high_nut";

interface FretFix {
  kind: "dead_range" | "lifted_fret";
  stringIndexes: number[];
  /** The fret to inspect. */
  fret: number;
}

export type Fix =
  | FretFix
  | { kind: "high_nut"; stringIndex: number }
  | ({ kind: "saddle"; stringIndex: number } & SaddleFault);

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

function findRange(ranges: LiftedFret[], fret: number): LiftedFret | undefined {
  return ranges.find(({ firstFret, lastFret }) => fret >= firstFret && fret <= lastFret);
}

function findCellFix(
  faults: StringFaults,
  { stringIndex, fret }: CellPosition,
  cents: number | null,
): Fix | null {
  const stringIndexes = [stringIndex];
  const lifted = findRange(faults.liftedFrets, fret);
  if (lifted) return { kind: "lifted_fret", stringIndexes, fret: lifted.liftedFret };
  const deadRange = findRange(faults.deadRanges, fret);
  if (deadRange) return { kind: "dead_range", stringIndexes, fret: deadRange.liftedFret };
  if (cents === null) return null;
  if (faults.hasHighNut && cents > 0 && fret <= LAST_NUT_FRET)
    return { kind: "high_nut", stringIndex };
  if (faults.saddle !== null && Math.sign(faults.saddle.offsetCents) === Math.sign(cents))
    return { kind: "saddle", stringIndex, ...faults.saddle };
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

/** Returns one fix for each fret, up the neck. `rangesByString` is by `stringIndex`. */
function listFretFixes(kind: FretFix["kind"], rangesByString: LiftedFret[][]): FretFix[] {
  const fretsByString = rangesByString.map((ranges) => ranges.map((range) => range.liftedFret));
  return [...new Set(fretsByString.flat())]
    .sort((left, right) => left - right)
    .map((fret) => ({
      kind,
      fret,
      stringIndexes: fretsByString.flatMap((frets, index) => (frets.includes(fret) ? index : [])),
    }));
}

/** Returns the fixes in working order: frets, nut, saddles. Each changes what follows it. */
export function listFixes(map: IntonationMap): Fix[] {
  const strings = map.map(({ cells }) => findStringFaults(cells));
  const deadRanges = strings.map((faults) => faults.deadRanges);
  const liftedFrets = strings.map((faults) => faults.liftedFrets);
  const nutFixes = strings.flatMap<Fix>(({ hasHighNut }, stringIndex) =>
    hasHighNut ? { kind: "high_nut", stringIndex } : [],
  );
  const saddleFixes = strings.flatMap<Fix>(({ saddle }, stringIndex) =>
    saddle === null ? [] : { kind: "saddle", stringIndex, ...saddle },
  );
  return [
    ...listFretFixes("dead_range", deadRanges),
    ...listFretFixes("lifted_fret", liftedFrets),
    ...nutFixes,
    ...saddleFixes,
  ];
}
