import PlayIcon from "lucide-react-native/icons/play";
import SquareIcon from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HStack, Touchable } from "@/components/ui";
import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import { CORNERS, createStylesHook, usePalette } from "@/themes";

import { useStartMetronome } from "../useStartMetronome";
import { TempoStepButton } from "./TempoStepButton";

export function Transport(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const { metronome } = useServices();
  const isPlaying = useObservable(metronome.isPlaying);
  const startMetronome = useStartMetronome();
  const Icon = isPlaying ? SquareIcon : PlayIcon;

  return (
    <HStack gap="xl">
      <TempoStepButton direction="slower" />
      <Touchable
        accessibilityLabel={isPlaying ? t("metronome.stop") : t("metronome.start")}
        hasHaptic
        onPress={isPlaying ? metronome.stop : startMetronome}
        style={styles.playButton}
        pressedStyle={styles.pressed}
      >
        <Icon size={30} color={palette.background} fill={palette.background} />
      </Touchable>
      <TempoStepButton direction="faster" />
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  playButton: {
    ...CORNERS.full,
    width: 82,
    height: 82,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.label,
  },
  pressed: { transform: [{ scale: 0.94 }] },
}));
