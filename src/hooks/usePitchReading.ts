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
  const { targets, toleranceCents } = options;
  const [tuner] = useState(() => createObservable(INITIAL_TUNER_STATE));
  const streamRef = useRef<{ sampleRate: number; detector: PitchDetector } | null>(null);

  // A string that was in tune is no longer so when its target or its tolerance changes.
  useEffect(
    () =>
      tuner.setValue({ ...INITIAL_TUNER_STATE, toleranceCents, offsetUnit: targets.offsetUnit }),
    [tuner, targets, toleranceCents],
  );

  useMicrophoneListener({
    onBuffer({ samples, sampleRate }) {
      if (streamRef.current?.sampleRate !== sampleRate)
        streamRef.current = { sampleRate, detector: createPitchDetector(sampleRate) };
      const pitch = streamRef.current.detector.processBuffer(samples);
      const frame = {
        frequencyHz: pitch?.frequencyHz ?? null,
        noteAgeMs: pitch?.noteAgeMs ?? 0,
        mayBeChordRoot: pitch?.mayBeChordRoot ?? false,
        durationMs: (1000 * samples.length) / sampleRate,
      };
      tuner.setValue(advanceTunerState(tuner.getValue(), frame, options));
    },
    onStreamEnd() {
      streamRef.current = null;
      tuner.setValue(clearReading(tuner.getValue()));
    },
  });

  return tuner;
}
