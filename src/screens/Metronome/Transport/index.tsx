import PlayIcon from "lucide-react-native/icons/play";
import SquareIcon from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Touchable } from "@/components/ui";
import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import { CORNERS, createStylesHook, MIN_TARGET_SIZE, SPACING, usePalette } from "@/themes";

import { useStartMetronome } from "../useStartMetronome";
import { TempoStepButton } from "./TempoStepButton";

/** `vertical` stands beside the dial, and is no higher than the smallest dial. */
const LAYOUTS = {
  horizontal: { flexDirection: "row", gap: SPACING.xl, playSize: 82, stepSize: 56 },
  vertical: {
    flexDirection: "column-reverse",
    gap: SPACING.xs,
    playSize: 68,
    stepSize: MIN_TARGET_SIZE,
  },
} as const;

export function Transport({ orientation }: { orientation: keyof typeof LAYOUTS }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const { metronome } = useServices();
  const isPlaying = useObservable(metronome.isPlaying);
  const startMetronome = useStartMetronome();
  const Icon = isPlaying ? SquareIcon : PlayIcon;
  const { flexDirection, gap, playSize, stepSize } = LAYOUTS[orientation];

  return (
    <View style={[styles.transport, { flexDirection, gap }]}>
      <TempoStepButton direction="slower" size={stepSize} />
      <Touchable
        accessibilityLabel={isPlaying ? t("metronome.stop") : t("metronome.start")}
        hasHaptic
        onPress={isPlaying ? metronome.stop : startMetronome}
        style={[styles.playButton, { width: playSize, height: playSize }]}
        pressedStyle={styles.pressed}
      >
        <Icon size={30} color={palette.background} fill={palette.background} />
      </Touchable>
      <TempoStepButton direction="faster" size={stepSize} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  transport: { alignItems: "center" },
  playButton: {
    ...CORNERS.full,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.label,
  },
  pressed: { transform: [{ scale: 0.94 }] },
}));
