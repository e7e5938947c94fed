import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { formatDecimal, formatSignedDecimal } from "@/lib/text/decimal";

interface NumberFormat {
  formatNumber: (value: number, fractionDigits?: number) => string;
  formatSigned: (value: number, fractionDigits?: number) => string;
}

/** Formats numbers with the decimal separator of the app's language. */
export function useNumberFormat(): NumberFormat {
  const { t } = useTranslation();

  return useMemo(() => {
    const separator = t("common.decimalSeparator");
    return {
      formatNumber: (value, fractionDigits = 0) => formatDecimal(value, fractionDigits, separator),
      formatSigned: (value, fractionDigits = 0) =>
        formatSignedDecimal(value, fractionDigits, separator),
    };
  }, [t]);
}
