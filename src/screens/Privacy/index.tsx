import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DocumentScreen } from "@/components/DocumentScreen";

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const document = t("legal.privacy", { returnObjects: true });
  return <DocumentScreen tourId="Privacy" icon={ShieldCheckIcon} document={document} />;
}
