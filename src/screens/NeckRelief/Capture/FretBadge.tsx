import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";
import { CORNERS, createStylesHook } from "@/themes";

export const FRET_BADGE_SIZE = 34;

export function FretBadge({ fret }: { fret: number }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.badge}>
      <Text variant="bodyStrong" color="background" maxFontSizeMultiplier={1}>
        {fret}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  badge: {
    ...CORNERS.full,
    width: FRET_BADGE_SIZE,
    height: FRET_BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.inTune,
  },
}));
