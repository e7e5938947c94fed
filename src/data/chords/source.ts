import type { ChordInstrument } from "./instruments";

/** A chord in the format of `@tombatossals/chords-db`, which publishes no types. */
export interface SourceChord {
  /** The root: `C`, `F#`, `Bb`. */
  key: string;
  /** The type and any bass note: `minor`, `7b9`, `/G`, `m/C`. */
  suffix: string;
  positions: SourcePosition[];
}

export interface SourcePosition {
  /** −1 is muted, 0 is open, and 1 is `baseFret`. */
  frets: number[];
  fingers: number[];
  baseFret: number;
}

/** Metro evaluates a module at its first `require`, so the 450 kB of chords cost nothing at start-up. */
export function loadPackageChords(instrument: ChordInstrument): SourceChord[] {
  const { chords }: { chords: Record<string, SourceChord[]> } =
    instrument === "guitar"
      ? require("@tombatossals/chords-db/lib/guitar.json")
      : require("@tombatossals/chords-db/lib/ukulele.json");
  return Object.values(chords).flat();
}
