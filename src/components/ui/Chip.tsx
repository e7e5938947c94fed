import type { LucideIcon } from "lucide-react-native";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";

import {
  CORNERS,
  createStylesHook,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  SPACING,
  usePalette,
} from "@/themes";

import { HStack } from "./layout";
import { ProBadge, useProHint } from "./ProBadge";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** From `usePressInAction`, whose haptic replaces that of the chip. */
  onPressIn?: () => void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Marks a chip that opens a picker. */
  hasChevron?: boolean;
  hasProBadge?: boolean;
}

export function Chip({
  label,
  onPress,
  onPressIn,
  accessibilityLabel = label,
  icon: Icon,
  isSelected,
  isDisabled,
  hasChevron,
  hasProBadge,
}: ChipProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const proHint = useProHint(hasProBadge);
  const color = isSelected ? "background" : "label";

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={proHint}
      aria-selected={isSelected}
      disabled={isDisabled}
      hasHaptic={onPressIn === undefined}
      onPressIn={onPressIn}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {Icon && <Icon size={16} color={palette[color]} />}
      <Text
        variant="calloutStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      >
        {label}
      </Text>
      {hasProBadge && <ProBadge color={isSelected ? color : "inTune"} />}
      {hasChevron && <ChevronDownIcon size={16} color={palette[color]} />}
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among more options than a segmented control holds. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <HStack isWrapping>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  chip: {
    ...CORNERS.full,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.md + 1,
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.label, backgroundColor: palette.label },
}));
