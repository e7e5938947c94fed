import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Animated, Easing, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import useLatestCallback from "use-latest-callback";

import { useAnimatedValue } from "@/hooks/useAnimatedValue";
import { useIsScreenFocused } from "@/hooks/useIsScreenFocused";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { CONTENT_COLUMN, CORNERS, createStylesHook, DURATION_MS, SPACING } from "@/themes";

import { FadeColorContext } from "./FadingScrollView";
import { useOpenSheetRegistration } from "./openSheets";
import { Overlay } from "./Overlay";
import { InlineOverlay } from "./Overlay/InlineOverlay";
import { ScrollIntoViewContext } from "./ScreenScrollView";
import { SheetHeader } from "./SheetHeader";
import { SheetToastOutlet } from "./Toast";

/** A downward drag dismisses the sheet past this distance, or this speed in points per second. */
const DISMISS_THRESHOLD = { distance: 96, velocity: 800 };

const ENTER_EASING = Easing.out(Easing.poly(4));
const EXIT_EASING = Easing.in(Easing.quad);

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Mounted only while the sheet shows, so its state starts fresh each time. */
  children: ReactNode;
  headerAction?: ReactNode;
  /** For a list or a search, whose height must not follow its content. */
  isFullHeight?: boolean;
  /** Covers only its parent view. An Android modal is another window, which takes a pedal's keys. */
  isInline?: boolean;
}

interface SheetFrameProps extends SheetProps {
  hasUnsavedChanges?: boolean;
}

/**
 * Keeps showing the last open content until the exit animation ends. A sheet covers every screen,
 * so it hides while its own is out of focus, unless that would discard unsaved changes.
 */
export function SheetFrame(props: SheetFrameProps): ReactElement | null {
  const isScreenFocused = useIsScreenFocused();
  const isShown = props.isOpen && (isScreenFocused || props.hasUnsavedChanges === true);
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps | null>(null);
  if (isShown && props !== lastOpenProps) setLastOpenProps(props);

  if (lastOpenProps === null) return null;
  return (
    <AnimatedSheet {...lastOpenProps} isOpen={isShown} onExited={() => setLastOpenProps(null)} />
  );
}

function AnimatedSheet({
  isOpen,
  title,
  onClose,
  children,
  headerAction,
  isFullHeight,
  isInline,
  onExited,
}: SheetProps & { onExited: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: frameHeight } = useSafeAreaFrame();
  const duration = useReducedMotion() ? 0 : DURATION_MS.long;
  const openRatio = useAnimatedValue(0);
  const dragOffset = useAnimatedValue(0);
  const handleExited = useLatestCallback(onExited);
  useOpenSheetRegistration();

  useEffect(() => {
    const easing = isOpen ? ENTER_EASING : EXIT_EASING;
    const animation = Animated.timing(openRatio, {
      toValue: isOpen ? 1 : 0,
      duration,
      easing,
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isOpen) handleExited();
    });
  }, [isOpen, openRatio, duration, handleExited]);

  function requestClose(): void {
    if (isOpen) onClose();
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => dragOffset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isDismissal =
        isCompleted &&
        (translationY > DISMISS_THRESHOLD.distance || velocityY > DISMISS_THRESHOLD.velocity);
      if (isDismissal) requestClose();
      // A dismissal's easing matches the exit animation's, so that the sheet only ever moves down.
      const easing = isDismissal ? EXIT_EASING : ENTER_EASING;
      Animated.timing(dragOffset, { toValue: 0, duration, easing, useNativeDriver: true }).start();
    });

  const slideOffset = openRatio.interpolate({ inputRange: [0, 1], outputRange: [frameHeight, 0] });
  const transform = [{ translateY: slideOffset }, { translateY: dragOffset }];
  const Container = isInline ? InlineOverlay : Overlay;

  return (
    <Container onRequestClose={requestClose}>
      <Animated.View style={[styles.backdrop, { opacity: openRatio }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
      >
        {isOpen && <SheetToastOutlet />}
        <Animated.View
          aria-hidden={!isOpen}
          pointerEvents={isOpen ? "auto" : "none"}
          style={[styles.panel, isFullHeight && styles.fullHeight, { transform }]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <SheetHeader title={title} action={headerAction} onClose={requestClose} />
            </View>
          </GestureDetector>
          <View style={isFullHeight ? styles.fullHeight : styles.content}>
            <ScrollIntoViewContext value={null}>
              <FadeColorContext value="sheet">{children}</FadeColorContext>
            </ScrollIntoViewContext>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Container>
  );
}

const useStyles = createStylesHook((palette) => ({
  backdrop: { position: "absolute", inset: 0, backgroundColor: palette.backdrop },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    ...CONTENT_COLUMN,
    ...CORNERS.xl,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    flexShrink: 1,
    overflow: "hidden",
    backgroundColor: palette.sheet,
    boxShadow: `0 0 0 1px ${palette.separator}`,
  },
  content: { flexShrink: 1 },
  fullHeight: { flex: 1 },
  header: { zIndex: 1 },
}));
