import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import {
  createCardSurface,
  ProBadge,
  SectionLabel,
  Text,
  Touchable,
  useProHint,
} from "@/components/ui";
import { createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

import { type AdjustmentListProps, useAdjustments } from "./useAdjustments";

/** Advanced mode's row of settings. `children` are further `StripCell`s. */
export function AdjustmentStrip({
  onOpen,
  children,
}: PropsWithChildren<AdjustmentListProps>): ReactElement {
  const styles = useStyles();
  const adjustments = useAdjustments();

  return (
    <View style={styles.strip}>
      {adjustments.map(({ id, title, value, isActive }) => (
        <StripCell
          key={id}
          title={title}
          value={value}
          isActive={isActive}
          onPress={() => onOpen(id)}
        />
      ))}
      {children}
    </View>
  );
}

interface StripCellProps {
  title: string;
  value: string;
  isActive: boolean;
  /** Shown in place of `value`. */
  hasProBadge?: boolean;
  onPress: () => void;
}

export function StripCell({
  title,
  value,
  isActive,
  hasProBadge,
  onPress,
}: StripCellProps): ReactElement {
  const styles = useStyles();
  const proHint = useProHint(hasProBadge);

  return (
    <Touchable
      accessibilityLabel={`${title}, ${value}`}
      accessibilityHint={proHint}
      hasHaptic
      onPress={() => onPress()}
      style={styles.cell}
    >
      <View style={styles.separator} />
      <SectionLabel maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}>{title}</SectionLabel>
      {hasProBadge ? (
        <View style={styles.badge}>
          <ProBadge />
        </View>
      ) : (
        <Text
          variant="bodyStrong"
          color={isActive ? "inTune" : "label"}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
        >
          {value}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  strip: { ...createCardSurface(palette), flexDirection: "row", overflow: "hidden" },
  cell: {
    minWidth: 60,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: SPACING.xxs,
    padding: SPACING.sm + 1,
  },
  badge: { flexGrow: 1, justifyContent: "center" },
  // The strip clips the first cell's separator.
  separator: {
    position: "absolute",
    left: -1,
    top: SPACING.md,
    bottom: SPACING.md,
    width: 1,
    backgroundColor: palette.separator,
  },
}));
