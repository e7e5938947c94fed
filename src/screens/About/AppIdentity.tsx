import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";

import { AppVersion } from "@/components/AppVersion";
import { Text, VStack } from "@/components/ui";
import { useIsWideScreen } from "@/hooks/useIsWideScreen";
import { createStylesHook, SPACING } from "@/themes";

export function AppIdentity(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWideScreen = useIsWideScreen();

  return (
    <VStack gap="xs" align="center" style={styles.container}>
      <Image
        source={require("../../../assets/icons/icon.png")}
        style={[styles.icon, isWideScreen && styles.largeIcon]}
      />
      <Text variant="largeTitle">{t("about.appName")}</Text>
      <Text isCentered>{t("about.tagline")}</Text>
      <AppVersion />
    </VStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { paddingVertical: SPACING.lg },
  icon: {
    width: 104,
    height: 104,
    marginBottom: SPACING.sm,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: palette.track,
  },
  largeIcon: { width: 280, height: 280, marginBottom: SPACING.xl, borderRadius: 64 },
}));
