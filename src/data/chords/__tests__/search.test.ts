import fc from "fast-check";

import { getChordKey } from "@/lib/chords/chord";
import { CHORD_FORMULAS } from "@/lib/chords/chordTypes";
import { createChordSearch } from "@/lib/chords/search";
import { createRange } from "@/lib/math";
import { spellNote } from "@/lib/music/noteName";
import { chords as en } from "@/locales/en/chords";
import { chords as tr } from "@/locales/tr/chords";

import { CHORD_INSTRUMENTS } from "../instruments";
import { listChords } from "../library";

const searchGuitar = createChordSearch(listChords("guitar"), "letters");

function formatNote(midi, spelling, system) {
  const { base, accidental } = spellNote({ midi, spelling }, { system, defaultSpelling: "sharp" });
  return base + accidental;
}

function formatChord(
  { rootPitchClass, typeId, bassPitchClass, spelling },
  system = "letters",
  suffix = CHORD_FORMULAS[typeId].suffix,
) {
  const bass =
    bassPitchClass === undefined ? "" : `/${formatNote(bassPitchClass, spelling, system)}`;
  return formatNote(rootPitchClass, spelling, system) + suffix + bass;
}

function findSymbols(query, search = searchGuitar) {
  return search(query).map((chord) => formatChord(chord));
}

const QUERIES_BY_SYMBOL = {
  "B♭": ["Bb", "B♭", "bb", "BB", "B flat", "B-flat major", "si bemol", "Sib", "SİB MAJÖR"],
  "A♯": ["a#", "A♯", "A sharp", "la diyez", "Ais"],
  Am7: [
    "am7",
    " A m 7 ",
    "A minor 7",
    "A Minor 7th",
    "A MINOR SEVENTH",
    "Amin7",
    "A-7",
    "Lam7",
    "la minör 7'li",
    "la minör yedili",
  ],
  Amaj7: ["AM7", "aM7", "Amaj7", "AMAJ7", "A major 7", "AΔ", "AΔ7", "La majör 7"],
  Am: ["am", "A-", "la minör", "LA MİNÖR", "la minor akoru", "a-Moll", "A minor chord"],
  "C/G": ["C/G", "c / g", "do/sol", "C over G"],
  "D/F♯": ["D/F#", "D/Gb", "re/fa diyez", "D/Fis"],
  "C6/9": ["C6/9", "C69", "C6add9"],
  "Bm7♭5": ["Bm7b5", "Bø", "Bø7", "Bm7-5", "Bm7(b5)", "B half diminished", "Hm7b5"],
  Cdim7: ["C°7", "Cº7", "CDIM7", "do eksik 7"],
  Caug: ["C+", "Caug", "C(#5)"],
  Caug7: ["C7#5", "C+7", "C7+5"],
  "Am(maj7)": ["AmM7", "Am(maj7)", "Amin maj7"],
  Asus4: ["Asus", "Asus4"],
  Fadd9: ["Fadd9", "Faadd9"],
  Cm7: ["Dom7", "do minör 7"],
  "E♭": ["Es", "Es-Dur", "mib"],
  "A♭5": ["Ab5"],
  "A(♭5)": ["A(b5)"],
  B: ["B", "H", "si", "Cb"],
};

describe.each(Object.entries(QUERIES_BY_SYMBOL))("%s", (symbol, queries) => {
  it.each(queries)("ranks first for %j", (query) => {
    expect(findSymbols(query)[0]).toBe(symbol);
  });
});

describe.each(CHORD_INSTRUMENTS)("on the %s", (instrument) => {
  it.each(["letters", "solfege", "german"])(
    "ranks every chord first for its own names in %s",
    (system) => {
      const search = createChordSearch(listChords(instrument), system);
      const failedQueries = listChords(instrument).flatMap((chord) =>
        [
          formatChord({ ...chord, spelling: "sharp" }, system),
          formatChord({ ...chord, spelling: "flat" }, system),
          formatChord(chord, system, ` ${en.types[chord.typeId]}`),
          formatChord(chord, system, ` ${tr.types[chord.typeId]}`),
        ].filter((query) => search(query).map(getChordKey)[0] !== getChordKey(chord)),
      );
      expect(failedQueries).toEqual([]);
    },
  );
});

it("reads B as B♭ for a player who uses German names", () => {
  expect(findSymbols("B", createChordSearch(listChords("guitar"), "german"))[0]).toBe("B♭");
});

it("ranks the minor chord second for a capital M", () => {
  expect(findSymbols("AM7").slice(0, 2)).toEqual(["Amaj7", "Am7"]);
});

it("follows the exact chord with those that continue the query", () => {
  expect(findSymbols("Cdim")).toEqual(["Cdim", "Cdim7"]);
});

it("follows a minor chord with minor chords", () => {
  expect(findSymbols("Am").slice(0, 4)).toEqual(["Am", "Am7", "Am6", "Am(add9)"]);
});

it("finds a type on every root", () => {
  expect(searchGuitar("sus2")).toEqual(
    createRange(0, 12).map((rootPitchClass) => ({ rootPitchClass, typeId: "sus2" })),
  );
});

it("offers the plain chord for a slash chord that the instrument lacks", () => {
  expect(findSymbols("C/G", createChordSearch(listChords("ukulele"), "letters"))).toEqual(["C"]);
});

it.each(["A flat minor 7th", "sol diyez minör yedili", "F sharp half-diminished", "re/fa diyez"])(
  "has results after every keystroke of %j",
  (query) => {
    const prefixes = createRange(1, query.length).map((length) => query.slice(0, length));
    expect(prefixes.filter((prefix) => searchGuitar(prefix).length === 0)).toEqual([]);
  },
);

it.each(["xyz", "banana", "Am8", "C#x", "🎸", "constructor"])("finds nothing for %j", (query) => {
  expect(searchGuitar(query)).toEqual([]);
});

it("returns no chord twice for any text", () => {
  const queryArbitrary = fc.string({
    unit: fc.constantFrom(..."ABCDFHabdefijlmMorsu#♭/()+-5679 "),
    maxLength: 6,
  });
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      const keys = searchGuitar(query).map(getChordKey);
      expect(new Set(keys).size).toBe(keys.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});
