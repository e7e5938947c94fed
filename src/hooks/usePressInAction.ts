import { selectionAsync } from "expo-haptics";
import { useRef } from "react";

interface PressHandlers {
  onPressIn: () => void;
  onPress: () => void;
}

/** Returns handlers that run `action`, with a haptic, on press-in instead of on release. */
export function usePressInAction(action: () => void): PressHandlers {
  const hasRunRef = useRef(false);

  function runAction(): void {
    void selectionAsync();
    action();
  }

  return {
    onPressIn() {
      hasRunRef.current = true;
      runAction();
    },
    // A screen reader's press has no press-in before it.
    onPress() {
      if (!hasRunRef.current) runAction();
      hasRunRef.current = false;
    },
  };
}
