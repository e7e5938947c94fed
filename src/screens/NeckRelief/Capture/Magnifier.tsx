import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import { Text } from "@/components/ui";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { Point } from "@/lib/geometry";
import type { PictureStrip } from "@/services/camera/CameraService";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

import type { MarkedFret } from "./markers";

/** The width of the whole magnified picture, which makes a fret about 17 points wide. */
const MIN_MAGNIFIED_WIDTH = 3000;

interface MagnifierProps {
  fret: MarkedFret;
  strip: PictureStrip;
  /** The string's top edge at the marker. */
  centerPx: Point;
}

export function Magnifier({ fret, strip, centerPx }: MagnifierProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewport, handleLayout] = useLayoutSize();
  // A tablet's taller viewport is magnified further, so that it shows half of the strip's height.
  const scale = Math.max(
    MIN_MAGNIFIED_WIDTH / strip.image.width,
    (2 * viewport.height) / strip.image.height,
  );
  const layout = {
    width: strip.image.width * scale,
    height: strip.image.height * scale,
    transform: [{ translateX: -centerPx.x * scale }, { translateY: -centerPx.y * scale }],
  };

  return (
    <View style={styles.magnifier}>
      <View onLayout={handleLayout} style={styles.viewport}>
        <Image source={{ uri: strip.dataUri }} style={[styles.picture, layout]} />
        <View style={styles.centerLine} />
      </View>
      <Text
        variant="caption"
        color="secondaryLabel"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
        style={styles.caption}
      >
        {t(`neck.markers.hints.fret${fret}`)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  magnifier: { ...CORNERS.md, flex: 1, overflow: "hidden", backgroundColor: palette.fill },
  viewport: { flex: 1, alignItems: "center", overflow: "hidden" },
  picture: { position: "absolute", left: "50%", top: "30%" },
  centerLine: { flex: 1, width: 2, backgroundColor: palette.inTune },
  caption: { padding: SPACING.xs },
}));
