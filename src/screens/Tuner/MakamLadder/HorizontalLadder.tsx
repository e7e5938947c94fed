import { Fragment, type ReactElement } from "react";
import { View } from "react-native";

import { DegreeLabel } from "@/components/tuner/DegreeLabel";
import { Card, Text } from "@/components/ui";
import { useSetting } from "@/hooks/useAppStore";
import { listDegrees } from "@/lib/music/makam";
import { CORNERS, createStylesHook, SPACING } from "@/themes";

import { type LadderProps, type RungProps, useRung } from "./useRung";

const RUNG_SIZE = { width: 26, height: 66 };
const LABEL_SIZE = { width: 72, height: 20 };

/** The ladder without perde names and frequencies, for a screen that has no height to spare. */
export function HorizontalLadder({ tuner, scale }: LadderProps): ReactElement {
  const styles = useStyles();
  const { makam } = scale;

  return (
    <Card style={styles.card}>
      {listDegrees(makam).map((degree, degreeIndex) => (
        <Fragment key={degreeIndex}>
          {degreeIndex > 0 && <Interval stepCount={makam.intervalSteps[degreeIndex - 1]} />}
          <Rung tuner={tuner} scale={scale} degree={degree} />
        </Fragment>
      ))}
    </Card>
  );
}

function Interval({ stepCount }: { stepCount: number }): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.interval, { flexGrow: stepCount }]}>
      <View style={styles.rail} />
      <Text variant="caption" color="secondaryLabel" maxFontSizeMultiplier={1}>
        {stepCount}
      </Text>
      <View style={styles.rail} />
    </View>
  );
}

function Rung(props: RungProps): ReactElement {
  const styles = useStyles();
  const { role, color, lineColor, backgroundColor, accessibilityProps } = useRung(props);
  const fontSize = useSetting("noteNames") === "solfege" ? 12 : 15;

  return (
    <View {...accessibilityProps} style={styles.rung}>
      <View style={[styles.highlight, { backgroundColor }]} />
      <View style={styles.label}>
        <DegreeLabel degree={props.degree} fontSize={fontSize} color={color} />
      </View>
      <View style={[styles.line, { backgroundColor: lineColor }]} />
      <View style={styles.label}>
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1}>
          {role}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    flexDirection: "row",
    gap: 0,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  // The negative margin extends the rails to the lines of the neighbouring rungs.
  interval: {
    flexBasis: 2 * SPACING.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xxs,
    marginHorizontal: -SPACING.sm,
  },
  rail: { flex: 1, height: 1, backgroundColor: palette.track },
  rung: { ...RUNG_SIZE, alignItems: "center", gap: SPACING.xxs, paddingVertical: SPACING.xxs },
  highlight: { ...CORNERS.md, position: "absolute", top: 0, bottom: 0, left: -6, right: -6 },
  label: { ...LABEL_SIZE, alignItems: "center", justifyContent: "center" },
  line: { ...CORNERS.full, flex: 1, width: 3 },
}));
