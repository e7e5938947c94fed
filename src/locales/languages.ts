import type { Locale } from "expo-localization";

export const LANGUAGES = ["en", "tr"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Resolves "system" to the first of `systemLocales` that the app has, or to English. */
export function resolveLanguage(setting: "system" | Language, systemLocales: Locale[]): Language {
  if (setting !== "system") return setting;
  const supportedLanguages = systemLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? "en";
}
