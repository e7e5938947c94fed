import type { Chord } from "@/lib/chords/chord";
import { MUTED_FRET, type Voicing } from "@/lib/chords/voicing";
import { getPitchClass } from "@/lib/music/note";

import { OPEN_MIDIS } from "./instruments";

/** The frets that songbooks give for Cm, Cm7, C♯, C♯m, E♭, E♭m, Gm and A♭. The package lists rarer ones first. */
const SONGBOOK_SHAPES = [
  "x35543",
  "x35343",
  "x46664",
  "x46654",
  "x68886",
  "x68876",
  "355333",
  "466544",
];

/** Brings the package's guitar voicings of `chord` into the form and order that players learn. */
export function standardizeGuitarVoicings(voicings: Voicing[], chord: Chord): Voicing[] {
  const shapes = voicings.map((voicing) => trimBarreBelowRoot(voicing, chord));
  return [...new Set([...shapes.filter(isSongbookShape), ...shapes])];
}

/** The package runs a barre across the sixth string when the root is on the fifth: Bm as 224432. */
function trimBarreBelowRoot(voicing: Voicing, chord: Chord): Voicing {
  const { frets, fingers } = voicing;
  const hasBarreBelowRoot =
    chord.bassPitchClass === undefined &&
    frets[0] > 0 &&
    fingers[0] === fingers[1] &&
    getPitchClass(OPEN_MIDIS.guitar[1] + frets[1]) === chord.rootPitchClass;
  if (!hasBarreBelowRoot) return voicing;
  return { frets: [MUTED_FRET, ...frets.slice(1)], fingers: [0, ...fingers.slice(1)] };
}

function isSongbookShape({ frets }: Voicing): boolean {
  return SONGBOOK_SHAPES.includes(frets.map((fret) => (fret === MUTED_FRET ? "x" : fret)).join(""));
}
