import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ReplayTourButton } from "@/components/tour";
import { Sheet } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { useIsScreenFocused } from "@/hooks/useIsScreenFocused";
import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import type { PedalKeyEvent } from "@/services/pedal/PedalService";
import { type PedalAction, selectKeyActions } from "@/store/pedal/slice";

import { KeySettings } from "./KeySettings";

interface PedalProps {
  /** While the sheet is open, a key only shows in it. */
  isSheetOpen: boolean;
  onAction: (action: PedalAction) => void;
  onReplayTour: () => void;
  onCloseSheet: () => void;
}

/** Turns the pedal's keys into actions, and renders the pedal sheet. */
export function Pedal({
  isSheetOpen,
  onAction,
  onReplayTour,
  onCloseSheet,
}: PedalProps): ReactElement {
  const { t } = useTranslation();
  const { pedal, system } = useServices();
  const isFocused = useIsScreenFocused();
  const isInForeground = useObservable(system.isInForeground);
  const keyActions = useAppSelector(selectKeyActions);
  const [lastKey, setLastKey] = useState<string | null>(null);

  function handleKeyDown({ key, isRepeat }: PedalKeyEvent): void {
    if (isRepeat) return;
    setLastKey(key);
    const action = keyActions[key];
    if (action && !isSheetOpen) onAction(action);
  }

  function replayTour(): void {
    onCloseSheet();
    onReplayTour();
  }

  return (
    <>
      {/* A new mount takes back the keyboard focus that another screen or app had. */}
      {isFocused && isInForeground && <pedal.KeyListener onKeyDown={handleKeyDown} />}
      <Sheet
        isInline
        isOpen={isSheetOpen}
        title={t("stage.pedal.title")}
        headerAction={<ReplayTourButton onPress={replayTour} />}
        onClose={onCloseSheet}
      >
        <KeySettings lastKey={lastKey} />
      </Sheet>
    </>
  );
}
