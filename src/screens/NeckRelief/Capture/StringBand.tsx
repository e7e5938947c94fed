import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TourTarget } from "@/components/tour";
import { STRIP_ASPECT_RATIO } from "@/services/camera/CameraService";
import { createStylesHook, LIGHT_PALETTE } from "@/themes";

import { FRET_BADGE_SIZE, FretBadge } from "./FretBadge";
import { MARKED_FRETS, type MarkerPositions } from "./markers";

/** Dims the preview outside the middle half of the strip that will be measured. */
export function StringBand({ guidePositions }: { guidePositions: MarkerPositions }): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={styles.mask}>
        {MARKED_FRETS.map((fret) => (
          <View key={fret} style={[styles.guide, { left: `${100 * guidePositions[fret]}%` }]}>
            <FretBadge fret={fret} />
            <View style={styles.guideLine} />
          </View>
        ))}
      </View>
      <TourTarget name="band" style={styles.band} />
      <View style={styles.mask} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  // The dark palettes' backdrop hides a neck that is still outside the band.
  mask: { flex: 1, backgroundColor: LIGHT_PALETTE.backdrop },
  band: {
    width: "100%",
    aspectRatio: 2 * STRIP_ASPECT_RATIO,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: palette.inTune,
  },
  guide: {
    position: "absolute",
    bottom: 0,
    marginLeft: -FRET_BADGE_SIZE / 2,
    alignItems: "center",
  },
  guideLine: { width: 2, height: 10, backgroundColor: palette.inTune },
}));
