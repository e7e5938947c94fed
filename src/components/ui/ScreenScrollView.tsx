import { createContext, type ReactElement, type RefObject, useRef } from "react";
import type { ScrollView, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { useReducedMotion } from "@/hooks/useReducedMotion";

import { FadingScrollView, type FadingScrollViewProps, MAX_FADE_HEIGHT } from "./FadingScrollView";
import { measureView } from "./measureView";

/** Scrolls a descendant into view. Null outside a `ScreenScrollView`. */
export const ScrollIntoViewContext = createContext<((view: View) => Promise<void>) | null>(null);

interface ScreenScrollViewProps extends Omit<FadingScrollViewProps, "onScroll"> {
  /** The height at the bottom that the tab bar or the home bar covers. */
  bottomClearance: number;
  ref?: RefObject<ScrollView | null>;
}

export function ScreenScrollView({
  bottomClearance,
  contentContainerStyle,
  ref,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  const scrollOffsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  const scrollIntoView = useLatestCallback(async (view: View) => {
    const viewportView = scrollViewRef.current?.getNativeScrollRef();
    if (!viewportView) return;

    const [viewport, target] = await Promise.all([measureView(viewportView), measureView(view)]);
    const targetTop = Math.round(target.y - viewport.y);
    const visibleTop = Math.min(scrollOffsetRef.current, MAX_FADE_HEIGHT.top);
    const visibleBottom = viewport.height - Math.max(bottomClearance, MAX_FADE_HEIGHT.bottom);
    if (targetTop >= visibleTop && targetTop + target.height <= visibleBottom) return;

    scrollViewRef.current?.scrollTo({
      y: Math.max(0, scrollOffsetRef.current + targetTop - MAX_FADE_HEIGHT.top),
      animated: !isMotionReduced,
    });
  });

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <FadingScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onScroll={(event) => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        }}
        contentContainerStyle={[contentContainerStyle, { paddingBottom: bottomClearance }]}
        {...scrollViewProps}
      />
    </ScrollIntoViewContext>
  );
}
