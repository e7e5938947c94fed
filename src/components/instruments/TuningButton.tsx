import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { getTuningInstrument, type Tuning } from "@/data/instruments";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import {
  CORNERS,
  createStylesHook,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  SPACING,
  usePalette,
} from "@/themes";

import { Chip, createCardSurface, Text, Touchable } from "../ui";

/** One line fits beside the mode switch within these limits, at the default text size. */
const SINGLE_LINE = { maxLength: 17, minWindowWidth: 375 };

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.fixedControl };

interface TuningButtonProps {
  tuning: Tuning;
  transposition: number;
  onPress: () => void;
}

/** A chip that takes two lines where one would truncate the tuning or the transposition. */
export function TuningButton({ tuning, transposition, onPress }: TuningButtonProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const { formatSigned } = useNumberFormat();
  const { formatInstrumentAndTuning, getInstrumentName, getTuningName } = useInstrumentNames();
  const name = formatInstrumentAndTuning(tuning);
  const isTransposed = transposition !== 0;
  const { width, fontScale } = useWindowDimensions();
  const fitsOneLine =
    name.length <= SINGLE_LINE.maxLength && width / fontScale >= SINGLE_LINE.minWindowWidth;

  if (!isTransposed && (fitsOneLine || tuning.notes.length === 0)) {
    return <Chip label={name} hasChevron onPress={onPress} />;
  }
  return (
    <Touchable
      accessibilityLabel={isTransposed ? `${name} ${formatSigned(transposition)}` : name}
      hasHaptic
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={styles.names}>
        <Text variant="caption" color="secondaryLabel" {...LINE_PROPS}>
          {getInstrumentName(getTuningInstrument(tuning))}
        </Text>
        <Text variant="calloutStrong" {...LINE_PROPS}>
          {getTuningName(tuning)}
        </Text>
      </View>
      <View style={styles.trailing}>
        {isTransposed && (
          <Text variant="headline" isTabular {...LINE_PROPS}>
            {formatSigned(transposition)}
          </Text>
        )}
        <ChevronDownIcon size={16} color={palette.label} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    ...createCardSurface(palette),
    ...CORNERS.full,
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  names: { flexShrink: 1 },
  trailing: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
}));
