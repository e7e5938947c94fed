import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DegreeLabel } from "@/components/tuner/DegreeLabel";
import { getDirectionColor, type TunerProps } from "@/components/tuner/useTunerSelectors";
import { Card, HStack, SectionLabel, Text } from "@/components/ui";
import { getPerde } from "@/data/makams";
import { useSetting } from "@/hooks/useAppStore";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useObservableSelector } from "@/hooks/useObservable";
import { useTargetNames } from "@/hooks/useTargetNames";
import {
  calculateStepHz,
  findLadderIndex,
  listDegrees,
  type MakamDegree,
  type MakamScale,
} from "@/lib/music/makam";
import { applyOpacity, CORNERS, MAX_FONT_SCALE, SPACING, usePalette } from "@/themes";

const INTERVAL_LABEL = { width: 22, height: 20 };

interface MakamLadderProps extends TunerProps {
  scale: MakamScale;
}

/** The scale upward from its tonic. The distance between two rungs grows with their interval. */
export function MakamLadder({ tuner, scale }: MakamLadderProps): ReactElement {
  const { t } = useTranslation();
  const { makam } = scale;

  return (
    <Card style={styles.card}>
      <HStack justify="space-between" style={styles.header}>
        <SectionLabel maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}>
          {t(`scale.${makam.tradition}.stepUnit`)}
        </SectionLabel>
        <Text
          variant="sectionLabel"
          color="secondaryLabel"
          maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
        >
          {t("scale.hertz")}
        </Text>
      </HStack>
      <View style={styles.ladder}>
        {listDegrees(makam).map((degree, degreeIndex) => (
          <Fragment key={degreeIndex}>
            {degreeIndex > 0 && <Interval stepCount={makam.intervalSteps[degreeIndex - 1]} />}
            <Rung tuner={tuner} scale={scale} degree={degree} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

function Interval({ stepCount }: { stepCount: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.interval, { flexGrow: stepCount }]}>
      <Text
        variant="caption"
        color="secondaryLabel"
        isCentered
        maxFontSizeMultiplier={1}
        style={styles.intervalLabel}
      >
        {stepCount}
      </Text>
    </View>
  );
}

function Rung({ tuner, scale, degree }: MakamLadderProps & { degree: MakamDegree }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const { formatDegree } = useTargetNames();
  const palette = usePalette();
  const noteColumnWidth = useSetting("noteNames") === "solfege" ? 36 : 24;
  const { makam } = scale;
  const direction = useObservableSelector(tuner, ({ reading }) =>
    reading?.target.degree && findLadderIndex(makam, reading.target.degree) === degree.degreeIndex
      ? reading.direction
      : undefined,
  );

  const roles: Partial<Record<number, string>> = {
    0: t(`scale.${makam.tradition}.tonic`),
    [makam.dominantDegreeIndex]: t(`scale.${makam.tradition}.dominant`),
  };
  const role = roles[degree.degreeIndex];
  const frequency = formatNumber(calculateStepHz(degree.step, scale), 1);
  const color = direction ? getDirectionColor(direction) : "label";
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.fixedControl };

  return (
    <HStack
      accessible
      aria-label={[formatDegree(degree), role, t("tuner.frequency", { value: frequency })]
        .filter(Boolean)
        .join(", ")}
      aria-selected={direction !== undefined}
      style={[styles.rung, direction && { backgroundColor: applyOpacity(palette[color], 0.1) }]}
    >
      <View style={{ minWidth: noteColumnWidth }}>
        <DegreeLabel degree={degree} fontSize={14} color={color} />
      </View>
      {makam.tradition === "turkish" && (
        <Text variant={role ? "calloutStrong" : "callout"} color={color} {...textProps}>
          {getPerde(degree.step).name}
        </Text>
      )}
      <View
        style={[
          styles.line,
          { backgroundColor: direction || role ? palette[color] : palette.track },
        ]}
      />
      {role && (
        <View style={[styles.role, { backgroundColor: palette[color] }]}>
          <Text variant="captionStrong" color="background" {...textProps}>
            {role}
          </Text>
        </View>
      )}
      <Text
        variant="caption"
        color={direction ? color : "secondaryLabel"}
        isTabular
        {...textProps}
        style={styles.frequency}
      >
        {frequency}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  header: { paddingHorizontal: SPACING.sm },
  ladder: { flexGrow: 1, flexDirection: "column-reverse" },
  interval: { justifyContent: "center" },
  intervalLabel: {
    ...INTERVAL_LABEL,
    position: "absolute",
    left: SPACING.xxs,
    lineHeight: INTERVAL_LABEL.height,
  },
  rung: {
    ...CORNERS.full,
    minHeight: 21,
    marginLeft: INTERVAL_LABEL.width + SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  line: { ...CORNERS.full, flex: 1, height: 1.5 },
  role: { ...CORNERS.full, paddingHorizontal: SPACING.sm, paddingVertical: 1 },
  frequency: { flexShrink: 0 },
});
