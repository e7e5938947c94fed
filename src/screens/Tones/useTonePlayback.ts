import type { Action } from "@reduxjs/toolkit";
import VolumeOffIcon from "lucide-react-native/icons/volume-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useToneSummary } from "@/components/tones/useToneSummary";
import { useShowToast } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { playTool } from "@/store/tones/operations";
import { selectToolSound, type ToolSound } from "@/store/tones/selectors";
import type { ToneTool } from "@/types/toneTools";

export interface TonePlayback {
  sound: ToolSound;
  isPlaying: boolean;
  isSampleMissing: boolean;
  playSound: () => void;
  stopSound: () => void;
  /** Dispatches a change of voice or notes, and restarts the sound if it is playing. */
  changeSound: (action: Action) => void;
}

export function useTonePlayback(tool: ToneTool): TonePlayback {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { toneSampler } = useServices();
  const { isPlaying } = useToneSummary(tool);
  const sound = useAppSelector((state) => selectToolSound(state, tool));
  const [isSampleMissing, setIsSampleMissing] = useState(false);

  async function playSound(): Promise<void> {
    setIsSampleMissing(false);
    const result = await dispatch(playTool(tool));
    if (result === "sampleMissing") setIsSampleMissing(true);
    if (result === "outputUnavailable")
      showToast({ icon: VolumeOffIcon, message: t("tones.playFailed") });
  }

  function changeSound(action: Action): void {
    setIsSampleMissing(false);
    dispatch(action);
    if (isPlaying) void playSound();
  }

  return { sound, isPlaying, isSampleMissing, playSound, stopSound: toneSampler.stop, changeSound };
}
