import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useObservableSelector } from "@/hooks/useObservable";
import type { Observable } from "@/lib/observable";
import { getScaleRange } from "@/lib/tuner/deflection";
import type { TunerState } from "@/lib/tuner/tunerState";

/** Returns a function that labels the scale at a deflection from −1 to 1. */
export function useScaleLabelFormat(tuner: Observable<TunerState>): (deflection: number) => string {
  const { formatSigned } = useNumberFormat();
  const scaleRange = useObservableSelector(tuner, getScaleRange);

  return (deflection) => {
    const offset = deflection * scaleRange;
    return formatSigned(offset, Number.isInteger(offset) ? 0 : 1);
  };
}
