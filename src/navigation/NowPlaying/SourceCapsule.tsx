import SquareIcon from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Glass, Text, Touchable } from "@/components/ui";
import { createStylesHook, MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING, usePalette } from "@/themes";

import type { PlayingSource } from "./usePlayingSources";

const CAPSULE_HEIGHT = 48;
const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.fixedControl };

interface SourceCapsuleProps extends PlayingSource {
  /** Set when it shares the row with another capsule. */
  isCompact: boolean;
}

export function SourceCapsule({
  title,
  detail,
  shortDetail,
  isCompact,
  icon: Icon,
  open,
  stop,
}: SourceCapsuleProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();

  return (
    <Glass style={styles.capsule}>
      <Touchable
        accessibilityLabel={t("nowPlaying.open", { title, detail })}
        onPress={() => open()}
        style={[styles.summary, isCompact && styles.compactSummary]}
      >
        <Icon size={20} color={palette.inTune} />
        {isCompact ? (
          <Text
            variant="captionStrong"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
          >
            {shortDetail}
          </Text>
        ) : (
          <View style={styles.text}>
            <Text variant="calloutStrong" {...SINGLE_LINE}>
              {title}
            </Text>
            <Text variant="caption" color="secondaryLabel" isTabular {...SINGLE_LINE}>
              {detail}
            </Text>
          </View>
        )}
      </Touchable>
      <Touchable
        accessibilityLabel={t("nowPlaying.stop", { title })}
        hasHaptic
        onPress={() => stop()}
        style={styles.stopButton}
      >
        <View style={styles.stopDisc}>
          <SquareIcon size={13} color={palette.background} fill={palette.background} />
        </View>
      </Touchable>
    </Glass>
  );
}

const useStyles = createStylesHook((palette) => ({
  capsule: {
    flex: 1,
    maxWidth: 488,
    height: CAPSULE_HEIGHT,
    flexDirection: "row",
    borderRadius: CAPSULE_HEIGHT / 2,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm + 2,
    paddingLeft: SPACING.lg,
  },
  compactSummary: { gap: SPACING.xs + 2, paddingLeft: SPACING.md },
  text: { flex: 1 },
  stopButton: { width: MIN_TARGET_SIZE + 2, alignItems: "center", justifyContent: "center" },
  stopDisc: { padding: 9.5, borderRadius: 16, backgroundColor: palette.label },
}));
