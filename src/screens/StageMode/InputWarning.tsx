import UnplugIcon from "lucide-react-native/icons/unplug";
import { type ReactElement, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useInputName } from "@/components/input/useInputName";
import { HStack } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { InputRemoval } from "@/services/audioInput/inputRouter";
import { CORNERS, createStylesHook, SPACING, usePalette } from "@/themes";

import { StageScaleContext, StageText } from "./StageText";

/** The header keeps its height on a small phone, so the warning shrinks less than the song. */
const MIN_SCALE = 0.88;

export function InputWarning({ removal }: { removal: InputRemoval }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const getInputName = useInputName();
  const scale = Math.max(use(StageScaleContext), MIN_SCALE);
  const connection = removal.removedInput.kind === "bluetooth" ? "bluetooth" : "cable";
  const warning = t(`stage.inputWarning.${connection}`);
  useAnnouncement(warning);

  return (
    <StageScaleContext value={scale}>
      <HStack accessible role="alert" justify="center" style={styles.warning}>
        <UnplugIcon size={22 * scale} color={palette.background} />
        <View style={styles.text}>
          <StageText fontSize={17} color="background" numberOfLines={1} adjustsFontSizeToFit>
            {warning}
          </StageText>
          <StageText variant="calloutStrong" fontSize={14} color="background" numberOfLines={1}>
            {t("microphone.inputLabel", { name: getInputName(removal.fallbackInput) })}
          </StageText>
        </View>
      </HStack>
    </StageScaleContext>
  );
}

const useStyles = createStylesHook((palette) => ({
  warning: {
    ...CORNERS.full,
    flex: 1,
    alignSelf: "stretch",
    paddingVertical: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    backgroundColor: palette.danger,
  },
  text: { flexShrink: 1 },
}));
