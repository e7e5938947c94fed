import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { useSetting } from "@/hooks/useAppStore";
import { getPitchClass, type Note } from "@/lib/music/note";
import { type NoteNameStyle, spellNote } from "@/lib/music/noteName";

/** Returns the shortest name that tells each string apart: "B", "low E", "middle D" or "2nd B3". */
export function listStringNames(notes: Note[], style: NoteNameStyle, t: TFunction): string[] {
  return notes.map((note, stringIndex) => {
    const { base, accidental, octave } = spellNote(note, style);
    const name = base + accidental;
    const octaves = notes.filter(({ midi }) => getPitchClass(midi) === getPitchClass(note.midi));
    if (octaves.length === 1) return name;

    if (octaves.filter(({ midi }) => midi === note.midi).length > 1) {
      const count = notes.slice(0, stringIndex + 1).filter(({ midi }) => midi === note.midi).length;
      return t("pluck.string.unison", { name: name + octave, count, ordinal: true });
    }
    if (octaves.length > 3) return name + octave;
    const hasHigherOctave = octaves.some(({ midi }) => midi > note.midi);
    const hasLowerOctave = octaves.some(({ midi }) => midi < note.midi);
    if (hasHigherOctave && hasLowerOctave) return t("pluck.string.middle", { name });
    return t(hasHigherOctave ? "pluck.string.low" : "pluck.string.high", { name });
  });
}

export function useStringNames(notes: Note[]): string[] {
  const { t } = useTranslation();
  const system = useSetting("noteNames");
  const defaultSpelling = useSetting("spelling");
  return listStringNames(notes, { system, defaultSpelling }, t);
}
