import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createCardSurface, Text, Touchable, VStack } from "@/components/ui";
import { createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

/** `compact` fits the tallest canvas, which is the guitar's. */
const PICTURE_ASPECT_RATIO = { compact: 2.5, regular: 2 };

interface PictureCardProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  /** For a card in a grid. */
  isCompact?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function PictureCard({
  picture,
  title,
  subtitle,
  isCompact,
  onPress,
  style,
}: PictureCardProps): ReactElement {
  const styles = useStyles();
  const aspectRatio = isCompact ? PICTURE_ASPECT_RATIO.compact : PICTURE_ASPECT_RATIO.regular;

  return (
    <Touchable
      accessibilityLabel={`${title}, ${subtitle}`}
      hasHaptic
      onPress={() => onPress()}
      style={[styles.card, isCompact && styles.compact, style]}
    >
      <View aria-hidden style={[styles.picture, { aspectRatio }]}>
        {picture}
      </View>
      <VStack gap="xxs">
        <Text
          variant={isCompact ? "calloutStrong" : "title"}
          maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE.fixedControl : MAX_FONT_SCALE.control}
        >
          {title}
        </Text>
        <Text
          variant={isCompact ? "caption" : "callout"}
          color="secondaryLabel"
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        >
          {subtitle}
        </Text>
      </VStack>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { ...createCardSurface(palette), gap: SPACING.md, padding: SPACING.lg },
  compact: { gap: SPACING.sm, padding: SPACING.md },
  picture: {
    width: "100%",
    justifyContent: "center",
    overflow: "hidden",
  },
}));
