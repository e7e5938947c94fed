import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useObservableListener, useObservableSelector } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import { useTargetNames } from "@/hooks/useTargetNames";
import { createSteadyReadingFilter } from "@/lib/tuner/steadyReading";
import { isStringTooTight } from "@/lib/tuner/tunerState";

import { KeepAwake } from "../KeepAwake";
import { useIsTourActive } from "../tour";
import { useIsAnySheetOpen } from "../ui";
import { useGuidanceFormat } from "./useGuidanceFormat";
import type { TunerProps } from "./useTunerSelectors";

/** A screen reader needs about this long to speak one reading. */
export const ANNOUNCEMENT_INTERVAL_MS = 1500;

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
  const { screenReader } = useServices();
  const isAnySheetOpen = useIsAnySheetOpen();
  const isTourActive = useIsTourActive();
  const [getSteadyReading] = useState(createSteadyReadingFilter);
  const lastAnnouncementMsRef = useRef(-Infinity);

  useObservableListener(tuner, (state) => {
    const nowMs = performance.now();
    const reading = getSteadyReading(state, nowMs);
    if (reading === null || isAnySheetOpen || isTourActive) return;
    if (nowMs - lastAnnouncementMsRef.current < ANNOUNCEMENT_INTERVAL_MS) return;

    lastAnnouncementMsRef.current = nowMs;
    const guidance = isStringTooTight(reading) ? t("tuner.tooTight") : formatGuidance(reading);
    screenReader.announceImmediately(`${formatTarget(reading.target)}, ${guidance}`);
  });
}
