import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, HStack } from "@/components/ui";
import { LevelChart } from "@/components/workshop/LevelChart";
import { PluckPrompt } from "@/components/workshop/PluckPrompt";
import { ResultHeadline } from "@/components/workshop/ResultHeadline";
import type { PluckStatusProps } from "@/components/workshop/usePluckListener";
import { useRejectionFormat } from "@/components/workshop/useRejectionFormat";
import { useStringNames } from "@/components/workshop/useStringNames";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { createRange } from "@/lib/math";
import { findSideImbalance, isPickupMeasured, PLUCKS_PER_STRING } from "@/lib/setup/pickupBalance";
import type { Guitar } from "@/store/profiles/selectors";
import { CORNERS, createStylesHook } from "@/themes";

import type { PickupLevelsState } from "./usePickupLevels";

interface LevelCardProps extends PluckStatusProps {
  guitar: Guitar;
  levels: PickupLevelsState;
}

/** What to play or the result, over the selected pickup's chart. */
export function LevelCard(props: LevelCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { levelsDb, position, stringIndex, clearString } = props.levels;

  return (
    <Card style={styles.card}>
      {isPickupMeasured(levelsDb) ? (
        <BalanceHeadline label={t(`pickups.names.${position}`)} levelsDb={levelsDb} />
      ) : (
        <LevelPrompt {...props} />
      )}
      <LevelChart
        notes={props.guitar.notes}
        levelsDb={levelsDb}
        requestedIndex={stringIndex}
        onPressBar={clearString}
      />
    </Card>
  );
}

function LevelPrompt({
  guitar,
  levels: { position, stringIndex, check },
  status,
}: LevelCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatRejection = useRejectionFormat();
  const string = useStringNames(guitar.notes)[stringIndex];
  const done = check.levelsDb.length;
  const counterLabel = t("pickups.pluckCount", { done, total: PLUCKS_PER_STRING });
  useChangeAnnouncement(counterLabel);

  const counter = (
    <HStack accessible aria-label={counterLabel} gap="xs">
      {createRange(0, PLUCKS_PER_STRING).map((index) => (
        <View key={index} style={[styles.dot, index < done && styles.filledDot]} />
      ))}
    </HStack>
  );

  return (
    <PluckPrompt
      status={status}
      guitar={guitar}
      title={t("pluck.prompt.open", { string })}
      hint={t("pickups.hint", { pickup: t(`pickups.names.${position}`) })}
      feedback={check.rejection && formatRejection(check.rejection, guitar.notes[stringIndex])}
      trailing={counter}
    />
  );
}

function BalanceHeadline({ label, levelsDb }: { label: string; levelsDb: number[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const imbalance = findSideImbalance(levelsDb);

  return imbalance === null ? (
    <ResultHeadline
      label={label}
      value={t("pluck.summary.pickups.none")}
      color="inTune"
      detail={t("pickups.evenDetail")}
    />
  ) : (
    <ResultHeadline
      label={label}
      value={t("pickups.decibels", { value: formatNumber(imbalance.differenceDb, 1) })}
      color="outOfTune"
      detail={t(`pickups.sides.${imbalance.louder}.louder`)}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { flexGrow: 1 },
  dot: { ...CORNERS.full, width: 14, height: 14, borderWidth: 2, borderColor: palette.metal },
  filledDot: { borderColor: palette.inTune, backgroundColor: palette.inTune },
}));
