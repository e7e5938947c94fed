import { useTranslation } from "react-i18next";

import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useObservableSelector } from "@/hooks/useObservable";
import { usePitchFormat } from "@/hooks/usePitchFormat";
import { CENTS_PER_SEMITONE } from "@/lib/music/cents";
import { CENTS_PER_COMMA } from "@/lib/music/makam";
import type { Observable } from "@/lib/observable";
import { isPrecise } from "@/lib/tuner/deflection";
import type { TunerReading, TunerState } from "@/lib/tuner/tunerState";

import { useOffsetUnit } from "./useTunerSelectors";

/** From here on, semitones tell the player more than cents do. */
const MIN_SEMITONE_DISPLAY_CENTS = 150;

/** Returns a function that formats a reading: "Tune up · −14 cents". */
export function useGuidanceFormat(
  tuner: Observable<TunerState>,
): (reading: TunerReading) => string {
  const { t } = useTranslation();
  const { formatSigned } = useNumberFormat();
  const { formatCents, formatPreciseCents } = usePitchFormat();
  const hasTenths = useObservableSelector(tuner, isPrecise);
  const offsetUnit = useOffsetUnit(tuner);

  function formatOffset({ cents }: TunerReading): string {
    const distanceCents = Math.round(Math.abs(cents));
    if (distanceCents >= MIN_SEMITONE_DISPLAY_CENTS)
      return t("tuner.semitones", { count: Math.round(distanceCents / CENTS_PER_SEMITONE) });
    if (offsetUnit === "comma")
      return t("tuner.commas", { value: formatSigned(cents / CENTS_PER_COMMA, hasTenths ? 2 : 1) });
    return hasTenths ? formatPreciseCents(cents) : formatCents(cents);
  }

  return (reading) => `${t(`tuner.direction.${reading.direction}`)} · ${formatOffset(reading)}`;
}
