import { selectionAsync } from "expo-haptics";
import { useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

import { useAppDispatch } from "@/hooks/useAppStore";
import { useProGate } from "@/hooks/useProGate";
import type { Accent } from "@/lib/metronome/pattern";
import { setAccent } from "@/store/metronome/slice";

import { type BeatLayout, findDragTarget } from "./layout";

const NEXT_ACCENT: Record<Accent, Accent> = { normal: "strong", strong: "mute", mute: "normal" };

/** Above a tap's jitter, and below the 8 to 10 points after which a scroll view takes the touch. */
const ACTIVATION_DISTANCE = 6;

interface AccentEditor {
  /** Sets each beat that the finger crosses to the accent at the finger's height. */
  dragGesture: PanGesture;
  cycleAccent: (beatIndex: number) => void;
}

export function useAccentEditor(accents: Accent[], layout: BeatLayout): AccentEditor {
  const dispatch = useAppDispatch();
  const { isPro, runWithPro } = useProGate();
  const [wasDragged, setWasDragged] = useState(false);

  const dragGesture = Gesture.Pan()
    .withTestId("accent-editor")
    .runOnJS(true)
    .enabled(isPro)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(() => setWasDragged(false))
    .onStart(() => setWasDragged(true))
    .onUpdate((event) => {
      const target = findDragTarget(layout, event, event.y - event.translationY);
      if (accents[target.beatIndex] === target.accent) return;
      void selectionAsync();
      dispatch(setAccent(target));
    });

  function cycleAccent(beatIndex: number): void {
    // A mouse drag that ends on its first beat is followed by a click.
    setWasDragged(false);
    if (wasDragged) return;

    const accent = NEXT_ACCENT[accents[beatIndex]];
    runWithPro("fullMetronome", () => dispatch(setAccent({ beatIndex, accent })));
  }

  return { dragGesture, cycleAccent };
}
