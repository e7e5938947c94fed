import { parseVoicing } from "@/lib/chords/voicing";
import { getPitchClass } from "@/lib/music/note";

import { type ChordInstrument, OPEN_MIDIS } from "./instruments";
import type { SourceChord, SourcePosition } from "./source";

const ROOT_KEYS = ["C", "C#", "D", "Eb", "E", "F", "F#", "G", "Ab", "A", "Bb", "B"];

/** By the index of the string that has the root. */
const POWER_CHORD_SHAPES = [
  { open: "022xxx 012000", movable: "133xxx 134000" },
  { open: "x022xx 001200", movable: "x133xx 013400" },
  { open: "xx023x 000130", movable: "xx134x 001340" },
];

/** `shape` is the frets and the fingers, separated by a space. */
function parsePosition(shape: string, baseFret = 1): SourcePosition {
  const [frets, fingers] = shape.split(" ");
  return { ...parseVoicing(frets, fingers), baseFret };
}

function defineChord(key: string, suffix: string, ...shapes: string[]): SourceChord {
  return { key, suffix, positions: shapes.map((shape) => parsePosition(shape)) };
}

function defineGuitarPowerChord(key: string, rootPitchClass: number): SourceChord {
  const positions = POWER_CHORD_SHAPES.map(({ open, movable }, stringIndex) => {
    const rootFret = getPitchClass(rootPitchClass - OPEN_MIDIS.guitar[stringIndex]);
    return rootFret === 0 ? parsePosition(open) : parsePosition(movable, rootFret);
  });
  positions.sort((first, second) => first.baseFret - second.baseFret);
  return { key, suffix: "5", positions };
}

/** Returns the chords that the package lacks, or lacks the usual voicing of. Each replaces the package's. */
export function listAddedChords(instrument: ChordInstrument): SourceChord[] {
  if (instrument === "ukulele") {
    return [defineChord("B", "madd9", "4224 3114"), defineChord("F", "11", "2331 2341")];
  }
  return [
    defineChord("C#", "11", "x44464 011131", "x43422 032411"),
    defineChord("E", "madd9", "022002 012003", "024000 013000"),
    defineChord("C", "maj7", "x32000 032000", "x35453 013241", "xx5557 001113", "8x998x 103420"),
    defineChord("C", "/B", "x22010 023010"),
    defineChord("C", "/D", "xx0010 000010"),
    defineChord("D", "m/F", "xx3231 003241"),
    defineChord("D", "m/A", "x00231 000231"),
    defineChord("D", "m/C", "x30231 030241"),
    defineChord("G", "/A", "x00003 000003"),
    defineChord("Bb", "/D", "xx0331 000341"),
    defineChord("B", "m/A", "x04432 003421"),
    ...ROOT_KEYS.map(defineGuitarPowerChord),
  ];
}
