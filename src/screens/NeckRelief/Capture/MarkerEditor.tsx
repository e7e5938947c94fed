import type { Dispatch, ReactElement, SetStateAction } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import { TourTarget } from "@/components/tour";
import { Button, HStack, Text } from "@/components/ui";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { clamp } from "@/lib/math";
import type { Curve } from "@/lib/neck/curves";
import { type PictureStrip, STRIP_ASPECT_RATIO } from "@/services/camera/CameraService";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

import { DragHandle } from "../DragHandle";
import { CaptureFrame } from "./CaptureFrame";
import { FRET_BADGE_SIZE, FretBadge } from "./FretBadge";
import { Magnifier } from "./Magnifier";
import { MARKED_FRETS, type MarkedFret, type MarkerPositions } from "./markers";

/** Keeps a marker's whole touch target inside the strip. */
const MIN_EDGE_DISTANCE = 0.03;
const ACCESSIBILITY_STEP_DISTANCE = 4;

interface MarkerEditorProps {
  strip: PictureStrip;
  getStringRowPx: Curve;
  markers: MarkerPositions;
  onChange: Dispatch<SetStateAction<MarkerPositions>>;
  onRetake: () => void;
  onSubmit: () => void;
}

export function MarkerEditor({
  strip,
  getStringRowPx,
  markers,
  onChange,
  onRetake,
  onSubmit,
}: MarkerEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useNumberFormat();
  const [{ width }, handleLayout] = useLayoutSize({ width: 750, height: 0 });

  function moveMarker(fret: MarkedFret, distance: number): void {
    onChange((positions) => ({
      ...positions,
      [fret]: clamp(positions[fret] + distance / width, MIN_EDGE_DISTANCE, 1 - MIN_EDGE_DISTANCE),
    }));
  }

  const title = (
    <Text
      role="heading"
      variant="headline"
      isCentered
      maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
    >
      {t("neck.markers.title")}
    </Text>
  );

  return (
    <CaptureFrame
      title={title}
      tour={{ id: "NeckMarkers", steps: t("neck.markers.tour", { returnObjects: true }) }}
    >
      <TourTarget
        name="magnifiers"
        style={[styles.magnifiers, markers[1] > markers[12] && styles.reversed]}
      >
        {MARKED_FRETS.map((fret) => {
          const x = markers[fret] * strip.image.width;
          return (
            <Magnifier
              key={fret}
              fret={fret}
              strip={strip}
              centerPx={{ x, y: getStringRowPx(x) }}
            />
          );
        })}
      </TourTarget>
      <TourTarget name="strip">
        <View onLayout={handleLayout} style={styles.track}>
          <Image source={{ uri: strip.dataUri }} style={styles.strip} />
          {MARKED_FRETS.map((fret) => (
            <DragHandle
              key={fret}
              axis="x"
              accessibilityLabel={t("neck.markers.marker", { fret })}
              accessibilityValue={`${formatNumber(100 * markers[fret], 1)}%`}
              stepDistance={ACCESSIBILITY_STEP_DISTANCE}
              onMove={(distance) => moveMarker(fret, distance)}
              style={[styles.marker, { left: markers[fret] * width }]}
            >
              <View style={styles.markerLine} />
              <FretBadge fret={fret} />
            </DragHandle>
          ))}
        </View>
      </TourTarget>
      <HStack>
        <Button
          variant="secondary"
          isCompact
          isFlexible
          label={t("neck.markers.retake")}
          onPress={onRetake}
        />
        <Button isCompact isFlexible label={t("neck.markers.measure")} onPress={onSubmit} />
      </HStack>
    </CaptureFrame>
  );
}

const useStyles = createStylesHook((palette) => ({
  magnifiers: { flex: 1, flexDirection: "row", gap: SPACING.sm },
  reversed: { flexDirection: "row-reverse" },
  track: { paddingBottom: FRET_BADGE_SIZE / 2 },
  strip: { ...CORNERS.md, width: "100%", aspectRatio: STRIP_ASPECT_RATIO },
  marker: { top: 0, bottom: 0 },
  markerLine: { flex: 1, width: 2, backgroundColor: palette.inTune },
}));
