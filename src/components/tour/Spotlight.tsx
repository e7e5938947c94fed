import type { ReactElement, ReactNode } from "react";
import { Animated, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";

import { useSpringValue } from "@/hooks/useAnimatedValue";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { Rect } from "@/lib/geometry";
import { calculateCalloutWidth, getSpotlightRect, positionCallout } from "@/lib/tour/layout";
import { CORNERS, createStylesHook, SPACING, usePalette } from "@/themes";

/** An estimate until the first layout. */
const CALLOUT_SIZE = { width: 340, height: 150 };
const CALLOUT_MARGIN = 10;
const ARROW_SIZE = 14;

function createRoundedRectPath({ x, y, width, height }: Rect): string {
  const radius = Math.min(CORNERS.xl.borderRadius, width / 2, height / 2);
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;

  return [
    `M${x + radius} ${y}`,
    `H${right - radius} ${arc} ${right} ${y + radius}`,
    `V${bottom - radius} ${arc} ${right - radius} ${bottom}`,
    `H${x + radius} ${arc} ${x} ${bottom - radius}`,
    `V${y + radius} ${arc} ${x + radius} ${y} Z`,
  ].join(" ");
}

interface SpotlightProps {
  targetRect: Rect;
  frame: Rect;
  /** The content of the callout. */
  children: ReactNode;
}

/** Dims `frame` around `targetRect`, and points a callout at it. */
export function Spotlight({ targetRect, frame, children }: SpotlightProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceRatio = useSpringValue(1, 0);
  const [{ height }, handleCalloutLayout] = useLayoutSize(CALLOUT_SIZE);

  const bounds = {
    x: insets.left + CALLOUT_MARGIN,
    y: insets.top + CALLOUT_MARGIN,
    width: frame.width - insets.left - insets.right - 2 * CALLOUT_MARGIN,
    height: frame.height - insets.top - insets.bottom - 2 * CALLOUT_MARGIN,
  };
  const spotlight = getSpotlightRect(targetRect, frame);
  const width = calculateCalloutWidth(spotlight, bounds);
  const spotlightPath = createRoundedRectPath(spotlight);
  const { x, y, arrow } = positionCallout(spotlight, { width, height }, bounds);
  const scale = entranceRatio.interpolate({ inputRange: [0, 1], outputRange: [0.94, 1] });

  return (
    <>
      <Svg width={frame.width} height={frame.height}>
        <Path
          d={`M0 0 H${frame.width} V${frame.height} H0 Z ${spotlightPath}`}
          fill={palette.backdrop}
          fillRule="evenodd"
        />
        <Path d={spotlightPath} fill="none" stroke={palette.thumb} strokeWidth={1.5} />
      </Svg>
      <Animated.View
        onLayout={handleCalloutLayout}
        style={[
          styles.callout,
          { left: x, top: y, width, maxHeight: bounds.height },
          { opacity: entranceRatio, transform: [{ scale }] },
        ]}
      >
        <View style={[styles.arrow, { left: arrow.x, top: arrow.y }]} />
        {children}
      </Animated.View>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  callout: {
    ...CORNERS.lg,
    position: "absolute",
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: palette.glass,
    boxShadow: `0 0 16px -4px ${palette.backdrop}`,
  },
  arrow: {
    position: "absolute",
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    margin: -ARROW_SIZE / 2,
    borderRadius: 2,
    backgroundColor: palette.glass,
    transform: [{ rotate: "45deg" }],
  },
}));
