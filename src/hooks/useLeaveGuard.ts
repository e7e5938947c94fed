import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

interface LeaveGuard {
  /** For the screen's `ConfirmSheet`. */
  sheetProps: { isOpen: boolean; onConfirm: () => void; onClose: () => void };
  /** Takes effect before the next render, so one handler can save and leave. */
  disableGuard: () => void;
}

/** While `hasUnsavedChanges`, defers each navigation action that removes the screen until it is confirmed. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return {
    sheetProps: {
      isOpen: blockedAction !== null,
      onConfirm: () => blockedAction && navigation.dispatch(blockedAction),
      onClose: () => setBlockedAction(null),
    },
    disableGuard() {
      isDisabledRef.current = true;
    },
  };
}
