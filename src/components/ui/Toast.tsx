import type { LucideIcon } from "lucide-react-native";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useState,
} from "react";
import { AccessibilityInfo, Animated, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSpringValue } from "@/hooks/useAnimatedValue";
import {
  CORNERS,
  createStylesHook,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  SPACING,
  usePalette,
} from "@/themes";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VISIBLE_DURATION_MS = { plain: 3500, withAction: 7000 };

export interface Toast {
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error("showToast was called outside ToastProvider");
});

/** Returns a stable function that shows a toast in place of the current one. */
export function useShowToast(): (toast: Toast) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const translateY = useSpringValue(toast ? insets.top + SPACING.xs : -MIN_TARGET_SIZE);

  const showToast = useCallback((nextToast: Toast) => {
    AccessibilityInfo.announceForAccessibility(nextToast.message);
    setToast(nextToast);
  }, []);

  useEffect(() => {
    if (toast === null) return undefined;
    const timer = setTimeout(
      () => setToast(null),
      VISIBLE_DURATION_MS[toast.action ? "withAction" : "plain"],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <Animated.View
        style={[styles.layer, { transform: [{ translateY }] }]}
        pointerEvents="box-none"
      >
        {toast && <ToastCapsule {...toast} onDismiss={() => setToast(null)} />}
      </Animated.View>
    </ToastContext>
  );
}

function ToastCapsule({
  icon: Icon,
  message,
  action,
  onDismiss,
}: Toast & { onDismiss: () => void }): ReactElement {
  const palette = usePalette();
  const styles = useStyles();

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={styles.capsule}>
      <Icon size={18} color={palette.background} />
      <Text
        variant="calloutStrong"
        color="background"
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable accessibilityLabel={action.label} onPress={runAction} style={styles.action}>
          <Text variant="calloutStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  layer: {
    position: "absolute",
    top: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
  },
  capsule: {
    ...CORNERS.xl,
    minHeight: 52,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    backgroundColor: palette.label,
  },
  message: { paddingVertical: SPACING.sm, paddingLeft: SPACING.sm, paddingRight: SPACING.md },
  action: {
    ...CORNERS.full,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    backgroundColor: palette.background,
  },
}));
