import { VOICES } from "@/data/voices";
import { getChordKey } from "@/lib/chords/chord";
import { DIAGRAM_FRET_COUNT, getBaseFret, listSoundingMidis } from "@/lib/chords/voicing";

import { listAddedChords } from "../additions";
import { CHORD_INSTRUMENTS, OPEN_MIDIS } from "../instruments";
import { listChords, listVoicings } from "../library";

/** Semitones above the root, independent of the app's degrees. A voicing may omit those after `|`. */
const FORMULAS = {
  major: "0 4 7",
  minor: "0 3 7",
  5: "0 7",
  sus2: "0 2 7",
  sus4: "0 5 7",
  dim: "0 3 6",
  aug: "0 4 8",
  b5: "0 4 6",
  7: "0 4 10 | 7",
  m7: "0 3 10 | 7",
  maj7: "0 4 11 | 7",
  "7sus4": "0 5 10 | 7",
  6: "0 4 9 | 7",
  m6: "0 3 9 | 7",
  add9: "0 2 4 | 7",
  madd9: "0 2 3 | 7",
  mmaj7: "0 3 11 | 7",
  dim7: "0 3 6 9",
  m7b5: "0 3 6 10",
  aug7: "0 4 8 10",
  "7b5": "0 4 6 10",
  maj7b5: "0 4 6 11",
  "maj7#5": "0 4 8 11",
  mmaj7b5: "0 3 6 11",
  69: "2 4 9 | 0 7",
  m69: "2 3 9 | 0 7",
  9: "2 4 10 | 0 7",
  m9: "2 3 10 | 0 7",
  maj9: "2 4 11 | 0 7",
  mmaj9: "2 3 11 | 0 7",
  "7b9": "1 4 10 | 0 7",
  "7#9": "3 4 10 | 0 7",
  aug9: "2 4 8 10 | 0",
  "9b5": "2 4 6 10 | 0",
  m9b5: "2 3 6 10 | 0",
  "7b9#5": "1 4 8 10 | 0",
  11: "4 5 10 | 0 2 7",
  m11: "3 5 10 | 0 2 7",
  maj11: "4 5 11 | 0 2 7",
  mmaj11: "3 5 11 | 0 2 7",
  "9#11": "4 6 10 | 0 2 7",
  13: "4 9 10 | 0 2 5 7",
  maj13: "4 9 11 | 0 2 5 7",
  "13b9": "1 4 9 10 | 0 7",
  "13b5b9": "1 6 9 10 | 0 4",
  "7b9b13": "1 4 8 10 | 0 7",
  "7#9b13": "3 4 8 10 | 0 7",
};

function parseFormula({ typeId, rootPitchClass }) {
  const [required, optional = []] = FORMULAS[typeId]
    .split(" | ")
    .map((part) => part.split(" ").map((semitones) => (rootPitchClass + Number(semitones)) % 12));
  return { required, optional };
}

describe.each(CHORD_INSTRUMENTS)("the %s library", (instrument) => {
  const chords = listChords(instrument);
  const entries = chords.flatMap((chord) =>
    listVoicings(instrument, chord).map((voicing) => {
      const midis = listSoundingMidis(voicing, OPEN_MIDIS[instrument]);
      return { chord, voicing, midis, pitchClasses: midis.map((midi) => midi % 12) };
    }),
  );

  it("has a voicing for every chord", () => {
    expect(chords.filter((chord) => listVoicings(instrument, chord).length === 0)).toEqual([]);
  });

  it("lists each chord once", () => {
    expect(new Set(chords.map(getChordKey)).size).toBe(chords.length);
  });

  it("has no voicing with a note outside its formula", () => {
    const invalidEntries = entries.filter(({ chord, pitchClasses }) => {
      const { required, optional } = parseFormula(chord);
      const allowed = [...required, ...optional, chord.bassPitchClass];
      return pitchClasses.some((pitchClass) => !allowed.includes(pitchClass));
    });
    expect(invalidEntries).toEqual([]);
  });

  it("has no voicing that lacks a defining tone", () => {
    const invalidEntries = entries.filter(({ chord, pitchClasses }) =>
      parseFormula(chord).required.some((pitchClass) => !pitchClasses.includes(pitchClass)),
    );
    expect(invalidEntries).toEqual([]);
  });

  it("has the named bass as the lowest note of every slash chord", () => {
    const invalidEntries = entries.filter(
      ({ chord, midis }) =>
        chord.bassPitchClass !== undefined && chord.bassPitchClass !== Math.min(...midis) % 12,
    );
    expect(invalidEntries).toEqual([]);
  });

  it("fits every voicing into a diagram", () => {
    const fretSpans = entries.map(
      ({ voicing }) => Math.max(...voicing.frets) - getBaseFret(voicing) + 1,
    );
    expect(Math.max(...fretSpans)).toBe(DIAGRAM_FRET_COUNT);
  });

  it("stays within the range of the voice that plays it", () => {
    const highestMidi = Math.max(...entries.flatMap(({ midis }) => midis));
    expect(highestMidi).toBeLessThanOrEqual(VOICES[instrument].range.highestMidi);
  });

  it("shows every added voicing", () => {
    const addedVoicings = listAddedChords(instrument)
      .flatMap(({ positions }) => positions)
      .map(({ frets, fingers, baseFret }) => ({
        frets: frets.map((fret) => (fret > 0 ? fret + baseFret - 1 : fret)),
        fingers,
      }));
    expect(entries.map(({ voicing }) => voicing)).toEqual(expect.arrayContaining(addedVoicings));
  });

  it("has the documented size", () => {
    const expectedCounts = { guitar: [548, 2025], ukulele: [552, 2110] };
    expect([chords.length, entries.length]).toEqual(expectedCounts[instrument]);
  });
});

it("counts frets from the nut", () => {
  const voicings = listVoicings("guitar", { rootPitchClass: 0, typeId: "major" });
  expect(voicings.at(-1).frets).toEqual([8, 10, 10, 9, 8, 8]);
});

it.each([
  ["B", { rootPitchClass: 11, typeId: "major" }, [-1, 2, 4, 4, 4, 2]],
  ["Bm", { rootPitchClass: 11, typeId: "minor" }, [-1, 2, 4, 4, 3, 2]],
  ["Cm7", { rootPitchClass: 0, typeId: "m7" }, [-1, 3, 5, 3, 4, 3]],
  ["Gm", { rootPitchClass: 7, typeId: "minor" }, [3, 5, 5, 3, 3, 3]],
])("shows the songbook shape of %s first", (_symbol, chord, expectedFrets) => {
  expect(listVoicings("guitar", chord)[0].frets).toEqual(expectedFrets);
});
