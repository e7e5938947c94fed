import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import useLatestCallback from "use-latest-callback";

import type { MicrophoneListener } from "@/services/audioInput/microphone";

import { useServices } from "./useServices";

/** Keeps the microphone open for `listener` while the calling screen is in front. */
export function useMicrophoneListener(listener: MicrophoneListener): void {
  const { microphone } = useServices();
  const onBuffer = useLatestCallback(listener.onBuffer);
  const onStreamEnd = useLatestCallback(listener.onStreamEnd);

  useFocusEffect(
    useCallback(
      () => microphone.addListener({ onBuffer, onStreamEnd }),
      [microphone, onBuffer, onStreamEnd],
    ),
  );
}
