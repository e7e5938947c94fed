import { useMemo } from "react";

import type { Note } from "@/lib/music/note";
import { type NoteName, spellNote } from "@/lib/music/noteName";

import { useSetting } from "./useAppStore";

interface NoteNames {
  getName: (note: Note) => NoteName;
  /** Without the octave: `F♯`. */
  formatPitchClass: (note: Note) => string;
  /** With the octave: `F♯2`. */
  formatNote: (note: Note) => string;
}

/** Names notes as the player's settings ask. */
export function useNoteNames(): NoteNames {
  const system = useSetting("noteNames");
  const defaultSpelling = useSetting("spelling");

  return useMemo(() => {
    function getName(note: Note): NoteName {
      return spellNote(note, { system, defaultSpelling });
    }

    function formatPitchClass(note: Note): string {
      const { base, accidental } = getName(note);
      return base + accidental;
    }

    return {
      getName,
      formatPitchClass,
      formatNote: (note) => formatPitchClass(note) + getName(note).octave,
    };
  }, [system, defaultSpelling]);
}
