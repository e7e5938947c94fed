import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import MicOffIcon from "lucide-react-native/icons/mic-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import {
  CORNERS,
  createStylesHook,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  SPACING,
  usePalette,
} from "@/themes";

import { InputPickerSheet } from "../input/InputPickerSheet";
import { useInputName } from "../input/useInputName";
import { Text, Touchable } from "../ui";
import { LevelBars } from "./LevelBars";

/** Names the active input, and opens the input picker. */
export function InputBadge(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const { microphone } = useServices();
  const status = useObservable(microphone.status);
  const getInputName = useInputName();
  const name = getInputName(useObservable(microphone.activeInput));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Inputs are listed at the start of capture, which needs the permission.
  const hasInputList = status === "listening" || status === "failed" || status === "idle";

  return (
    <>
      <Touchable
        accessibilityLabel={t("microphone.inputLabel", { name })}
        disabled={!hasInputList}
        onPress={() => setIsPickerOpen(true)}
        style={styles.target}
      >
        <View style={styles.badge}>
          <View>
            {status === "listening" ? (
              <LevelBars height={14} color="inTune" />
            ) : (
              <MicOffIcon size={16} color={palette.secondaryLabel} />
            )}
          </View>
          <Text
            variant="captionStrong"
            color="secondaryLabel"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
            style={styles.name}
          >
            {name}
          </Text>
          <View>
            <ChevronDownIcon size={14} color={palette.secondaryLabel} />
          </View>
        </View>
      </Touchable>
      <InputPickerSheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: { minHeight: MIN_TARGET_SIZE, flexShrink: 1, justifyContent: "center" },
  badge: {
    ...CORNERS.full,
    height: 32,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.card,
  },
  name: { flexShrink: 1 },
}));
