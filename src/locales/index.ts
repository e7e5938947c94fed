// Hermes has no Intl.PluralRules, which i18next needs for counts.
import "intl-pluralrules";
import type { Locale } from "expo-localization";
import { createInstance, type i18n } from "i18next";

import * as en from "./en";
import * as tr from "./tr";

export const LANGUAGES = ["en", "tr"] as const;

export type Language = (typeof LANGUAGES)[number];

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Resolves "system" to the first of `systemLocales` that the app has, or to English. */
export function resolveLanguage(setting: "system" | Language, systemLocales: Locale[]): Language {
  if (setting !== "system") return setting;
  const supportedLanguages = systemLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? "en";
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, tr: { translation: tr } },
    initAsync: false,
    showSupportNotice: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return translator;
}
