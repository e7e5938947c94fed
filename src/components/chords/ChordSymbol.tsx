import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutSize } from "@/hooks/useLayoutSize";
import { MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from "@/themes";

import { Text } from "../ui";

/** The mean character width of the widest long symbols, such as `G♯m(add9)`. */
const CHARACTER_WIDTH_EM = 0.64;

/** A card's title. A long `symbol` shrinks to fit, and the height stays, so that diagrams align. */
export function ChordSymbol({ symbol }: { symbol: string }): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize({ width: 100, height: 0 });
  const maxFontSize = width / (symbol.length * CHARACTER_WIDTH_EM);
  const fontSize = Math.min(TYPOGRAPHY.bodyStrong.fontSize, maxFontSize);

  return (
    <View onLayout={handleLayout} style={styles.frame}>
      <Text
        variant="bodyStrong"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE.fixedControl, maxFontSize / fontSize)}
        style={{ fontSize }}
      >
        {symbol}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 26, justifyContent: "center", marginHorizontal: -SPACING.xs },
});
