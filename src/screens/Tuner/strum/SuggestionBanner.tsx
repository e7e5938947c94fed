import AudioLinesIcon from "lucide-react-native/icons/audio-lines";
import XIcon from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet } from "react-native";

import { Button, Card, HStack, Text, Touchable } from "@/components/ui";
import type { Tuning } from "@/data/instruments";
import { useSpringValue } from "@/hooks/useAnimatedValue";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { selectSuggestedTuning } from "@/store/strum/selectors";
import { dismissSuggestion } from "@/store/strum/suggestionSlice";
import { setTuning } from "@/store/tuning/operations";
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING, usePalette } from "@/themes";

export function SuggestionBanner(): ReactNode {
  const tuning = useAppSelector(selectSuggestedTuning);
  return tuning && <Banner tuning={tuning} />;
}

/** Inserts a no-break space, so that the D of "Drop D" does not wrap alone. */
function joinLastWord(name: string): string {
  return name.replace(/ (?=\S+$)/, "\u00a0");
}

function Banner({ tuning }: { tuning: Tuning }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const opacity = useSpringValue(1, 0);
  const name = useInstrumentNames().getTuningName(tuning);
  const { prefix, suffix } = t("strum.suggestion", { returnObjects: true });

  useAnnouncement(prefix + name + suffix);

  return (
    <Animated.View style={{ opacity }}>
      <Card style={styles.banner}>
        <HStack isFlexible>
          <AudioLinesIcon size={20} color={palette.inTune} />
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}>
            {prefix}
            <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}>
              {joinLastWord(name)}
            </Text>
            {suffix}
          </Text>
        </HStack>
        <Button
          label={t("strum.suggestion.switch")}
          isCompact
          onPress={() => dispatch(setTuning(tuning.id))}
        />
        <Touchable
          accessibilityLabel={t("strum.suggestion.dismiss")}
          onPress={() => dispatch(dismissSuggestion())}
          style={styles.dismiss}
        >
          <XIcon size={18} color={palette.secondaryLabel} />
        </Touchable>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
    paddingRight: 0,
  },
  dismiss: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
