import { selectionAsync } from "expo-haptics";
import { useMemo, useRef, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";

import { useAppDispatch } from "@/hooks/useAppStore";
import type { Point } from "@/lib/geometry";
import { calculateTurnedBpm } from "@/lib/metronome/dial";
import { setBpm } from "@/store/metronome/slice";

/** Below the 8 to 10 points after which a scroll view takes the touch. */
const ACTIVATION_DISTANCE = 2;

interface DialGesture {
  gesture: PanGesture;
  isTurning: boolean;
}

export function useDialGesture(bpm: number, diameter: number): DialGesture {
  const dispatch = useAppDispatch();
  const [isTurning, setIsTurning] = useState(false);
  const turnRef = useRef({ unroundedBpm: bpm, point: { x: 0, y: 0 } });

  function getCenterOffset({ x, y }: Point): Point {
    return { x: x - diameter / 2, y: y - diameter / 2 };
  }

  const beginTurn = useLatestCallback((touch: Point) => {
    turnRef.current = { unroundedBpm: bpm, point: getCenterOffset(touch) };
    setIsTurning(true);
  });

  const updateTurn = useLatestCallback((touch: Point) => {
    const previous = turnRef.current;
    const point = getCenterOffset(touch);
    const unroundedBpm = calculateTurnedBpm(previous.unroundedBpm, previous.point, point);
    turnRef.current = { unroundedBpm, point };

    if (Math.round(unroundedBpm) === Math.round(previous.unroundedBpm)) return;
    void selectionAsync();
    dispatch(setBpm(unroundedBpm));
  });

  // The dial renders on every step, and a new gesture would be sent to the native side each time.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("tempo-dial")
        .runOnJS(true)
        .minDistance(ACTIVATION_DISTANCE)
        .maxPointers(1)
        .onBegin(beginTurn)
        .onUpdate(updateTurn)
        .onFinalize(() => setIsTurning(false)),
    [beginTurn, updateTurn],
  );

  return { gesture, isTurning };
}
