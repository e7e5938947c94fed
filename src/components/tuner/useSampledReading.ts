import { useRef, useState } from "react";

import { useObservableListener } from "@/hooks/useObservable";
import type { Observable } from "@/lib/observable";
import type { TunerReading, TunerState } from "@/lib/tuner/tunerState";

/** Digits that change faster cannot be read, and each change costs a render. */
const DIGIT_INTERVAL_MS = 120;

/** Follows a change of target or direction at once, and the numbers at a readable rate. */
export function useSampledReading(tuner: Observable<TunerState>): TunerReading | null {
  const [sample, setSample] = useState(tuner.getValue().reading);
  const lastUpdateRef = useRef({ reading: sample, timeMs: -Infinity });

  useObservableListener(tuner, ({ reading }) => {
    const timeMs = performance.now();
    const last = lastUpdateRef.current;
    const isSameVerdict =
      reading?.target === last.reading?.target && reading?.direction === last.reading?.direction;
    if (isSameVerdict && timeMs - last.timeMs < DIGIT_INTERVAL_MS) return;
    lastUpdateRef.current = { reading, timeMs };
    setSample(reading);
  });

  return sample;
}
