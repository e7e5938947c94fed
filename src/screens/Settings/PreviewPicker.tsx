import CheckIcon from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import {
  Card,
  ProBadge,
  type SingleChoiceProps,
  Text,
  Touchable,
  useProHint,
} from "@/components/ui";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING, usePalette } from "@/themes";

const RING = { width: 2, gap: 2 };
const RADIO_SIZE = 20;

interface PreviewPickerProps<Value> extends SingleChoiceProps<Value> {
  renderPreview: (value: Value) => ReactNode;
  /** Returns true for an option that the player needs Pro for. */
  isLocked?: (value: Value) => boolean;
}

/** One choice among options that are shown as drawings, side by side. */
export function PreviewPicker<Value extends string>({
  options,
  value,
  onChange,
  renderPreview,
  isLocked,
}: PreviewPickerProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <Card role="radiogroup" style={styles.card}>
      {options.map((option) => (
        <PreviewOption
          key={option.value}
          label={option.label}
          hasProBadge={isLocked?.(option.value)}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        >
          {renderPreview(option.value)}
        </PreviewOption>
      ))}
    </Card>
  );
}

interface PreviewOptionProps {
  label: string;
  hasProBadge?: boolean;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function PreviewOption({
  label,
  hasProBadge,
  isSelected,
  onPress,
  children,
}: PreviewOptionProps): ReactElement {
  const proHint = useProHint(hasProBadge);
  const palette = usePalette();
  const styles = useStyles();
  const radio = (
    <View style={[styles.radio, isSelected && styles.selectedRadio]}>
      {isSelected && <CheckIcon size={12} strokeWidth={3.5} color={palette.background} />}
    </View>
  );

  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      accessibilityHint={proHint}
      aria-checked={isSelected}
      hasHaptic
      onPress={onPress}
      style={styles.option}
    >
      <View aria-hidden style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.preview}>{children}</View>
      </View>
      <Text
        variant="calloutStrong"
        color={isSelected ? "label" : "secondaryLabel"}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      >
        {label}
      </Text>
      <View style={styles.status}>{hasProBadge ? <ProBadge /> : radio}</View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { flexDirection: "row", gap: SPACING.xs, padding: SPACING.sm, paddingBottom: SPACING.md },
  option: { flex: 1, alignItems: "center", gap: SPACING.xs + SPACING.xxs },
  ring: {
    ...CORNERS.md,
    alignSelf: "stretch",
    padding: RING.gap,
    borderWidth: RING.width,
    borderColor: palette.card,
  },
  selectedRing: { borderColor: palette.label },
  preview: {
    ...CORNERS.sm,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.background,
    pointerEvents: "none",
  },
  status: { minHeight: RADIO_SIZE, justifyContent: "center" },
  radio: {
    ...CORNERS.full,
    width: RADIO_SIZE,
    height: RADIO_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: palette.track,
  },
  selectedRadio: { borderColor: palette.label, backgroundColor: palette.label },
}));
