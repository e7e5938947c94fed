import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DegreeLabel } from "@/components/tuner/DegreeLabel";
import { Card, HStack, SectionLabel, Text } from "@/components/ui";
import { getPerde } from "@/data/makams";
import { useSetting } from "@/hooks/useAppStore";
import { listDegrees } from "@/lib/music/makam";
import { CORNERS, MAX_FONT_SCALE, SPACING } from "@/themes";

import { type LadderProps, type RungProps, useRung } from "./useRung";

const INTERVAL_LABEL = { width: 22, height: 20 };

/** The scale upward from its tonic. The distance between two rungs grows with their interval. */
export function MakamLadder({ tuner, scale }: LadderProps): ReactElement {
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

function Rung(props: RungProps): ReactElement {
  const { degree } = props;
  const { role, frequency, isSounding, color, lineColor, backgroundColor, accessibilityProps } =
    useRung(props);
  const noteColumnWidth = useSetting("noteNames") === "solfege" ? 36 : 24;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.fixedControl };

  return (
    <HStack {...accessibilityProps} style={[styles.rung, { backgroundColor }]}>
      <View style={{ minWidth: noteColumnWidth }}>
        <DegreeLabel degree={degree} fontSize={14} color={color} />
      </View>
      {degree.tradition === "turkish" && (
        <Text variant={role ? "calloutStrong" : "callout"} color={color} {...textProps}>
          {getPerde(degree.step).name}
        </Text>
      )}
      <View style={[styles.line, { backgroundColor: lineColor }]} />
      {role && (
        <View style={[styles.role, { backgroundColor: lineColor }]}>
          <Text variant="captionStrong" color="background" {...textProps}>
            {role}
          </Text>
        </View>
      )}
      <Text
        variant="caption"
        color={isSounding ? color : "secondaryLabel"}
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
