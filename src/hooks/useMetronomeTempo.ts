import { calculateBarBpm } from "@/lib/metronome/timeline";
import { selectPattern } from "@/store/metronome/selectors";

import { useAppSelector } from "./useAppStore";
import { useObservableSelector } from "./useObservable";
import { useServices } from "./useServices";

/** Returns the sounding bar of the current trainer, or null unless that trainer is playing. */
export function useTrainerBarIndex(): number | null {
  const { metronome } = useServices();
  const trainer = useAppSelector((state) => selectPattern(state).trainer);

  return useObservableSelector(metronome.beat, (beat) =>
    trainer !== null && beat?.pattern.trainer === trainer ? beat.barIndex : null,
  );
}

/** Returns the set tempo, or the one that the trainer has reached. */
export function useMetronomeBpm(): number {
  const barIndex = useTrainerBarIndex() ?? 0;
  return useAppSelector((state) => calculateBarBpm(selectPattern(state), barIndex));
}
