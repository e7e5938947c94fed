import type { TFunction } from "i18next";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import TrendingDownIcon from "lucide-react-native/icons/trending-down";
import TrendingUpIcon from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  createCardSurface,
  HStack,
  ProBadge,
  Text,
  Touchable,
  useProHint,
  VStack,
} from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { useTrainerBarIndex } from "@/hooks/useMetronomeTempo";
import { calculateTrainerBpm, type Trainer } from "@/lib/metronome/trainer";
import { selectPattern } from "@/store/metronome/selectors";
import { createStylesHook, SPACING, usePalette } from "@/themes";

function formatSummary(t: TFunction, { start, end, step, bars }: Trainer): string {
  const signedStep = `${end < start ? "−" : "+"}${step}`;
  return t("metronome.trainer.summary", { start, end, step: signedStep, count: bars });
}

function formatStatus(t: TFunction, trainer: Trainer, barIndex: number | null): string {
  if (barIndex === null) return t("metronome.trainer.ready");
  if (calculateTrainerBpm(trainer, barIndex) === trainer.end) return t("metronome.trainer.holding");
  return t("metronome.trainer.progress", {
    number: (barIndex % trainer.bars) + 1,
    total: trainer.bars,
  });
}

interface TrainerCardProps {
  hasProBadge: boolean;
  onPress: () => void;
}

export function TrainerCard({ hasProBadge, onPress }: TrainerCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const proHint = useProHint(hasProBadge);
  const trainer = useAppSelector((state) => selectPattern(state).trainer);
  const barIndex = useTrainerBarIndex();

  const title = t("metronome.trainer.title");
  const summary = trainer ? formatSummary(t, trainer) : t("metronome.trainer.description");
  const status = trainer ? formatStatus(t, trainer, barIndex) : undefined;
  const Icon = trainer && trainer.end < trainer.start ? TrendingDownIcon : TrendingUpIcon;

  return (
    <Touchable
      accessibilityLabel={`${title}, ${summary}`}
      accessibilityHint={proHint ?? status}
      onPress={onPress}
      style={styles.card}
    >
      <Icon size={22} color={palette.label} />
      <HStack justify="space-between" isFlexible isWrapping style={styles.content}>
        <VStack gap="xxs" style={styles.text}>
          <Text variant="calloutStrong">{title}</Text>
          <Text variant="caption" color="secondaryLabel">
            {summary}
          </Text>
        </VStack>
        {status !== undefined && (
          <Text variant="calloutStrong" color="inTune" isTabular>
            {status}
          </Text>
        )}
      </HStack>
      {hasProBadge && <ProBadge />}
      {trainer === null && <ChevronRightIcon size={18} color={palette.secondaryLabel} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    ...createCardSurface(palette),
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { rowGap: SPACING.xxs },
  text: { flexShrink: 1 },
}));
