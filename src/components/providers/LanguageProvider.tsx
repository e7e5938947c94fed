import { useLocales } from "expo-localization";
import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { useSetting } from "@/hooks/useAppStore";
import { createTranslator } from "@/locales";
import { resolveLanguage } from "@/locales/languages";

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const language = resolveLanguage(useSetting("language"), useLocales());
  const [translator] = useState(() => createTranslator(language));

  useEffect(() => {
    if (translator.language !== language) void translator.changeLanguage(language);
  }, [translator, language]);

  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
