import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HStack, Text } from "@/components/ui";
import { listFingerPositions, type Voicing } from "@/lib/chords/voicing";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

/** Names the fingers that the diagram of `voicing` numbers. */
export function FingerLegend({ voicing }: { voicing: Voicing }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fingerNames = t("chords.fingers", { returnObjects: true });

  return (
    <HStack gap="md" justify="center" isWrapping style={styles.legend}>
      {listFingerPositions(voicing).map(({ finger, firstStringIndex, lastStringIndex }) => {
        const name = fingerNames[finger - 1];
        return (
          <HStack key={finger} accessible gap="xs">
            <View style={styles.badge}>
              <Text variant="captionStrong" maxFontSizeMultiplier={1}>
                {finger}
              </Text>
            </View>
            <Text
              variant="caption"
              color="secondaryLabel"
              maxFontSizeMultiplier={MAX_FONT_SCALE.control}
            >
              {firstStringIndex === lastStringIndex ? name : t("chords.barreFinger", { name })}
            </Text>
          </HStack>
        );
      })}
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  legend: { rowGap: SPACING.xs },
  badge: {
    ...CORNERS.full,
    width: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.highlight,
  },
}));
