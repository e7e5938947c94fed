import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, HStack, SectionLabel, Text } from "@/components/ui";
import { useUnits } from "@/hooks/useUnits";

import type { PictureFit, ReadingUpdater } from "../useReliefSession";
import { applyCorrections, moveCrown } from "./fitCorrection";
import { FitPicture } from "./FitPicture";

interface FitCardProps {
  fit: PictureFit;
  reliefMm: number;
  onChange: (updateReading: ReadingUpdater) => void;
}

export function FitCard({ fit, reliefMm, onChange }: FitCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useUnits();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card>
      <HStack justify="space-between" isWrapping>
        <SectionLabel>{t("neck.fit.title")}</SectionLabel>
        <Text variant="calloutStrong" isTabular>
          {formatLength(reliefMm)}
        </Text>
      </HStack>
      <FitPicture
        fit={fit}
        isEditing={isEditing}
        onMoveCrown={(index, distanceMm) =>
          onChange((reading) => moveCrown(reading, index, distanceMm))
        }
      />
      <Text variant="callout" color="secondaryLabel">
        {t(isEditing ? "neck.fit.correctionHint" : "neck.fit.caption")}
      </Text>
      <HStack align="stretch">
        {fit.correctionsMm.some((correctionMm) => correctionMm !== 0) && (
          <Button
            variant="outline"
            isCompact
            isFlexible
            label={t("neck.fit.reset")}
            onPress={() => onChange((reading) => applyCorrections(reading, () => 0))}
          />
        )}
        <Button
          variant="outline"
          isCompact
          isFlexible
          label={t(isEditing ? "common.done" : "neck.fit.correct")}
          onPress={() => setIsEditing(!isEditing)}
        />
      </HStack>
    </Card>
  );
}
