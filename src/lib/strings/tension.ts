import { findMinimumBy } from "../math";
import { calculateNoteHz, type Note, STANDARD_REFERENCE_HZ } from "../music/note";
import { calculateSum } from "../statistics";
import { KG_PER_POUND, MM_PER_INCH } from "../units/format";
import {
  convertThousandthsToInch,
  type GuitarString,
  inferIsWound,
  type StringKind,
} from "./gauge";
import { classifyTension, type TensionStatus } from "./tensionLimits";

/** Gauges in thousandths of an inch, ascending, with their unit weights in 10⁻⁸ lb/in. */
export type UnitWeightTable = readonly (readonly [gauge: number, unitWeight: number])[];

export interface UnitWeights {
  plain: UnitWeightTable;
  wound: UnitWeightTable;
}

/** A set of strings on a guitar, in one tuning. */
export interface Stringing extends StringKind {
  scaleLengthMm: number;
  notes: Note[];
  strings: GuitarString[];
  unitWeights: UnitWeights;
}

export interface StringTension extends GuitarString {
  note: Note;
  tensionKg: number;
  status: TensionStatus;
}

const POUNDS_PER_INCH_PER_TABLE_UNIT = 1e-8;
const GRAVITY_INCHES_PER_S2 = 386.4;

/** Interpolates on the squared gauge. Beyond the table, weight is proportional to it. */
function lookUpUnitWeight(table: UnitWeightTable, gauge: number): number {
  const upperIndex = table.findIndex(([tableGauge]) => tableGauge >= gauge);
  if (upperIndex < 1) {
    const [endGauge, endWeight] = table[upperIndex === 0 ? 0 : table.length - 1];
    return endWeight * (gauge / endGauge) ** 2;
  }
  const [lowerGauge, lowerWeight] = table[upperIndex - 1];
  const [upperGauge, upperWeight] = table[upperIndex];
  const ratio = (gauge ** 2 - lowerGauge ** 2) / (upperGauge ** 2 - lowerGauge ** 2);
  return lowerWeight + ratio * (upperWeight - lowerWeight);
}

function calculateTensionKg(
  { gaugeInch, isWound }: GuitarString,
  note: Note,
  { scaleLengthMm, unitWeights }: Stringing,
): number {
  const table = isWound ? unitWeights.wound : unitWeights.plain;
  const poundsPerInch = lookUpUnitWeight(table, 1000 * gaugeInch) * POUNDS_PER_INCH_PER_TABLE_UNIT;
  const waveSpeed =
    2 * (scaleLengthMm / MM_PER_INCH) * calculateNoteHz(note.midi, STANDARD_REFERENCE_HZ);
  return ((poundsPerInch * waveSpeed ** 2) / GRAVITY_INCHES_PER_S2) * KG_PER_POUND;
}

export function calculateTensions(stringing: Stringing): StringTension[] {
  return stringing.strings.map((string, index) => {
    const note = stringing.notes[index];
    const tensionKg = calculateTensionKg(string, note, stringing);
    return { ...string, note, tensionKg, status: classifyTension(tensionKg, string, stringing) };
  });
}

export function calculateTotalTensionKg(stringing: Stringing): number {
  return calculateSum(calculateTensions(stringing).map((string) => string.tensionKg));
}

/** The table's gauges, each in the construction that sets usually have for `note`. */
function listStockStrings(note: Note, stringing: Stringing): GuitarString[] {
  const { plain, wound } = stringing.unitWeights;
  return [plain, wound]
    .flatMap((table) =>
      table.map(([gauge]) => ({
        gaugeInch: convertThousandthsToInch(gauge),
        isWound: table === wound,
      })),
    )
    .filter(({ gaugeInch, isWound }) => isWound === inferIsWound(gaugeInch, note, stringing));
}

/** Returns the stock strings that come nearest to the tensions of `current` when tuned to `notes`. */
export function suggestStrings(current: Stringing, notes: Note[]): GuitarString[] {
  return calculateTensions(current).map(({ tensionKg }, index) => {
    const note = notes[index];
    const getErrorKg = (string: GuitarString): number =>
      Math.abs(calculateTensionKg(string, note, current) - tensionKg);
    return findMinimumBy([current.strings[index], ...listStockStrings(note, current)], getErrorKg);
  });
}
