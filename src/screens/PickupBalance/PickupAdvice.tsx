import Volume2Icon from "lucide-react-native/icons/volume-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Notice, Text, VStack } from "@/components/ui";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useUnits } from "@/hooks/useUnits";
import type { PickupPosition } from "@/lib/setup/guitar";
import {
  findPickupImbalance,
  findSideImbalance,
  MIN_PICKUP_GAP_MM,
  type PickupLevels,
} from "@/lib/setup/pickupBalance";

import { PickupDrawing } from "./PickupDrawing";

interface PickupAdviceProps {
  /** The selected pickup's levels. */
  levelsDb: number[];
  pickups: PickupLevels<PickupPosition>[];
}

/** Which side of the selected pickup to lower or raise, and which pickup is too loud. */
export function PickupAdvice({ levelsDb, pickups }: PickupAdviceProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const { formatLength } = useUnits();
  const louderSide = findSideImbalance(levelsDb)?.louder ?? null;
  const imbalance = findPickupImbalance(pickups);

  return (
    <>
      <Card>
        <PickupDrawing stringCount={levelsDb.length} louderSide={louderSide} />
        <VStack accessible gap="xs">
          <Text variant="title">{t(`pickups.sides.${louderSide ?? "even"}.title`)}</Text>
          <Text variant="callout" color="secondaryLabel">
            {t(`pickups.sides.${louderSide ?? "even"}.advice`, {
              gap: formatLength(MIN_PICKUP_GAP_MM),
            })}
          </Text>
          {(louderSide !== null || imbalance !== null) && (
            <Text variant="callout" color="secondaryLabel">
              {t("pickups.screwAdvice")}
            </Text>
          )}
        </VStack>
      </Card>
      {imbalance && (
        <Notice
          icon={Volume2Icon}
          title={t("pickups.louderPickup.title", {
            pickup: t(`pickups.names.${imbalance.louder}`),
            value: formatNumber(imbalance.differenceDb, 1),
          })}
          message={t("pickups.louderPickup.message")}
        />
      )}
    </>
  );
}
