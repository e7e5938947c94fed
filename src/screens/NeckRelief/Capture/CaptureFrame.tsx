import { useNavigation } from "@react-navigation/native";
import XIcon from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ReplayTourButton, type Tour, useTour } from "@/components/tour";
import { HStack, IconButton, VStack } from "@/components/ui";
import { createStylesHook, MIN_TARGET_SIZE, SPACING } from "@/themes";

interface CaptureFrameProps {
  title: ReactNode;
  tour?: Tour;
  /** Fills the window, also outside the safe area. */
  background?: ReactNode;
  children: ReactNode;
}

/** The frame of the landscape steps, which need the window's full width. */
export function CaptureFrame({
  title,
  tour,
  background,
  children,
}: CaptureFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { replayTour } = useTour(tour);
  const safeArea = {
    paddingTop: Math.max(insets.top, SPACING.md),
    paddingRight: Math.max(insets.right, SPACING.lg),
    paddingBottom: Math.max(insets.bottom, SPACING.md),
    paddingLeft: Math.max(insets.left, SPACING.lg),
  };

  return (
    <View style={styles.screen}>
      {background}
      <VStack gap="sm" isFlexible style={safeArea}>
        <HStack>
          <IconButton
            icon={XIcon}
            accessibilityLabel={t("common.close")}
            onPress={navigation.goBack}
          />
          <HStack justify="center" isFlexible>
            {title}
          </HStack>
          <View style={styles.helpButton}>{tour && <ReplayTourButton onPress={replayTour} />}</View>
        </HStack>
        {children}
      </VStack>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  helpButton: { width: MIN_TARGET_SIZE },
}));
