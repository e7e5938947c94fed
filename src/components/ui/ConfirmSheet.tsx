import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { SheetBody } from "./SheetBody";
import { SheetFrame } from "./SheetFrame";
import { Text } from "./Text";

export interface ConfirmationProps {
  isOpen: boolean;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

interface ConfirmSheetProps extends ConfirmationProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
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
