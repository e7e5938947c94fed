import { type TunerSession, useStringTuner } from "@/components/tuner/useStringTuner";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectMakamScale, selectPitchSystem, selectToleranceCents } from "@/store/scale/selectors";
import { selectActiveTuning, selectSoundingNotes } from "@/store/tuning/selectors";

/** Listens for the active tuning's strings, in the chosen scale and precision. */
export function useTunerSession(): TunerSession {
  return useStringTuner({
    tuning: useAppSelector(selectActiveTuning),
    notes: useAppSelector(selectSoundingNotes),
    pitchSystem: useAppSelector(selectPitchSystem),
    makamScale: useAppSelector(selectMakamScale),
    toleranceCents: useAppSelector(selectToleranceCents),
  });
}
