import TimerIcon from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Glass, Text, Touchable } from "@/components/ui";
import { CORNERS, createStylesHook, usePalette } from "@/themes";

interface ShutterButtonProps {
  remainingS: number | null;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  remainingS,
  isDisabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const isBusy = remainingS !== null;

  return (
    <Touchable
      accessibilityLabel={t("neck.camera.takePicture")}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      // The default styles are translucent, which `Glass` does not support.
      pressedStyle={styles.pressed}
      disabledStyle={null}
    >
      <Glass style={styles.ring}>
        <View style={[styles.disc, isDisabled && !isBusy && styles.disabledDisc]}>
          {!isBusy && <TimerIcon size={26} color={palette.background} />}
          {isBusy && remainingS > 0 && (
            <Text variant="largeTitle" color="background" maxFontSizeMultiplier={1}>
              {remainingS}
            </Text>
          )}
          {remainingS === 0 && <ActivityIndicator color={palette.background} />}
        </View>
      </Glass>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  ring: { ...CORNERS.full, padding: 6 },
  disc: {
    ...CORNERS.full,
    width: 58,
    height: 58,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.label,
  },
  disabledDisc: { opacity: 0.4 },
  pressed: { transform: [{ scale: 0.92 }] },
}));
