import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useNoteNames } from "@/hooks/useNoteNames";
import type { StringTension } from "@/lib/strings/tension";

import { Notice } from "../ui";

/** Names the strings that are close to breaking, if there are any. */
export function BreakWarning({ tensions }: { tensions: StringTension[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const strings = tensions.filter(({ status }) => status === "mayBreak");
  if (strings.length === 0) return null;

  const notes = strings.map(({ note }) => formatNote(note)).join(", ");
  return (
    <Notice
      icon={TriangleAlertIcon}
      iconColor="outOfTune"
      title={t("tension.mayBreak.title", { count: strings.length, notes })}
      message={t(
        strings.every(({ isWound }) => isWound)
          ? "tension.mayBreak.wound"
          : "tension.mayBreak.plain",
      )}
    />
  );
}
