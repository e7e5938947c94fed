import type { Note } from "../music/note";
import type { NoteNameSystem } from "../music/noteName";
import type { SearchFunction } from "../text/search";
import { type Chord, removeDuplicateChords } from "./chord";
import {
  CHORD_WORDS,
  compactChordText,
  type CompactSuffix,
  createRootTable,
  listCompactSuffixes,
  normalizeChordText,
} from "./notation";

interface SearchIndex {
  chords: readonly Chord[];
  roots: Map<string, Note>;
  suffixes: CompactSuffix[];
}

/** One way to split a query: `fadd9` is `f` + `add9`, or `fa` + `dd9`. */
interface ParsedQuery {
  /** Absent in a search by type alone. */
  root?: Note;
  suffix: string;
  /** The text after a slash. */
  bassName?: string;
}

interface Matches {
  exact: Chord[];
  partial: Chord[];
}

/** A capital M that starts no word, as in `AM7`. */
const MAJOR_SIGN_PATTERN = /M(?![A-Za-zıİ])/g;

/**
 * Returns a search that takes a chord as a symbol or in words, in any system of note names. The
 * exact chord ranks first, and results keep the accidental that was typed.
 */
export function createChordSearch(
  chords: readonly Chord[],
  preferredSystem: NoteNameSystem,
): SearchFunction<Chord> {
  const index: SearchIndex = {
    chords,
    roots: createRootTable(preferredSystem),
    suffixes: listCompactSuffixes(),
  };

  return (query) => {
    // `AM7` is Amaj7, but may also be Am7 typed in capitals, which therefore ranks second.
    const texts = [query.replace(MAJOR_SIGN_PATTERN, "maj"), query].map(normalizeChordText);
    const results = findChords(index, [...new Set(texts)]);
    return results.length > 0 ? results : findChordsByCompletion(index, texts[1]);
  };
}

function findChords(index: SearchIndex, normalizedTexts: string[]): Chord[] {
  const texts = normalizedTexts.map(compactChordText);
  const results = rankChords(
    index,
    texts.flatMap((text) => parseWithRoot(index, text)),
  );
  return results.length > 0 ? results : rankChords(index, texts.map(parseAfterRoot));
}

/** Completes a last word that is still being typed, as in `A mino`. The longest fragment wins. */
function findChordsByCompletion(index: SearchIndex, text: string): Chord[] {
  const words = [...CHORD_WORDS, ...index.roots.keys()];
  for (let length = Math.min(text.length, CHORD_WORDS[0].length); length > 0; length--) {
    const fragment = text.slice(-length);
    const completions = words.filter((word) => word.startsWith(fragment));
    const results = findChords(
      index,
      completions.map((word) => text.slice(0, -length) + word),
    );
    if (results.length > 0) return results;
  }
  return [];
}

function parseWithRoot({ roots }: SearchIndex, text: string): ParsedQuery[] {
  return [...roots]
    .filter(([name]) => text.startsWith(name))
    .flatMap(([name, root]) => {
      const remainder = text.slice(name.length);
      const splitsOffAccidental = root.spelling === undefined && /^[b#]/.test(remainder);
      return splitsOffAccidental ? [] : { root, ...parseAfterRoot(remainder) };
    });
}

function parseAfterRoot(text: string): ParsedQuery {
  const [suffix, bassName] = text.replace(/\(/g, "").split("/");
  return { suffix, bassName };
}

function rankChords(index: SearchIndex, queries: ParsedQuery[]): Chord[] {
  const matches = queries.map((query) => matchQuery(index, query));
  return removeDuplicateChords([
    ...matches.flatMap(({ exact }) => exact),
    ...matches.flatMap(({ partial }) => partial),
  ]);
}

function matchQuery(
  { chords, roots, suffixes }: SearchIndex,
  { root, suffix, bassName }: ParsedQuery,
): Matches {
  const exactTypeId = suffixes.find(
    (entry) => entry.suffix === suffix || entry.aliases.includes(suffix),
  )?.typeId;
  const typeIds = new Set(
    suffixes
      .filter(
        (entry) =>
          entry.typeId === exactTypeId || continuesSuffix(entry, suffix, exactTypeId !== undefined),
      )
      .map(({ typeId }) => typeId),
  );

  const candidates = chords
    .filter((chord) => (!root || chord.rootPitchClass === root.midi) && typeIds.has(chord.typeId))
    .map((chord) => (root?.spelling ? { ...chord, spelling: root.spelling } : chord));
  const chordsOfType = candidates.filter((chord) => chord.typeId === exactTypeId);
  if (bassName === undefined) {
    return {
      exact: chordsOfType.filter((chord) => chord.bassPitchClass === undefined),
      partial: candidates,
    };
  }

  const bass = roots.get(bassName);
  return {
    exact: chordsOfType.filter((chord) => bass && chord.bassPitchClass === bass.midi),
    partial: chordsOfType,
  };
}

/** A complete suffix leads only to its own kind: `m` to `m7`, and not to `maj7` or the alias `mb5`. */
function continuesSuffix(
  { suffix, aliases }: CompactSuffix,
  typedSuffix: string,
  isComplete: boolean,
): boolean {
  if (typedSuffix === "m" && suffix.startsWith("maj")) return false;
  const spellings = isComplete ? [suffix] : [suffix, ...aliases];
  return spellings.some((spelling) => spelling.startsWith(typedSuffix));
}
