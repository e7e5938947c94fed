import { useState } from "react";
import { Keyboard } from "react-native";

import { useAppDispatch } from "@/hooks/useAppStore";
import type { Chord } from "@/lib/chords/chord";
import { addRecentChord } from "@/store/chords/slice";

interface OpenChordState {
  shownChord: Chord | null;
  /** Also adds the chord to the recent ones. */
  openChord: (chord: Chord) => void;
  closeChord: () => void;
}

/** Holds the state of a `ChordSheet`. */
export function useOpenChord(): OpenChordState {
  const dispatch = useAppDispatch();
  const [shownChord, setShownChord] = useState<Chord | null>(null);

  function openChord(chord: Chord): void {
    Keyboard.dismiss();
    setShownChord(chord);
    dispatch(addRecentChord(chord));
  }

  return { shownChord, openChord, closeChord: () => setShownChord(null) };
}
