import { type Chord, getChordKey } from "@/lib/chords/chord";
import { CHORD_TYPE_IDS, type ChordTypeId } from "@/lib/chords/chordTypes";
import {
  isFingeringPlayable,
  listSoundingMidis,
  matchesFormula,
  type Voicing,
} from "@/lib/chords/voicing";
import { getPitchClass, parseNote } from "@/lib/music/note";

import { listAddedChords } from "./additions";
import { type ChordInstrument, OPEN_MIDIS } from "./instruments";
import { loadPackageChords, type SourceChord, type SourcePosition } from "./source";
import { standardizeGuitarVoicings } from "./standardShapes";

interface ChordLibrary {
  /** By type, then by root. Slash chords come last. */
  chords: Chord[];
  positionsByKey: Map<string, SourcePosition[]>;
}

/** The package's `7sg` is left out: it is C7 under a name that nobody uses. */
const TYPE_IDS_BY_SUFFIX = new Map<string, ChordTypeId>([
  ...CHORD_TYPE_IDS.map((typeId) => [typeId, typeId] as const),
  ["", "major"],
  ["m", "minor"],
  ["alt", "b5"],
  ["b13b9", "7b9b13"],
  ["b13#9", "7#9b13"],
]);

const libraryCache: Partial<Record<ChordInstrument, ChordLibrary>> = {};

export function listChords(instrument: ChordInstrument): Chord[] {
  return getLibrary(instrument).chords;
}

export function hasChordType(instrument: ChordInstrument, typeId: ChordTypeId): boolean {
  return listChords(instrument).some((chord) => chord.typeId === typeId);
}

/** Leaves out the package's voicings that have a wrong note or an impossible fingering. */
export function listVoicings(instrument: ChordInstrument, chord: Chord): Voicing[] {
  const positions = getLibrary(instrument).positionsByKey.get(getChordKey(chord)) ?? [];
  const voicings = positions
    .map(convertPosition)
    .filter(isFingeringPlayable)
    .filter((voicing) => matchesFormula(listSoundingMidis(voicing, OPEN_MIDIS[instrument]), chord));
  return instrument === "guitar" ? standardizeGuitarVoicings(voicings, chord) : voicings;
}

function getLibrary(instrument: ChordInstrument): ChordLibrary {
  libraryCache[instrument] ??= loadLibrary(instrument);
  return libraryCache[instrument];
}

function loadLibrary(instrument: ChordInstrument): ChordLibrary {
  const chords: Chord[] = [];
  const positionsByKey = new Map<string, SourcePosition[]>();

  for (const sourceChord of [...loadPackageChords(instrument), ...listAddedChords(instrument)]) {
    const chord = convertChord(sourceChord);
    if (chord === null) continue;
    const key = getChordKey(chord);
    if (!positionsByKey.has(key)) chords.push(chord);
    positionsByKey.set(key, sourceChord.positions);
  }
  return { chords: chords.sort(compareChords), positionsByKey };
}

function compareChords(first: Chord, second: Chord): number {
  return (
    Number(first.bassPitchClass !== undefined) - Number(second.bassPitchClass !== undefined) ||
    CHORD_TYPE_IDS.indexOf(first.typeId) - CHORD_TYPE_IDS.indexOf(second.typeId) ||
    first.rootPitchClass - second.rootPitchClass ||
    (first.bassPitchClass ?? 0) - (second.bassPitchClass ?? 0)
  );
}

function parsePitchClass(name: string): number {
  return getPitchClass(parseNote(`${name}4`).midi);
}

function convertChord({ key, suffix }: SourceChord): Chord | null {
  const [typeSuffix, bassName] = suffix.split("/");
  const typeId = TYPE_IDS_BY_SUFFIX.get(typeSuffix);
  if (typeId === undefined) return null;

  const chord = { rootPitchClass: parsePitchClass(key), typeId };
  return bassName ? { ...chord, bassPitchClass: parsePitchClass(bassName) } : chord;
}

function convertPosition({ frets, fingers, baseFret }: SourcePosition): Voicing {
  return { frets: frets.map((fret) => (fret > 0 ? fret + baseFret - 1 : fret)), fingers };
}
