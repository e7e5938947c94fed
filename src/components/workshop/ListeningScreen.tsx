import type { ComponentProps, ReactElement } from "react";

import { useObservableSelector } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";

import { KeepAwake } from "../KeepAwake";
import { MicrophoneGate } from "../MicrophoneGate";
import { StackScreen } from "../StackScreen";
import type { PluckStatusProps } from "./usePluckListener";

/** Long enough to slacken a string and turn a screw between two plucks. */
const KEEP_AWAKE_AFTER_NOTE_MS = 180_000;

/** The frame of a tool that measures plucks. Without the microphone it shows only what to do. */
export function ListeningScreen({
  status,
  footer,
  hasOwnScrollView,
  children,
  ...screenProps
}: PluckStatusProps & ComponentProps<typeof StackScreen>): ReactElement {
  const canListen = useObservableSelector(
    useServices().microphone.status,
    (microphoneStatus) => microphoneStatus === "idle" || microphoneStatus === "listening",
  );
  const hasRecentNote = useObservableSelector(
    status,
    ({ silentMs }) => silentMs < KEEP_AWAKE_AFTER_NOTE_MS,
  );

  return (
    <StackScreen
      {...screenProps}
      footer={canListen && footer}
      hasOwnScrollView={canListen && hasOwnScrollView}
    >
      <MicrophoneGate>{children}</MicrophoneGate>
      {hasRecentNote && <KeepAwake />}
    </StackScreen>
  );
}
