import { useNavigation } from "@react-navigation/native";
import KeyboardIcon from "lucide-react-native/icons/keyboard";
import XIcon from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TourTarget } from "@/components/tour";
import { HStack, IconButton, ProgressBar, Text } from "@/components/ui";
import { createRange } from "@/lib/math";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

import { InputWarning } from "./InputWarning";
import { useInputRemoval } from "./useInputRemoval";

/** With more songs, a segment would be no wider than its gap on a small phone. */
const MAX_SEGMENT_COUNT = 32;

const TITLE_PROPS = {
  variant: "headline",
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_FONT_SCALE.fixedControl,
} as const;

interface StageHeaderProps {
  name: string;
  index: number;
  songCount: number;
  onOpenPedalSheet: () => void;
}

/** An input warning replaces the title, so that it takes no height from the tuner. */
export function StageHeader({
  name,
  index,
  songCount,
  onOpenPedalSheet,
}: StageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const removal = useInputRemoval();
  const position = t("stage.position", { number: index + 1, total: songCount });

  return (
    <View>
      <HStack style={styles.bar}>
        <IconButton
          icon={XIcon}
          accessibilityLabel={t("stage.leave")}
          onPress={navigation.goBack}
        />
        {removal ? (
          <InputWarning removal={removal} />
        ) : (
          <HStack accessible gap="xs" justify="center" isFlexible>
            <Text {...TITLE_PROPS}>{name}</Text>
            <Text {...TITLE_PROPS} isTabular style={styles.position}>
              · {position}
            </Text>
          </HStack>
        )}
        <TourTarget name="pedal">
          <IconButton
            icon={KeyboardIcon}
            accessibilityLabel={t("stage.pedal.title")}
            onPress={onOpenPedalSheet}
          />
        </TourTarget>
      </HStack>
      {songCount > MAX_SEGMENT_COUNT ? (
        <ProgressBar ratio={(index + 1) / songCount} color="label" accessibilityLabel={position} />
      ) : (
        <HStack gap="xs">
          {createRange(0, songCount).map((songIndex) => (
            <View key={songIndex} style={[styles.segment, songIndex <= index && styles.filled]} />
          ))}
        </HStack>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { paddingVertical: SPACING.sm },
  position: { flexShrink: 0 },
  segment: { ...CORNERS.full, flex: 1, height: 4, backgroundColor: palette.highlight },
  filled: { backgroundColor: palette.label },
}));
