import type { ComponentType } from "react";

export interface PedalKeyEvent {
  /** A `KeyboardEvent.code` name such as `PageDown`, or the platform's number for any other key. */
  key: string;
  /** True for the auto-repeats of a held key. */
  isRepeat: boolean;
}

export interface KeyListenerProps {
  onKeyDown: (event: PedalKeyEvent) => void;
}

/** A page-turner pedal pairs as a Bluetooth keyboard. */
export interface PedalService {
  /** Draws nothing, and holds the keyboard focus while it is mounted. Mount one at a time. */
  KeyListener: ComponentType<KeyListenerProps>;
}
