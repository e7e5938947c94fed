import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useObservableSelector } from "@/hooks/useObservable";

import { countTunedStrings, type StrumProps } from "./strumSelectors";

/** Longer than the time between a strum's two analyses, and than a peg takes to pass its target. */
const SETTLING_MS = 800;

/** Speaks each settled result, and gives a haptic when every string is in tune. */
export function useStrumFeedback({ readings, strings }: StrumProps): void {
  const { t } = useTranslation();
  const stringCount = strings.length;
  const tunedCount = useObservableSelector(readings, (state) =>
    state.stringsHz.length > 0 ? countTunedStrings(state, strings) : null,
  );

  useEffect(() => {
    if (tunedCount === null) return;
    const timer = setTimeout(() => {
      AccessibilityInfo.announceForAccessibility(t("strum.summary", { tunedCount, stringCount }));
      if (tunedCount === stringCount) void notificationAsync(NotificationFeedbackType.Success);
    }, SETTLING_MS);
    return () => clearTimeout(timer);
  }, [t, tunedCount, stringCount]);
}
