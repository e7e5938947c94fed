import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Guitar } from "@/store/profiles/selectors";
import type { ToolResult } from "@/store/setupLog/schema";

import { Text, VStack } from "../../ui";
import { LevelChart } from "../LevelChart";

/** A chart for each pickup that was measured with the guitar's present string count. */
export function PickupCharts({
  guitar,
  result: { pickupLevels = [] },
}: {
  guitar: Guitar;
  result: ToolResult;
}): ReactElement[] {
  const { t } = useTranslation();

  return pickupLevels
    .filter(({ levelsDb }) => levelsDb.length === guitar.stringCount)
    .map(({ position, levelsDb }) => (
      <VStack key={position} gap="sm">
        <Text variant="bodyStrong">{t(`pickups.names.${position}`)}</Text>
        <LevelChart notes={guitar.notes} levelsDb={levelsDb} />
      </VStack>
    ));
}
