import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, HStack, SectionLabel, Sheet, SheetBody, Text } from "@/components/ui";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";
import { useUnits } from "@/hooks/useUnits";

import type { PictureFit, ReadingUpdater } from "../useReliefSession";
import { applyCorrections, moveCrown } from "./fitCorrection";
import { FitPicture } from "./FitPicture";

interface FitCardProps {
  fit: PictureFit;
  reliefMm: number;
  onChange: (updateReading: ReadingUpdater) => void;
}

/** Corrections are made in a sheet, because they resize the advice above this card during a drag. */
export function FitCard({ fit, reliefMm, onChange }: FitCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useUnits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const sheetFooter = (
    <HStack align="stretch">
      <Button
        variant="secondary"
        isFlexible
        label={t("neck.fit.reset")}
        isDisabled={fit.correctionsMm.every((correctionMm) => correctionMm === 0)}
        onPress={() => onChange((reading) => applyCorrections(reading, () => 0))}
      />
      <Button isFlexible label={t("common.done")} onPress={() => setIsSheetOpen(false)} />
    </HStack>
  );
  useChangeAnnouncement(formatLength(reliefMm));

  return (
    <>
      <Card>
        <SectionLabel>{t("neck.fit.title")}</SectionLabel>
        <FitPicture fit={fit} />
        <Text variant="callout" color="secondaryLabel">
          {t("neck.fit.caption")}
        </Text>
        <Button
          variant="outline"
          isCompact
          label={t("neck.fit.correct")}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      <Sheet
        isOpen={isSheetOpen}
        title={t("neck.fit.correct")}
        onClose={() => setIsSheetOpen(false)}
      >
        <SheetBody footer={sheetFooter}>
          <FitPicture
            fit={fit}
            onMoveCrown={(index, distanceMm) =>
              onChange((reading) => moveCrown(reading, index, distanceMm))
            }
          />
          <Text variant="largeTitle" isCentered isTabular>
            {formatLength(reliefMm)}
          </Text>
          <Text variant="callout" color="secondaryLabel" isCentered>
            {t("neck.fit.correctionHint")}
          </Text>
        </SheetBody>
      </Sheet>
    </>
  );
}
