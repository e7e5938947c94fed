import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type ConfirmationProps, ConfirmSheet } from "@/components/ui";

/** Asks before a tuning or transposition that can break strings. */
export function OvertightSheet(props: ConfirmationProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      {...props}
      title={t("instruments.tension.title")}
      message={t("instruments.tension.message")}
      confirmLabel={t("instruments.tension.confirm")}
    />
  );
}
