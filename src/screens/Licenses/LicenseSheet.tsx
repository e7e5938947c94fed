import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Sheet, SheetBody, Text, VStack } from "@/components/ui";
import type { Credit } from "@/data/licenses";

interface LicenseSheetProps {
  credit: Credit | null;
  onClose: () => void;
}

export function LicenseSheet({ credit, onClose }: LicenseSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={credit !== null} title={credit?.name ?? ""} onClose={onClose}>
      {credit && (
        <SheetBody>
          <Card>
            <VStack gap="xxs">
              <Text variant="bodyStrong">
                {t("about.licenses.usedUnder", { license: credit.license })}
              </Text>
              <Text selectable variant="callout" color="secondaryLabel">
                {credit.source}
              </Text>
            </VStack>
          </Card>
          <Text variant="callout" color="secondaryLabel">
            {credit.paragraphs.join("\n\n")}
          </Text>
        </SheetBody>
      )}
    </Sheet>
  );
}
