import { useNavigation } from "@react-navigation/native";
import PlayIcon from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Touchable } from "@/components/ui";
import type { Setlist } from "@/store/setlists/schema";
import { CORNERS, createStylesHook, SPACING, usePalette } from "@/themes";

export const PLAY_BUTTON_SIZE = 48;

interface PlayButtonProps {
  setlist: Setlist;
  canResume: boolean;
  isPrimary: boolean;
}

/** Opens Stage Mode from the top right corner of a setlist's card. */
export function PlayButton({ setlist, canResume, isPrimary }: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const styles = useStyles();
  const { id: setlistId, name } = setlist;
  const color = isPrimary ? palette.background : palette.label;

  return (
    <Touchable
      accessibilityLabel={t(canResume ? "setlists.resume.label" : "setlists.playLabel", { name })}
      hasHaptic
      onPress={() => navigation.navigate("StageMode", { setlistId })}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <PlayIcon size={18} color={color} fill={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    ...CORNERS.full,
    position: "absolute",
    top: SPACING.md,
    right: SPACING.md,
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.fill,
  },
  primary: { backgroundColor: palette.label },
}));
