import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { createInstrumentNames, type InstrumentNames } from "@/data/instruments/names";

/** Names instruments and tunings in the app's language. */
export function useInstrumentNames(): InstrumentNames {
  const { language } = useTranslation().i18n;
  return useMemo(() => createInstrumentNames(language), [language]);
}
