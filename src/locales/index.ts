// Hermes has no Intl.PluralRules, which i18next needs for counts.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";

import * as en from "./en";
import type { Language } from "./languages";
import * as tr from "./tr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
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
