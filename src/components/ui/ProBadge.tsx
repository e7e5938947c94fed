import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CORNERS, createStylesHook, MAX_FONT_SCALE } from "@/themes";

import { Text } from "./Text";

export function ProBadge(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.badge}>
      <Text
        variant="sectionLabel"
        color="inTune"
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
      >
        {t("common.pro").toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  badge: {
    ...CORNERS.full,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: palette.inTune,
  },
}));
