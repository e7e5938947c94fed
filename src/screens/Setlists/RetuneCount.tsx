import type { ReactElement } from "react";
import { View } from "react-native";

import { HStack, Text } from "@/components/ui";
import { createStylesHook, MAX_FONT_SCALE } from "@/themes";

import type { SetOverview } from "./useSetOverview";

/** Also the legend for the colour of a retune in `TuningChart`. */
export function RetuneCount({ overview }: { overview: SetOverview }): ReactElement {
  const styles = useStyles();
  const hasRetunes = overview.retuneIndexes.size > 0;

  return (
    <HStack gap="xs">
      {hasRetunes && <View style={styles.swatch} />}
      <Text
        variant="captionStrong"
        color={hasRetunes ? "warning" : "secondaryLabel"}
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      >
        {overview.retuneSummary}
      </Text>
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  swatch: { width: 10, height: 10, borderRadius: 3, backgroundColor: palette.warning },
}));
