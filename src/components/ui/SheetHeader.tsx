import { LinearGradient } from "expo-linear-gradient";
import XIcon from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { applyOpacity, CORNERS, createStylesHook, SPACING, usePalette } from "@/themes";

import { Glass } from "./Glass";
import { IconButton } from "./IconButton";
import { ScreenHeader } from "./ScreenHeader";

interface SheetHeaderProps {
  title: string;
  action?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, action, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const transparentSheet = applyOpacity(palette.sheet, 0);

  return (
    <View style={styles.header}>
      <Glass style={styles.background} opaqueStyle={styles.opaqueBackground} />
      <LinearGradient colors={[transparentSheet, palette.sheet]} style={styles.background} />
      <View style={styles.handle} />
      <ScreenHeader
        title={title}
        leading={
          <IconButton
            icon={XIcon}
            accessibilityLabel={t("common.close")}
            onPress={() => onClose()}
          />
        }
        trailing={action}
      />
      <LinearGradient colors={[palette.sheet, transparentSheet]} style={styles.contentFade} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { paddingTop: 6, paddingHorizontal: SPACING.lg },
  background: { position: "absolute", inset: 0, pointerEvents: "none" },
  opaqueBackground: { backgroundColor: palette.card },
  handle: {
    ...CORNERS.full,
    width: 36,
    height: 4,
    alignSelf: "center",
    backgroundColor: palette.track,
  },
  contentFade: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: -SPACING.sm,
    height: SPACING.sm,
    pointerEvents: "none",
  },
}));
