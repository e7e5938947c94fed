import { createRange } from "@/lib/math";
import { parseNote } from "@/lib/music/note";

import { CATALOG_TUNINGS, findInstrument, GUITAR, INSTRUMENT_FAMILIES, INSTRUMENTS } from "..";
import { createInstrumentNames } from "../names";
import { STRING_MIDI_RANGE } from "../pitchLimits";

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

it("has over 100 stringed instruments, without the extra-string guitars and basses", () => {
  const instruments = INSTRUMENTS.filter(
    ({ id, strings }) => strings.length > 0 && !/\d$/.test(id),
  );

  expect(instruments.length).toBeGreaterThan(100);
});

it("has at least 25 guitar tunings", () => {
  expect(GUITAR.tunings.length).toBeGreaterThanOrEqual(25);
});

it("has instruments in every family", () => {
  expect([...new Set(INSTRUMENTS.map(({ family }) => family))]).toEqual(INSTRUMENT_FAMILIES);
});

it.each([
  ["instrument", INSTRUMENTS],
  ["tuning", CATALOG_TUNINGS],
])("has unique %s ids", (_, entries) => {
  expect(findDuplicates(entries.map(({ id }) => id))).toEqual([]);
});

// Stored songs and profiles refer to these ids. The snapshot may only gain lines.
it("keeps each tuning's id and string count", () => {
  expect(
    CATALOG_TUNINGS.map(({ id, notes }) => `${id}: ${notes.length}`).toSorted(),
  ).toMatchSnapshot();
});

it.each(["en", "tr"])("names each tuning uniquely in %s", (language) => {
  const names = CATALOG_TUNINGS.map(createInstrumentNames(language).formatInstrumentAndTuning);

  expect(findDuplicates(names)).toEqual([]);
});

it("has no two tunings of one instrument with the same notes", () => {
  expect(
    findDuplicates(CATALOG_TUNINGS.map((tuning) => `${tuning.instrumentId} ${tuning.notes}`)),
  ).toEqual([]);
});

it("keeps every string within the detector's range", () => {
  const midiNumbers = CATALOG_TUNINGS.flatMap(({ notes }) =>
    notes.map((note) => parseNote(note).midi),
  );

  expect(Math.min(...midiNumbers)).toBeGreaterThanOrEqual(STRING_MIDI_RANGE.minimum);
  expect(Math.max(...midiNumbers)).toBeLessThanOrEqual(STRING_MIDI_RANGE.maximum);
});

it.each(["chromatic", "guitar", "bass", "ukulele", "violin", "baglama", "oud"])(
  "offers %s and all its tunings without Pro",
  (instrumentId) => {
    const instrument = findInstrument(instrumentId);

    expect([instrument, ...instrument.tunings].filter(({ pro }) => pro)).toEqual([]);
  },
);

it.each(createRange(4, 13))("has a free guitar or bass tuning with %d strings", (stringCount) => {
  const freeTunings = CATALOG_TUNINGS.filter(({ id, pro }) => !pro && /^(guitar|bass)/.test(id));

  expect(freeTunings.map(({ notes }) => notes.length)).toContain(stringCount);
});

it.each([
  ["pedal-harp", 47],
  ["lever-harp", 34],
  ["guzheng", 21],
  ["kanun", 78],
])("generates every %s tuning with %d strings", (instrumentId, stringCount) => {
  const stringCounts = findInstrument(instrumentId).tunings.map(({ notes }) => notes.length);

  expect(new Set(stringCounts)).toEqual(new Set([stringCount]));
});

// Widely copied tables have a string of each an octave too low.
it.each([
  ["gadulka", "A3 E4 A4"],
  ["colombian-tiple", "D4 D3 D4 G4 G3 G4 B4 B3 B4 E4 E4 E4"],
])("tunes %s to %s", (instrumentId, expectedNotes) => {
  expect(findInstrument(instrumentId).tunings[0].notes.join(" ")).toBe(expectedNotes);
});
