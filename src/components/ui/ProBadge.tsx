import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type ColorName, CORNERS, MAX_FONT_SCALE, usePalette } from "@/themes";

import { Text } from "./Text";

/** Returns the accessibility hint of a control that shows a `ProBadge`, which its label hides. */
export function useProHint(hasProBadge: boolean | undefined): string | undefined {
  const { t } = useTranslation();
  return hasProBadge ? t("common.pro") : undefined;
}

export function ProBadge({ color = "inTune" }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View style={[styles.badge, { borderColor: palette[color] }]}>
      <Text
        variant="sectionLabel"
        color={color}
        style={styles.label}
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
      >
        {t("common.pro").toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...CORNERS.full,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderWidth: 1,
  },
  label: { fontSize: 10, letterSpacing: 0.4 },
});
