import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { useUnits } from "@/hooks/useUnits";
import { formatGaugeRange } from "@/lib/strings/gauge";
import type { Guitar } from "@/store/profiles/selectors";

/** Returns a formatter of `648 mm · 10–46 · Standard`. */
export function useGuitarSummary(): (guitar: Guitar) => string {
  const { formatLength } = useUnits();
  const { getTuningName } = useInstrumentNames();

  return ({ scaleLengthMm, gauges, tuning }) =>
    [formatLength(scaleLengthMm, "scale"), formatGaugeRange(gauges), getTuningName(tuning)].join(
      " · ",
    );
}
