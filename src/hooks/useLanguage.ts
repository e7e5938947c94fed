import { useTranslation } from "react-i18next";

import type { Language } from "@/locales/languages";

/** Returns the language that the app's texts are in. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === "tr" ? "tr" : "en";
}
