import { useEffect, useMemo, useRef, useState } from "react";

import type { TunerSession } from "@/components/tuner/useStringTuner";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useMicrophoneListener } from "@/hooks/useMicrophoneListener";
import { createObservable, type Observable } from "@/lib/observable";
import { createStrumDetector, type StrumDetector } from "@/lib/pitch";
import { findStrumRestriction, type StrumRestriction } from "@/lib/pitch/strum/strumRestriction";
import { createTuningCandidates, type TuningCandidates } from "@/lib/pitch/strum/tuningCandidates";
import {
  advanceRecognitionState,
  getRecognizedTuningId,
  INITIAL_RECOGNITION_STATE,
  type RecognitionState,
} from "@/lib/tuner/recognitionState";
import {
  advanceStrumReadings,
  INITIAL_STRUM_READINGS,
  type StrumReadings,
} from "@/lib/tuner/strumReadings";
import type { PcmBuffer } from "@/services/audioInput/AudioInputService";
import {
  selectCanSuggestTuning,
  selectIsStrumChosen,
  selectRecognizableTunings,
} from "@/store/strum/selectors";
import { suggestTuning } from "@/store/strum/suggestionSlice";
import { selectCapo } from "@/store/tuning/selectors";

export interface StrumSession {
  isOn: boolean;
  restriction: StrumRestriction | null;
  readings: Observable<StrumReadings>;
}

interface StrumStream {
  sampleRate: number;
  tunings: TuningCandidates;
  detector: StrumDetector;
  recognition: RecognitionState;
}

function useTuningCandidates({ tuning, strings }: TunerSession): TuningCandidates {
  const tunings = useAppSelector(selectRecognizableTunings);
  return useMemo(() => {
    const targetsHz = strings.map((target) => target.frequencyHz);
    return createTuningCandidates({ id: tuning.id, targetsHz }, tunings);
  }, [tuning.id, strings, tunings]);
}

/** Listens for strums and single plucks, for the strum view and for tuning recognition. */
export function useStrumSession(session: TunerSession): StrumSession {
  const dispatch = useAppDispatch();
  const tunings = useTuningCandidates(session);
  const { targetsHz } = tunings.current;
  const restriction = findStrumRestriction(targetsHz);
  const isOn = useAppSelector(selectIsStrumChosen) && restriction === null;
  const canSuggest = useAppSelector(selectCanSuggestTuning) && tunings.alternatives.length > 0;
  const capo = useAppSelector(selectCapo);
  const [readings] = useState(() => createObservable(INITIAL_STRUM_READINGS));
  const streamRef = useRef<StrumStream | null>(null);

  // Readings are frequencies, so they remain valid when only the targets change.
  useEffect(
    () => readings.setValue(INITIAL_STRUM_READINGS),
    [readings, isOn, session.tuning.instrumentId, targetsHz.length, capo],
  );

  function getStream(sampleRate: number): StrumStream {
    if (streamRef.current?.sampleRate !== sampleRate || streamRef.current.tunings !== tunings) {
      const detector = createStrumDetector(sampleRate, tunings);
      streamRef.current = { sampleRate, tunings, detector, recognition: INITIAL_RECOGNITION_STATE };
    }
    return streamRef.current;
  }

  function processBuffer({ samples, sampleRate }: PcmBuffer): void {
    const stream = getStream(sampleRate);
    const noteHz = session.tuner.getValue().reading?.frequencyHz ?? null;
    const frame = stream.detector.processBuffer(samples, noteHz);
    if (isOn) readings.setValue(advanceStrumReadings(readings.getValue(), frame, targetsHz));

    stream.recognition = advanceRecognitionState(stream.recognition, frame, tunings);
    const tuningId = getRecognizedTuningId(stream.recognition);
    if (canSuggest && tuningId !== null) dispatch(suggestTuning(tuningId));
  }

  useMicrophoneListener({
    onBuffer(buffer) {
      if (isOn || canSuggest) processBuffer(buffer);
      else streamRef.current = null;
    },
    onStreamEnd() {
      streamRef.current = null;
      readings.setValue({ ...readings.getValue(), pluckedStringIndex: null });
    },
  });

  return { isOn, restriction, readings };
}
