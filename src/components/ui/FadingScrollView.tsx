import { LinearGradient } from "expo-linear-gradient";
import { createContext, type ReactElement, type Ref, use, useRef, useState } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";
import { GestureDetector, type NativeGesture } from "react-native-gesture-handler";

import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { clamp } from "@/lib/math";
import { applyOpacity, type ColorName, usePalette } from "@/themes";

export const MAX_FADE_HEIGHT = { top: 20, bottom: 36 };

/** The colour behind a scroll view, which its content fades into. */
export const FadeColorContext = createContext<ColorName>("background");

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

export interface FadingScrollViewProps extends ScrollViewProps {
  /** Attached to the native scroll view, for other gestures to refer to. */
  gesture?: NativeGesture;
  ref?: Ref<ScrollView>;
}

/**
 * A vertical scroll view whose content fades out at each edge that hides some of it. A fade is no
 * higher than the hidden content, so it is gone at that end. FlashList takes this component as
 * `renderScrollComponent`.
 */
export function FadingScrollView({
  gesture,
  onLayout,
  onContentSizeChange,
  onScroll,
  ...scrollViewProps
}: FadingScrollViewProps): ReactElement {
  const color = usePalette()[use(FadeColorContext)];
  const transparentColor = applyOpacity(color, 0);
  // The system scrolls a focused field flush with an edge, where a fade would cover it.
  const isKeyboardVisible = useIsKeyboardVisible();
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);

  function updateFades(changes: Partial<ScrollMetrics>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setTopHeight(clamp(offset, 0, MAX_FADE_HEIGHT.top));
    setBottomHeight(clamp(contentHeight - viewportHeight - offset, 0, MAX_FADE_HEIGHT.bottom));
  }

  const scrollView = (
    <ScrollView
      scrollEventThrottle={16}
      {...scrollViewProps}
      onLayout={(event) => {
        updateFades({ viewportHeight: event.nativeEvent.layout.height });
        onLayout?.(event);
      }}
      onContentSizeChange={(contentWidth, contentHeight) => {
        updateFades({ contentHeight });
        onContentSizeChange?.(contentWidth, contentHeight);
      }}
      onScroll={(event) => {
        updateFades({ offset: event.nativeEvent.contentOffset.y });
        onScroll?.(event);
      }}
    />
  );

  return (
    <View style={styles.frame}>
      {gesture ? <GestureDetector gesture={gesture}>{scrollView}</GestureDetector> : scrollView}
      {!isKeyboardVisible && (
        <View style={styles.fades}>
          <LinearGradient
            testID="top-fade"
            colors={[color, transparentColor]}
            style={{ height: topHeight }}
          />
          <LinearGradient
            testID="bottom-fade"
            colors={[transparentColor, color]}
            locations={[0, 0.9]}
            style={{ height: bottomHeight }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  fades: { position: "absolute", inset: 0, justifyContent: "space-between", pointerEvents: "none" },
});
