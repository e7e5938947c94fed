import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { SheetBody } from "./SheetBody";
import { SheetFrame } from "./SheetFrame";
import { Text } from "./Text";

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

/** Asks before an action that destroys something. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleConfirm(): void {
    sheetProps.onClose();
    onConfirm();
  }

  const buttons = (
    <>
      <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
      <Button label={cancelLabel ?? t("common.cancel")} onPress={sheetProps.onClose} />
    </>
  );

  return (
    <SheetFrame {...sheetProps}>
      <SheetBody footer={buttons}>
        <Text color="secondaryLabel" isCentered>
          {message}
        </Text>
      </SheetBody>
    </SheetFrame>
  );
}
