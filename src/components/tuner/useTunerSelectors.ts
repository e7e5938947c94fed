import { useObservableSelector } from "@/hooks/useObservable";
import type { Observable } from "@/lib/observable";
import type { OffsetUnit, Target } from "@/lib/tuner/targets";
import type { TunerState, TuningDirection } from "@/lib/tuner/tunerState";
import type { ColorName } from "@/themes";

export interface TunerProps {
  tuner: Observable<TunerState>;
}

export function useTarget(tuner: Observable<TunerState>): Target | undefined {
  return useObservableSelector(tuner, (state) => state.reading?.target);
}

export function useDirection(tuner: Observable<TunerState>): TuningDirection | undefined {
  return useObservableSelector(tuner, (state) => state.reading?.direction);
}

export function useOffsetUnit(tuner: Observable<TunerState>): OffsetUnit {
  return useObservableSelector(tuner, (state) => state.offsetUnit);
}

export function getDirectionColor(direction: TuningDirection | undefined): ColorName {
  if (direction === undefined) return "secondaryLabel";
  return direction === "inTune" ? "inTune" : "outOfTune";
}
