import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import {
  type ColorName,
  CORNERS,
  createStylesHook,
  MAX_FONT_SCALE,
  SPACING,
  usePalette,
} from "@/themes";

import { VStack } from "./layout";
import { Text } from "./Text";

interface StateViewProps {
  /** A drawing, or a `StateIcon`. */
  picture: ReactNode;
  title: string;
  message: string;
  /** For a part of a screen: the gaps are smaller, and the text grows less. */
  isCompact?: boolean;
  /** The one action that leads out of the state. */
  children?: ReactNode;
}

/** An empty, denied, failed or locked state, centred in the space that it is given. */
export function StateView({
  picture,
  title,
  message,
  isCompact,
  children,
}: StateViewProps): ReactElement {
  const styles = useStyles();
  const textProps = isCompact && { maxFontSizeMultiplier: MAX_FONT_SCALE.fixedControl };

  return (
    <VStack gap={isCompact ? "md" : "xl"} align="center" justify="center" style={styles.container}>
      {picture}
      <VStack gap="sm" style={styles.text}>
        <Text role="heading" variant="title" isCentered {...textProps}>
          {title}
        </Text>
        <Text color="secondaryLabel" isCentered {...textProps}>
          {message}
        </Text>
      </VStack>
      {children && (
        <VStack gap="sm" style={styles.actions}>
          {children}
        </VStack>
      )}
    </VStack>
  );
}

interface StateIconProps {
  icon: LucideIcon;
  color?: ColorName;
}

/** An icon inside rings, like the rosette around a sound hole. */
export function StateIcon({ icon: Icon, color = "label" }: StateIconProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.outerRing}>
      <View style={styles.innerRing}>
        <View style={styles.disc}>
          <Icon size={38} strokeWidth={1.6} color={palette[color]} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flexGrow: 1, paddingVertical: SPACING.md },
  text: { width: "100%", maxWidth: 320 },
  actions: { minWidth: 220, maxWidth: "100%" },
  outerRing: {
    ...CORNERS.full,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: palette.separator,
  },
  innerRing: { ...CORNERS.full, padding: SPACING.md, borderWidth: 1, borderColor: palette.track },
  disc: { ...CORNERS.full, padding: SPACING.xl, backgroundColor: palette.fill },
}));
