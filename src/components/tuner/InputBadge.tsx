import MicOffIcon from "lucide-react-native/icons/mic-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING, usePalette } from "@/themes";

import { Text } from "../ui";
import { LevelBars } from "./LevelBars";

export function InputBadge(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const status = useObservable(useServices().microphone.status);
  const name = t("microphone.phoneMic");

  return (
    <View accessible aria-label={t("microphone.inputLabel", { name })} style={styles.badge}>
      {status === "listening" ? (
        <LevelBars height={14} color="inTune" />
      ) : (
        <MicOffIcon size={16} color={palette.secondaryLabel} />
      )}
      <Text
        variant="captionStrong"
        color="secondaryLabel"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
      >
        {name}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  badge: {
    ...CORNERS.full,
    height: 32,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.card,
  },
}));
