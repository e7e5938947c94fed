import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { ANNOUNCEMENT_INTERVAL_MS } from "@/components/tuner/TunerFeedback";
import { useObservableSelector } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";

import { countTunedStrings, type StrumProps } from "./strumSelectors";

/** Longer than the time between a strum's two analyses, and than a peg takes to pass its target. */
const SETTLING_MS = 800;

/** Speaks each settled result, and gives a haptic when every string is in tune. */
export function useStrumFeedback({ readings, strings }: StrumProps): void {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const lastAnnouncementMsRef = useRef(-Infinity);
  const stringCount = strings.length;
  const tunedCount = useObservableSelector(readings, (state) =>
    state.stringsHz.length > 0 ? countTunedStrings(state, strings) : null,
  );

  useEffect(() => {
    if (tunedCount === null) return;
    const elapsedMs = performance.now() - lastAnnouncementMsRef.current;
    const delayMs = Math.max(SETTLING_MS, ANNOUNCEMENT_INTERVAL_MS - elapsedMs);
    const timer = setTimeout(() => {
      lastAnnouncementMsRef.current = performance.now();
      screenReader.announceImmediately(t("strum.summary", { tunedCount, stringCount }));
      if (tunedCount === stringCount) void notificationAsync(NotificationFeedbackType.Success);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [t, screenReader, tunedCount, stringCount]);
}
