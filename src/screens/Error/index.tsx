import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { StorageNotice } from "@/components/StorageNotice";
import { Button, Screen, StateView } from "@/components/ui";

import { BrokenStringDrawing } from "./BrokenStringDrawing";

/** Replaces the navigator after a render error. The store lives outside React, and keeps saving. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen
      header={<StorageNotice />}
      footer={<Button label={t("error.action")} onPress={resetErrorBoundary} />}
    >
      <StateView
        picture={<BrokenStringDrawing />}
        title={t("error.title")}
        message={t("error.message")}
      />
    </Screen>
  );
}
