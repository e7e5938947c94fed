import type { Note } from "../music/note";
import type { GuitarType, StringMaterial } from "../setup/guitar";

export interface GuitarString {
  gaugeInch: number;
  isWound: boolean;
}

export interface StringKind {
  type: GuitarType;
  stringMaterial: StringMaterial;
}

/** The two arrays in which a profile stores its strings. */
export interface StoredStrings {
  gauges: number[];
  woundStrings: boolean[];
}

/** The thinnest wound strings that common sets have. */
const MIN_WOUND_GAUGE_INCH = { nickel: 0.021, bronze: 0.02 };

/** E3. A wound nylon fourth string is thinner than the plain third, so only pitch tells them apart. */
const MIN_PLAIN_NYLON_MIDI = 52;

/** Returns whether a string that is not marked `w` or `p` is wound. */
export function inferIsWound(
  gaugeInch: number,
  note: Note,
  { type, stringMaterial }: StringKind,
): boolean {
  if (type === "bass") return true;
  if (stringMaterial === "nylon") return note.midi < MIN_PLAIN_NYLON_MIDI;
  return gaugeInch >= MIN_WOUND_GAUGE_INCH[stringMaterial];
}

/** Rounds to 0.0001 in, the finest step of any maker, so that equal gauges compare equal. */
export function convertThousandthsToInch(thousandths: number): number {
  return Math.round(thousandths * 10) / 10_000;
}

/** In thousandths of an inch, as on a packet: `10`, `9.5`. */
export function formatGauge(gaugeInch: number): string {
  return String(Math.round(gaugeInch * 10_000) / 10);
}

/** `17`, or `26w` for a wound string. */
export function formatString({ gaugeInch, isWound }: GuitarString): string {
  return formatGauge(gaugeInch) + (isWound ? "w" : "");
}

/** Names a set by its first and its thickest string: `10–46`. */
export function formatGaugeRange(gauges: number[]): string {
  return `${formatGauge(gauges[gauges.length - 1])}–${formatGauge(Math.max(...gauges))}`;
}

export function unpackStrings({ gauges, woundStrings }: StoredStrings): GuitarString[] {
  return gauges.map((gaugeInch, index) => ({ gaugeInch, isWound: woundStrings[index] }));
}

export function packStrings(strings: GuitarString[]): StoredStrings {
  return {
    gauges: strings.map((string) => string.gaugeInch),
    woundStrings: strings.map((string) => string.isWound),
  };
}
