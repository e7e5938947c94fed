import { useEffect, useRef, useState } from "react";

import { createObservable, type Observable } from "@/lib/observable";
import { createPitchDetector, type PitchDetector } from "@/lib/pitch";
import {
  advanceTunerState,
  clearReading,
  INITIAL_TUNER_STATE,
  type TunerOptions,
  type TunerState,
} from "@/lib/tuner/tunerState";

import { useMicrophoneListener } from "./useMicrophoneListener";

/**
 * Listens while the calling screen is in front. The caller does not re-render on a reading:
 * each display selects what it shows from the returned observable.
 */
export function usePitchReading(options: TunerOptions): Observable<TunerState> {
  const [tuner] = useState(() => createObservable(INITIAL_TUNER_STATE));
  const detectorRef = useRef<PitchDetector | null>(null);

  // A string that was in tune is no longer so when its target moves.
  useEffect(() => tuner.setValue(INITIAL_TUNER_STATE), [tuner, options.targets]);

  useMicrophoneListener({
    onBuffer({ samples, sampleRate }) {
      detectorRef.current ??= createPitchDetector(sampleRate);
      const frequencyHz = detectorRef.current.processBuffer(samples)?.frequencyHz ?? null;
      const durationMs = (1000 * samples.length) / sampleRate;
      tuner.setValue(advanceTunerState(tuner.getValue(), { frequencyHz, durationMs }, options));
    },
    onStreamEnd() {
      detectorRef.current = null;
      tuner.setValue(clearReading(tuner.getValue()));
    },
  });

  return tuner;
}
