import { useTranslation } from "react-i18next";

import { useNumberFormat } from "./useNumberFormat";

interface PitchFormat {
  /** `440.0 Hz`. `fractionDigits` defaults to 1. */
  formatFrequency: (frequencyHz: number, fractionDigits?: number) => string;
  /** `−14 cents` or `+1 cent`. */
  formatCents: (cents: number) => string;
  /** `+1.0 cents`. */
  formatPreciseCents: (cents: number) => string;
}

export function usePitchFormat(): PitchFormat {
  const { t } = useTranslation();
  const { formatNumber, formatSigned } = useNumberFormat();

  return {
    formatFrequency: (frequencyHz, fractionDigits = 1) =>
      t("tuner.frequency", { value: formatNumber(frequencyHz, fractionDigits) }),
    formatCents: (cents) =>
      t("tuner.cents", { count: Math.round(Math.abs(cents)), value: formatSigned(cents) }),
    formatPreciseCents: (cents) => t("tuner.cents_other", { value: formatSigned(cents, 1) }),
  };
}
