import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { type ColorName, createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

import { createCardSurface } from "./Card";
import { IconWell } from "./IconWell";
import { HStack, VStack } from "./layout";
import { ProBadge, useProHint } from "./ProBadge";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface TileProps {
  icon: LucideIcon;
  title: string;
  status: string;
  statusColor?: ColorName;
  hasProBadge?: boolean;
  onPress: () => void;
}

export function Tile({
  icon,
  title,
  status,
  statusColor = "secondaryLabel",
  hasProBadge,
  onPress,
}: TileProps): ReactElement {
  const proHint = useProHint(hasProBadge);
  const styles = useStyles();

  return (
    <Touchable
      accessibilityLabel={`${title}, ${status}`}
      accessibilityHint={proHint}
      hasHaptic
      onPress={() => onPress()}
      style={styles.tile}
    >
      <IconWell icon={icon} />
      <VStack gap="xxs">
        <Text variant="calloutStrong" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
          {title}
        </Text>
        <Text
          variant="caption"
          color={statusColor}
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        >
          {status}
        </Text>
      </VStack>
      {hasProBadge && (
        <View style={styles.badge}>
          <ProBadge />
        </View>
      )}
    </Touchable>
  );
}

export function TileGrid({ children }: PropsWithChildren): ReactElement {
  return (
    <HStack gap="md" align="stretch" isWrapping>
      {children}
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    ...createCardSurface(palette),
    // A basis over a third of the row gives two columns.
    flexBasis: "40%",
    flexGrow: 1,
    minHeight: 120,
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md + 1,
  },
  badge: { position: "absolute", top: SPACING.sm, right: 6 },
}));
