import type { ReactElement } from "react";
import { View } from "react-native";

import { HStack, Text } from "@/components/ui";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

import { RetuneCount } from "./RetuneCount";
import type { SetOverview } from "./useSetOverview";

/** Fills a tablet's line. */
const MAX_TITLE_COUNT = 12;
const MAX_TUNING_COUNT = 3;

/** A line of the songs that come next, and a line of the set's tunings. */
export function CompactOverview({ overview }: { overview: SetOverview }): ReactElement {
  const styles = useStyles();
  const { entries, currentIndex, tunings } = overview;
  const titles = entries
    .slice(currentIndex, currentIndex + MAX_TITLE_COUNT)
    .map(({ song }) => song.title);
  const tags = tunings.slice(0, MAX_TUNING_COUNT).map(({ name }) => name);
  if (tunings.length > MAX_TUNING_COUNT) tags.push(`+${tunings.length - MAX_TUNING_COUNT}`);

  return (
    <>
      <Text variant="callout" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
        {titles.join(" · ")}
      </Text>
      <HStack justify="space-between" isWrapping>
        <HStack gap="xs" isWrapping style={styles.tags}>
          {tags.map((tag, index) => (
            <View key={index} style={styles.tag}>
              <Text
                variant="captionStrong"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE.control}
              >
                {tag}
              </Text>
            </View>
          ))}
        </HStack>
        <RetuneCount overview={overview} />
      </HStack>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  tags: { flexShrink: 1 },
  tag: {
    ...CORNERS.full,
    flexShrink: 1,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.xs,
    backgroundColor: palette.fill,
  },
}));
