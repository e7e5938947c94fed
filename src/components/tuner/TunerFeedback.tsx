import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useObservableListener, useObservableSelector } from "@/hooks/useObservable";
import { useTargetNames } from "@/hooks/useTargetNames";
import { isStringTooTight } from "@/lib/tuner/tunerState";

import { KeepAwake } from "../KeepAwake";
import { type TunerProps, useGuidanceFormat } from "./useTunerSelectors";

/** A screen reader needs about this long to speak one reading. */
const ANNOUNCEMENT_INTERVAL_MS = 1500;

/** The pause between two plucks must not let the screen lock. */
const KEEP_AWAKE_AFTER_NOTE_MS = 30_000;

/** What a reading does besides showing: the haptic, speech, and keeping the screen on. */
export function TunerFeedback({ tuner }: TunerProps): ReactNode {
  const isConfirmed = useObservableSelector(tuner, (state) => state.isConfirmed);

  useReadingAnnouncements({ tuner });
  useEffect(() => {
    if (isConfirmed) void notificationAsync(NotificationFeedbackType.Success);
  }, [isConfirmed]);

  return <TunerKeepAwake tuner={tuner} />;
}

export function TunerKeepAwake({ tuner }: TunerProps): ReactNode {
  const hasRecentNote = useObservableSelector(
    tuner,
    (state) => state.silentMs < KEEP_AWAKE_AFTER_NOTE_MS,
  );
  return hasRecentNote && <KeepAwake />;
}

function useReadingAnnouncements({ tuner }: TunerProps): void {
  const { t } = useTranslation();
  const { formatTarget } = useTargetNames();
  const formatGuidance = useGuidanceFormat(tuner);
  const lastAnnouncementMsRef = useRef(-Infinity);

  useObservableListener(tuner, ({ reading }) => {
    const nowMs = performance.now();
    if (reading === null || nowMs - lastAnnouncementMsRef.current < ANNOUNCEMENT_INTERVAL_MS)
      return;
    lastAnnouncementMsRef.current = nowMs;
    const guidance = isStringTooTight(reading) ? t("tuner.tooTight") : formatGuidance(reading);
    AccessibilityInfo.announceForAccessibility(`${formatTarget(reading.target)}, ${guidance}`);
  });
}
