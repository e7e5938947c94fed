import type { Note } from "../music/note";
import { type NoteNameSystem, spellNote } from "../music/noteName";
import { PITCH_CLASSES } from "../music/pitchSystem";
import { normalizeSearchText } from "../text/search";
import { CHORD_FORMULAS, CHORD_TYPE_IDS, type ChordTypeId } from "./chordTypes";

/** Signs that `normalizeSearchText` would drop or leave ambiguous. They apply in this order. */
const SIGN_REPLACEMENTS: [RegExp, string][] = [
  [/♯/g, "#"],
  [/♭/g, "b"],
  [/6\s*\/\s*9/g, "69"],
  [/(\d)[-−–](?=\d)/g, "$1b"],
  [/(\d)\+(?=\d)/g, "$1#"],
  [/[-−–](?=\d)/g, "m"],
  [/^\s*(\S{1,4})[-−–]\s*$/, "$1m"],
  [/\+/g, "aug"],
  [/[°º˚]/g, "dim"],
  [/[øØ]7?/g, "m7b5"],
  [/[Δ∆△](?=\d)/g, "maj"],
  [/[Δ∆△]/g, "maj7"],
];

/** English, Turkish and German words, without accents, and what they are in a chord symbol. */
const SYMBOLS_BY_WORD: Record<string, string> = {
  sharp: "#",
  diyez: "#",
  flat: "b",
  bemol: "b",
  major: "maj",
  dur: "maj",
  minor: "m",
  min: "m",
  moll: "m",
  dominant: "",
  diminished: "dim",
  eksik: "dim",
  eksiltilmis: "dim",
  augmented: "aug",
  artik: "aug",
  artirilmis: "aug",
  suspended: "sus",
  added: "add",
  yarim: "half",
  power: "5",
  five: "5",
  fifth: "5",
  besli: "5",
  six: "6",
  sixth: "6",
  altili: "6",
  seven: "7",
  seventh: "7",
  yedi: "7",
  yedili: "7",
  nine: "9",
  ninth: "9",
  dokuz: "9",
  dokuzlu: "9",
  eleventh: "11",
  thirteenth: "13",
  over: "/",
  chord: "",
  akor: "",
  akoru: "",
};

/** The longest first, so that `minor` matches before `min`. */
export const CHORD_WORDS = Object.keys(SYMBOLS_BY_WORD).sort(
  (first, second) => second.length - first.length,
);

const WORD_PATTERN = new RegExp(CHORD_WORDS.join("|"), "g");

/** Other ways to write a type's suffix, in compact form. */
const SUFFIX_ALIASES: Partial<Record<ChordTypeId, string[]>> = {
  major: ["maj"],
  "7": ["dom7"],
  m7: ["mi7"],
  maj7: ["ma7"],
  sus4: ["sus", "4"],
  "7sus4": ["7sus"],
  "6": ["maj6", "add6"],
  add9: ["add2", "2", "majadd9"],
  madd9: ["madd2"],
  "69": ["maj69", "6add9"],
  m69: ["m6add9"],
  dim: ["mb5"],
  m7b5: ["halfdim", "halfdim7"],
  aug: ["#5", "aug5"],
  aug7: ["7#5", "7aug"],
  aug9: ["9#5", "9aug"],
  b5: ["majb5"],
  "7b9#5": ["7#5b9"],
  "maj7#5": ["augmaj7"],
};

/** Names of white keys that the app never shows. */
const ENHARMONIC_ROOTS: [string, Note][] = [
  ["cb", { midi: 11 }],
  ["b#", { midi: 0 }],
  ["fb", { midi: 4 }],
  ["e#", { midi: 5 }],
];

/** Folds signs, case and accents, and keeps the words: `Si♭ Minör` becomes `sib minor`. */
export function normalizeChordText(text: string): string {
  return normalizeSearchText(
    SIGN_REPLACEMENTS.reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      text,
    ),
  );
}

/**
 * Converts normalized text to its compact form: `b flat minor 7th` becomes `bbm7`. An opening
 * parenthesis stays, because it tells A(♭5) from A♭5.
 */
export function compactChordText(normalizedText: string): string {
  return normalizedText
    .replace(WORD_PATTERN, (word) => SYMBOLS_BY_WORD[word])
    .replace(/(\d) ?(th?|l[iu]?)\b/g, "$1")
    .replace(/[\s,.)]/g, "");
}

export interface CompactSuffix {
  typeId: ChordTypeId;
  suffix: string;
  aliases: string[];
}

export function listCompactSuffixes(): CompactSuffix[] {
  return CHORD_TYPE_IDS.map((typeId) => ({
    typeId,
    suffix: normalizeChordText(CHORD_FORMULAS[typeId].suffix).replace(/[()]/g, ""),
    aliases: SUFFIX_ALIASES[typeId] ?? [],
  }));
}

/** Maps the compact note names of every system to pitch classes. `B` is B♭ only in German. */
export function createRootTable(preferredSystem: NoteNameSystem): Map<string, Note> {
  const roots = new Map(ENHARMONIC_ROOTS);
  // A later system overwrites an earlier one.
  for (const system of ["german", "solfege", "letters", preferredSystem] as const) {
    for (const midi of PITCH_CLASSES) {
      const [sharpName, flatName] = (["sharp", "flat"] as const).map((defaultSpelling) => {
        const { base, accidental } = spellNote({ midi }, { system, defaultSpelling });
        return normalizeChordText(base + accidental);
      });
      if (sharpName === flatName) roots.set(sharpName, { midi });
      else
        roots.set(sharpName, { midi, spelling: "sharp" }).set(flatName, { midi, spelling: "flat" });
    }
  }
  return roots;
}
