import FileTextIcon from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DocumentScreen } from "@/components/DocumentScreen";

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  const document = t("legal.terms", { returnObjects: true });
  return <DocumentScreen tourId="Terms" icon={FileTextIcon} document={document} />;
}
