import { useKeyEventListener } from "expo-key-event";
import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";

import type { KeyListenerProps, PedalService } from "./PedalService";

/** `KeyEvent.KEYCODE_BACK`. Android delivers its back button as a key. */
const ANDROID_BACK_KEY = "4";

/**
 * On iOS, `repeat` only means that no key-up has arrived, so it is also set on the first press
 * after a cancelled one. A held key repeats sooner than this.
 */
const MAX_REPEAT_INTERVAL_MS = 3000;

function KeyListener({ onKeyDown }: KeyListenerProps): null {
  const [focusRequestCount, setFocusRequestCount] = useState(0);
  const lastKeyDownAtMsRef = useRef(-Infinity);
  const { startListening, stopListening } = useKeyEventListener(
    ({ key, repeat = false }) => {
      if (Platform.OS === "android") {
        if (key === ANDROID_BACK_KEY) return;
        // The library passes each key on, so an arrow can move the focus to a button permanently.
        setFocusRequestCount((count) => count + 1);
      }
      const nowMs = performance.now();
      const isRepeat = repeat && nowMs - lastKeyDownAtMsRef.current < MAX_REPEAT_INTERVAL_MS;
      lastKeyDownAtMsRef.current = nowMs;
      onKeyDown({ key, isRepeat });
    },
    // `repeat` is reported only with `captureModifiers`.
    { listenOnMount: false, captureModifiers: true, preventReload: true },
  );

  // The library's view takes the focus only when listening starts.
  useEffect(() => {
    startListening();
    return () => stopListening();
  }, [startListening, stopListening, focusRequestCount]);

  return null;
}

export function createDevicePedalService(): PedalService {
  return { KeyListener };
}
