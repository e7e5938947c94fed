import type { ReactElement, ReactNode } from "react";
import type { DimensionValue } from "react-native";

import { createCardSurface, Touchable } from "@/components/ui";
import { createStylesHook, SPACING } from "@/themes";

interface OptionTileProps {
  accessibilityLabel: string;
  accessibilityHint?: string;
  /** Inverts the tile, so its content must take the `background` colour. */
  isSelected: boolean;
  /** Sets how many tiles share a wrapping row. */
  flexBasis: DimensionValue;
  onPress: () => void;
  children: ReactNode;
}

export function OptionTile({
  isSelected,
  flexBasis,
  ...touchableProps
}: OptionTileProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hasHaptic
      style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
      {...touchableProps}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    ...createCardSurface(palette),
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  selected: { borderColor: palette.label, backgroundColor: palette.label },
}));
