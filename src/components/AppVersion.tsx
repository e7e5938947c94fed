import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/hooks/useServices";

import { Text } from "./ui";

export function AppVersion(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();

  return (
    <Text variant="callout" color="secondaryLabel" isCentered>
      {t("about.version", { version: system.getAppVersion() })}
    </Text>
  );
}
