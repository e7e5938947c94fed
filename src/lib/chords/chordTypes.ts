/** The distance of each degree from the root along the line of fifths, which fixes its spelling. */
export const FIFTHS_BY_DEGREE = {
  "1": 0,
  "2": 2,
  "♭3": -3,
  "3": 4,
  "4": -1,
  "♭5": -6,
  "5": 1,
  "♯5": 8,
  "6": 3,
  "♭♭7": -9,
  "♭7": -2,
  "7": 5,
  "♭9": -5,
  "9": 2,
  "♯9": 9,
  "11": -1,
  "♯11": 6,
  "♭13": -4,
  "13": 3,
};

export type Degree = keyof typeof FIFTHS_BY_DEGREE;

/** In the order of the chord list. Stored chords refer to the ids, so they never change. */
export const TYPE_IDS_BY_FAMILY = {
  common: ["major", "minor", "7", "m7", "maj7", "5"],
  suspended: ["sus2", "sus4", "7sus4"],
  added: ["6", "m6", "add9", "madd9", "69", "m69"],
  diminished: ["dim", "dim7", "m7b5", "aug", "aug7", "aug9"],
  extended: ["9", "m9", "maj9", "11", "m11", "maj11", "13", "maj13"],
  minorMajor: ["mmaj7", "mmaj9", "mmaj11"],
  altered: [
    "b5",
    "7b5",
    "7b9",
    "7#9",
    "7b9#5",
    "7b9b13",
    "7#9b13",
    "9b5",
    "9#11",
    "13b9",
    "13b5b9",
    "maj7b5",
    "maj7#5",
    "m9b5",
    "mmaj7b5",
  ],
} as const;

export const CHORD_FAMILIES = [
  "common",
  "suspended",
  "added",
  "diminished",
  "extended",
  "minorMajor",
  "altered",
] as const;

export const CHORD_TYPE_IDS = CHORD_FAMILIES.flatMap((family) => TYPE_IDS_BY_FAMILY[family]);

export type ChordTypeId = (typeof CHORD_TYPE_IDS)[number];

interface ChordFormula {
  /** Follows the root in a chord symbol. */
  suffix: string;
  degrees: Degree[];
}

export const CHORD_FORMULAS: Record<ChordTypeId, ChordFormula> = {
  major: { suffix: "", degrees: ["1", "3", "5"] },
  minor: { suffix: "m", degrees: ["1", "♭3", "5"] },
  "7": { suffix: "7", degrees: ["1", "3", "5", "♭7"] },
  m7: { suffix: "m7", degrees: ["1", "♭3", "5", "♭7"] },
  maj7: { suffix: "maj7", degrees: ["1", "3", "5", "7"] },
  "5": { suffix: "5", degrees: ["1", "5"] },
  sus2: { suffix: "sus2", degrees: ["1", "2", "5"] },
  sus4: { suffix: "sus4", degrees: ["1", "4", "5"] },
  "7sus4": { suffix: "7sus4", degrees: ["1", "4", "5", "♭7"] },
  "6": { suffix: "6", degrees: ["1", "3", "5", "6"] },
  m6: { suffix: "m6", degrees: ["1", "♭3", "5", "6"] },
  add9: { suffix: "add9", degrees: ["1", "3", "5", "9"] },
  madd9: { suffix: "m(add9)", degrees: ["1", "♭3", "5", "9"] },
  "69": { suffix: "6/9", degrees: ["1", "3", "5", "6", "9"] },
  m69: { suffix: "m6/9", degrees: ["1", "♭3", "5", "6", "9"] },
  dim: { suffix: "dim", degrees: ["1", "♭3", "♭5"] },
  dim7: { suffix: "dim7", degrees: ["1", "♭3", "♭5", "♭♭7"] },
  m7b5: { suffix: "m7♭5", degrees: ["1", "♭3", "♭5", "♭7"] },
  aug: { suffix: "aug", degrees: ["1", "3", "♯5"] },
  aug7: { suffix: "aug7", degrees: ["1", "3", "♯5", "♭7"] },
  aug9: { suffix: "aug9", degrees: ["1", "3", "♯5", "♭7", "9"] },
  "9": { suffix: "9", degrees: ["1", "3", "5", "♭7", "9"] },
  m9: { suffix: "m9", degrees: ["1", "♭3", "5", "♭7", "9"] },
  maj9: { suffix: "maj9", degrees: ["1", "3", "5", "7", "9"] },
  "11": { suffix: "11", degrees: ["1", "3", "5", "♭7", "9", "11"] },
  m11: { suffix: "m11", degrees: ["1", "♭3", "5", "♭7", "9", "11"] },
  maj11: { suffix: "maj11", degrees: ["1", "3", "5", "7", "9", "11"] },
  "13": { suffix: "13", degrees: ["1", "3", "5", "♭7", "9", "11", "13"] },
  maj13: { suffix: "maj13", degrees: ["1", "3", "5", "7", "9", "11", "13"] },
  mmaj7: { suffix: "m(maj7)", degrees: ["1", "♭3", "5", "7"] },
  mmaj9: { suffix: "m(maj9)", degrees: ["1", "♭3", "5", "7", "9"] },
  mmaj11: { suffix: "m(maj11)", degrees: ["1", "♭3", "5", "7", "9", "11"] },
  b5: { suffix: "(♭5)", degrees: ["1", "3", "♭5"] },
  "7b5": { suffix: "7♭5", degrees: ["1", "3", "♭5", "♭7"] },
  "7b9": { suffix: "7♭9", degrees: ["1", "3", "5", "♭7", "♭9"] },
  "7#9": { suffix: "7♯9", degrees: ["1", "3", "5", "♭7", "♯9"] },
  "7b9#5": { suffix: "7♭9♯5", degrees: ["1", "3", "♯5", "♭7", "♭9"] },
  "7b9b13": { suffix: "7♭9♭13", degrees: ["1", "3", "5", "♭7", "♭9", "♭13"] },
  "7#9b13": { suffix: "7♯9♭13", degrees: ["1", "3", "5", "♭7", "♯9", "♭13"] },
  "9b5": { suffix: "9♭5", degrees: ["1", "3", "♭5", "♭7", "9"] },
  "9#11": { suffix: "9♯11", degrees: ["1", "3", "5", "♭7", "9", "♯11"] },
  "13b9": { suffix: "13♭9", degrees: ["1", "3", "5", "♭7", "♭9", "13"] },
  "13b5b9": { suffix: "13♭5♭9", degrees: ["1", "3", "♭5", "♭7", "♭9", "13"] },
  maj7b5: { suffix: "maj7♭5", degrees: ["1", "3", "♭5", "7"] },
  "maj7#5": { suffix: "maj7♯5", degrees: ["1", "3", "♯5", "7"] },
  m9b5: { suffix: "m9♭5", degrees: ["1", "♭3", "♭5", "♭7", "9"] },
  mmaj7b5: { suffix: "m(maj7♭5)", degrees: ["1", "♭3", "♭5", "7"] },
};

/** Returns whether players leave `degree` out of this type when they run out of strings or fingers. */
export function isDegreeOptional(typeId: ChordTypeId, degree: Degree): boolean {
  const { degrees } = CHORD_FORMULAS[typeId];
  switch (degree) {
    case "5":
      return degrees.length > 3;
    case "1":
      return degrees.length > 4;
    case "9":
    case "11":
      return degree !== degrees[degrees.length - 1];
    case "3":
      // Its other four defining degrees already take every string of a ukulele.
      return typeId === "13b5b9";
    default:
      return false;
  }
}
