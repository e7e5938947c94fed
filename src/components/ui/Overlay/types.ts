import type { ReactNode } from "react";

export interface OverlayProps {
  children: ReactNode;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
}
