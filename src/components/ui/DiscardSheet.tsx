import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type ConfirmationProps, ConfirmSheet } from "./ConfirmSheet";

/** Asks before a form's unsaved changes are discarded. */
export function DiscardSheet(props: ConfirmationProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      {...props}
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
    />
  );
}
