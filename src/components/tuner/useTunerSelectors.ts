import { useTranslation } from "react-i18next";

import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useObservableSelector } from "@/hooks/useObservable";
import { CENTS_PER_SEMITONE } from "@/lib/music/cents";
import { CENTS_PER_COMMA } from "@/lib/music/makam";
import type { Observable } from "@/lib/observable";
import { getScaleRange, isPrecise } from "@/lib/tuner/deflection";
import type { OffsetUnit, Target } from "@/lib/tuner/targets";
import type { TunerReading, TunerState, TuningDirection } from "@/lib/tuner/tunerState";
import type { ColorName } from "@/themes";

/** From here on, semitones tell the player more than cents do. */
const MIN_SEMITONE_DISPLAY_CENTS = 150;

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

/** Returns a function that labels the scale at a deflection from −1 to 1. */
export function useScaleLabelFormat(tuner: Observable<TunerState>): (deflection: number) => string {
  const { formatSigned } = useNumberFormat();
  const scaleRange = useObservableSelector(tuner, getScaleRange);

  return (deflection) => {
    const offset = deflection * scaleRange;
    return formatSigned(offset, Number.isInteger(offset) ? 0 : 1);
  };
}

export function getDirectionColor(direction: TuningDirection | undefined): ColorName {
  if (direction === undefined) return "secondaryLabel";
  return direction === "inTune" ? "inTune" : "outOfTune";
}

/** Returns a function that words a reading: "Tune up · −14 cents". */
export function useGuidanceFormat(
  tuner: Observable<TunerState>,
): (reading: TunerReading) => string {
  const { t } = useTranslation();
  const { formatSigned } = useNumberFormat();
  const hasTenths = useObservableSelector(tuner, isPrecise);
  const offsetUnit = useOffsetUnit(tuner);

  function formatOffset({ cents }: TunerReading): string {
    const distanceCents = Math.round(Math.abs(cents));
    if (distanceCents >= MIN_SEMITONE_DISPLAY_CENTS)
      return t("tuner.semitones", { count: Math.round(distanceCents / CENTS_PER_SEMITONE) });
    if (offsetUnit === "comma")
      return t("tuner.commas", { value: formatSigned(cents / CENTS_PER_COMMA, hasTenths ? 2 : 1) });
    return hasTenths
      ? t("tuner.cents_other", { value: formatSigned(cents, 1) })
      : t("tuner.cents", { count: distanceCents, value: formatSigned(cents) });
  }

  return (reading) => `${t(`tuner.direction.${reading.direction}`)} · ${formatOffset(reading)}`;
}
