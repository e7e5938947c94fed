import PlayIcon from "lucide-react-native/icons/play";
import SquareIcon from "lucide-react-native/icons/square";
import VolumeIcon from "lucide-react-native/icons/volume-2";
import MutedIcon from "lucide-react-native/icons/volume-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HStack, Slider, Touchable } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { updateTool } from "@/store/tones/slice";
import { CORNERS, createStylesHook, SPACING, usePalette } from "@/themes";

import { useIsShortScreen } from "./useIsShortScreen";
import type { TonePlayback } from "./useTonePlayback";

const HEIGHT = { tall: 60, short: 46 };

export function Transport({ playback }: { playback: TonePlayback }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const styles = useStyles();
  const { sound, isPlaying, playSound, stopSound } = playback;
  const height = useIsShortScreen() ? HEIGHT.short : HEIGHT.tall;
  const ButtonIcon = isPlaying ? SquareIcon : PlayIcon;
  const SpeakerIcon = sound.volume === 0 ? MutedIcon : VolumeIcon;

  return (
    <HStack gap="md">
      <HStack isFlexible style={[styles.volume, { height }]}>
        <SpeakerIcon size={20} color={palette.secondaryLabel} />
        <Slider
          accessibilityLabel={t("tones.volume")}
          value={Math.round(sound.volume * 100)}
          minimumValue={0}
          maximumValue={100}
          step={2}
          onValueChange={(percent) =>
            dispatch(updateTool({ tool: sound.tool, volume: percent / 100 }))
          }
        />
      </HStack>
      <Touchable
        accessibilityLabel={isPlaying ? t("tones.stop") : t("tones.play")}
        hasHaptic
        onPress={isPlaying ? stopSound : playSound}
        style={[styles.button, { width: height, height }]}
      >
        <ButtonIcon size={22} color={palette.background} fill={palette.background} />
      </Touchable>
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  volume: {
    ...CORNERS.full,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.card,
  },
  button: {
    ...CORNERS.full,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.label,
  },
}));
