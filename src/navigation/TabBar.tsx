import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, use } from "react";
import { Animated, Platform, View } from "react-native";

import { Glass, Text, Touchable } from "@/components/ui";
import { useSpringValue } from "@/hooks/useAnimatedValue";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import {
  applyOpacity,
  CONTENT_COLUMN,
  CORNERS,
  createStylesHook,
  SPACING,
  usePalette,
} from "@/themes";

import { NowPlaying } from "./NowPlaying";

const CAPSULE_HEIGHT = 62;

/** The highlight is wider than its tab, so that it holds the longest label. */
const HIGHLIGHT_OVERHANG = 4;

/** A narrower tab needs a smaller font to hold "Metronome". */
const MIN_REGULAR_TAB_WIDTH = 62;

/** iOS has no trait for `tab` or `tablist`, and Android rejects `tabbar`. */
const TAB_LIST_ROLE = Platform.OS === "ios" ? "tabbar" : "tablist";

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const [{ width: rowWidth }, handleRowLayout] = useLayoutSize();
  const tabWidth = rowWidth / state.routes.length;
  const highlightOffset = Animated.multiply(useSpringValue(state.index), tabWidth);
  const highlightLayout = {
    width: tabWidth + 2 * HIGHLIGHT_OVERHANG,
    transform: [{ translateX: highlightOffset }],
  };

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      <LinearGradient
        colors={[applyOpacity(palette.background, 0), palette.background]}
        locations={[0, 0.85]}
        style={styles.contentFade}
      />
      <NowPlaying focusedTabName={state.routes[state.index].name} />
      <Glass style={styles.capsule}>
        <View
          accessibilityRole={TAB_LIST_ROLE}
          collapsable={false}
          onLayout={handleRowLayout}
          style={styles.row}
        >
          <Animated.View style={[styles.highlight, highlightLayout]} />
          {state.routes.map((route, index) => {
            const { title = route.name, tabBarIcon } = descriptors[route.key].options;
            const isFocused = index === state.index;
            const color = isFocused ? "label" : "secondaryLabel";

            return (
              <Touchable
                key={route.key}
                role="tab"
                accessibilityLabel={title}
                aria-selected={isFocused}
                hasHaptic
                onPress={() => navigation.navigate(route.name)}
                style={styles.tab}
              >
                {tabBarIcon?.({ focused: isFocused, color: palette[color], size: 22 })}
                <Text
                  variant="captionStrong"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                  style={tabWidth < MIN_REGULAR_TAB_WIDTH ? styles.narrowLabel : styles.label}
                >
                  {title}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </Glass>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    ...CONTENT_COLUMN,
    position: "absolute",
    bottom: 0,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: "box-none",
  },
  contentFade: { position: "absolute", inset: 0, pointerEvents: "none" },
  capsule: {
    width: "100%",
    maxWidth: 488,
    alignSelf: "center",
    height: CAPSULE_HEIGHT,
    borderRadius: CAPSULE_HEIGHT / 2,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.xs + HIGHLIGHT_OVERHANG,
    boxShadow: `0 6px 24px ${palette.shadow}`,
  },
  row: { flex: 1, flexDirection: "row" },
  highlight: {
    ...CORNERS.full,
    position: "absolute",
    left: -HIGHLIGHT_OVERHANG,
    height: "100%",
    backgroundColor: palette.highlight,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xxs },
  label: { fontSize: 10.5 },
  narrowLabel: { fontSize: 9.5, letterSpacing: -0.2 },
}));
