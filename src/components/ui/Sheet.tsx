import { createContext, type ReactElement, use, useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { DiscardSheet } from "./DiscardSheet";
import { SheetFrame, type SheetProps } from "./SheetFrame";

const UnsavedChangesContext = createContext<(hasUnsavedChanges: boolean) => void>(() => {
  throw new Error("useDiscardGuard was called outside Sheet");
});

/** Makes the enclosing sheet ask before the player dismisses it with `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = use(UnsavedChangesContext);

  useEffect(() => {
    setHasUnsavedChanges(hasUnsavedChanges);
    return () => setHasUnsavedChanges(false);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
}

export function Sheet({ onClose, children, ...frameProps }: SheetProps): ReactElement {
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedChanges) setIsConfirming(true);
    else onClose();
  }

  return (
    <>
      <SheetFrame {...frameProps} hasUnsavedChanges={hasUnsavedChanges} onClose={requestClose}>
        <UnsavedChangesContext value={setHasUnsavedChanges}>{children}</UnsavedChangesContext>
      </SheetFrame>
      <DiscardSheet
        isOpen={isConfirming}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
