import type { LucideIcon } from "lucide-react-native";
import XIcon from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Animated, View, type ViewStyle } from "react-native";

import { useSpringValue } from "@/hooks/useAnimatedValue";
import {
  CONTENT_COLUMN,
  CORNERS,
  createStylesHook,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  SPACING,
  usePalette,
} from "@/themes";

import { Text } from "../Text";
import { Touchable } from "../Touchable";

export interface Toast {
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastBannerProps extends Toast {
  style: ViewStyle;
  onDismiss: () => void;
}

/** Can cover some content, so a tap dismisses it. */
export function ToastBanner({
  icon: Icon,
  message,
  action,
  style,
  onDismiss,
}: ToastBannerProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const scale = useSpringValue(1, 0.9);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View style={[styles.layer, style, { transform: [{ scale }] }]}>
      <View style={styles.banner}>
        <Touchable
          role="alert"
          accessibilityLabel={message}
          onPress={onDismiss}
          style={styles.content}
        >
          <Icon size={18} color={palette.label} />
          <Text
            variant="calloutStrong"
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
            style={styles.message}
          >
            {message}
          </Text>
          {!action && <XIcon size={16} color={palette.secondaryLabel} />}
        </Touchable>
        {action && (
          <Touchable accessibilityLabel={action.label} onPress={runAction} style={styles.action}>
            <Text
              variant="calloutStrong"
              color="background"
              maxFontSizeMultiplier={MAX_FONT_SCALE.control}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  layer: {
    ...CONTENT_COLUMN,
    alignSelf: "center",
    paddingHorizontal: SPACING.lg,
  },
  banner: {
    ...CORNERS.xl,
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.fill,
    boxShadow: `0 8px 24px -6px ${palette.backdrop}`,
  },
  content: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  message: { flex: 1 },
  action: {
    ...CORNERS.full,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    backgroundColor: palette.label,
  },
}));
