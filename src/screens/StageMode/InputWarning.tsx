import UnplugIcon from "lucide-react-native/icons/unplug";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useInputName } from "@/components/input/useInputName";
import { HStack } from "@/components/ui";
import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import type { InputRemoval } from "@/services/audioInput/inputRouter";
import { CORNERS, createStylesHook, SPACING, usePalette } from "@/themes";

import { StageText } from "./StageText";

/** Shows from the removal of the input in use until another input replaces the fallback. */
export function InputWarning(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const { microphone } = useServices();
  const getInputName = useInputName();
  const activeInput = useObservable(microphone.activeInput);
  const [removal, setRemoval] = useState<InputRemoval | null>(null);
  useEffect(() => microphone.subscribeToInputRemoval(setRemoval), [microphone]);
  if (removal?.fallbackInput.id !== activeInput.id) return null;

  const cause = removal.removedInput.kind === "bluetooth" ? "unavailable" : "unplugged";
  return (
    <HStack accessible role="alert" aria-live="assertive" gap="md" style={styles.warning}>
      <UnplugIcon size={24} color={palette.background} />
      <View style={styles.text}>
        <StageText fontSize={18} color="background" numberOfLines={2}>
          {t(`microphone.removal.${cause}`, { name: getInputName(removal.removedInput) })}
        </StageText>
        <StageText variant="calloutStrong" fontSize={16} color="background" numberOfLines={1}>
          {t("microphone.inputLabel", { name: getInputName(activeInput) })}
        </StageText>
      </View>
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  warning: {
    ...CORNERS.md,
    marginBottom: SPACING.xs,
    paddingVertical: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md,
    backgroundColor: palette.danger,
  },
  text: { flex: 1 },
}));
