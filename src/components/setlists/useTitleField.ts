import { useState } from "react";
import { useTranslation } from "react-i18next";

import { normalizeName } from "@/lib/text/normalize";
import { MAX_TITLE_LENGTH, TITLE_SCHEMA } from "@/store/setlists/schema";

interface TitleField {
  fieldProps: { value: string; onChangeText: (text: string) => void; error?: string };
  isChanged: boolean;
  /** Returns the normalized title. If it is invalid, shows the error and returns undefined. */
  submitTitle: () => string | undefined;
}

/** The state of a field for a song's title or a setlist's name. */
export function useTitleField(initialText: string, emptyError: string): TitleField {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const title = normalizeName(text);
  const result = TITLE_SCHEMA.safeParse(title);

  function getError(): string | undefined {
    if (result.success) return undefined;
    if (title !== "") return t("setlists.errors.tooLong", { maximum: MAX_TITLE_LENGTH });
    return isSubmitted ? emptyError : undefined;
  }

  return {
    fieldProps: { value: text, onChangeText: setText, error: getError() },
    isChanged: text !== initialText,
    submitTitle() {
      setIsSubmitted(true);
      return result.data;
    },
  };
}
