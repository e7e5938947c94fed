import type { HostInstance } from "react-native";

import type { Observable } from "@/lib/observable";

/** VoiceOver or TalkBack. */
export interface ScreenReaderService {
  isEnabled: Observable<boolean>;
  /** Speaks `text` after the current speech, such as the label of the button just pressed. */
  queueAnnouncement: (text: string) => void;
  /** Interrupts the current speech, for `text` that is soon out of date. */
  announceImmediately: (text: string) => void;
  /** Moves the screen reader's cursor to an `accessible` view, which it then reads. */
  moveFocus: (view: HostInstance) => void;
}
