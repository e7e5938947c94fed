import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TourTarget } from "@/components/tour";
import { Glass, HStack, Text } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useObservableSelector } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import { getTiltStatus, type Tilt } from "@/lib/neck/tilt";
import { createObservable } from "@/lib/observable";
import type { CameraHandle, PictureStrip } from "@/services/camera/CameraService";
import { CORNERS, MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from "@/themes";

import { CaptureFrame } from "./CaptureFrame";
import { LevelGuide } from "./LevelGuide";
import type { MarkerPositions } from "./markers";
import { ShutterButton } from "./ShutterButton";
import { StringBand } from "./StringBand";
import { useCountdown } from "./useCountdown";

const TIMER_DURATION_S = 2;
/** The initial tilt, until the sensor's first sample. */
const FLAT_TILT: Tilt = { pitchDeg: -90, rollDeg: 0 };

interface ViewfinderProps {
  pictureNumber: 1 | 2;
  guidePositions: MarkerPositions;
  onCapture: (strip: PictureStrip, pitchDeg: number) => void;
  onError: () => void;
}

export function Viewfinder({
  pictureNumber,
  guidePositions,
  onCapture,
  onError,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { camera, motionSensor } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [tilt] = useState(() => createObservable(FLAT_TILT));
  const tiltStatus = useObservableSelector(tilt, getTiltStatus);

  useEffect(() => motionSensor.subscribeToTilt(tilt.setValue), [motionSensor, tilt]);

  const { remainingS, startCountdown } = useCountdown(TIMER_DURATION_S, () => {
    const { pitchDeg } = tilt.getValue();
    cameraRef.current?.captureStrip().then((strip) => onCapture(strip, pitchDeg), onError);
  });
  const hint = t(
    remainingS === null
      ? `neck.camera.hints.picture${pictureNumber}`
      : "neck.camera.hints.countdown",
  );
  useAnnouncement(hint);

  const title = (
    <Glass accessible role="heading" style={styles.hint}>
      <Text
        variant="captionStrong"
        color="secondaryLabel"
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
      >
        {t("neck.camera.pictureNumber", { number: pictureNumber })}
      </Text>
      <Text variant="calloutStrong" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
        {hint}
      </Text>
    </Glass>
  );
  const background = (
    <>
      <camera.Preview ref={cameraRef} onReady={() => setIsCameraReady(true)} onError={onError} />
      <StringBand guidePositions={guidePositions} />
    </>
  );

  return (
    <CaptureFrame
      title={title}
      background={background}
      tour={{ id: "NeckCamera", steps: t("neck.camera.tour", { returnObjects: true }) }}
    >
      <View style={styles.spacer} />
      <HStack justify="space-between">
        <TourTarget name="level" style={styles.levelGuide}>
          <LevelGuide tilt={tilt} />
        </TourTarget>
        <TourTarget name="shutter">
          <ShutterButton
            remainingS={remainingS}
            // A tap shakes the phone out of level for a moment, so a small tilt must not disable it.
            isDisabled={!isCameraReady || tiltStatus === "notOnLongEdge"}
            onPress={startCountdown}
          />
        </TourTarget>
      </HStack>
    </CaptureFrame>
  );
}

const styles = StyleSheet.create({
  hint: {
    ...CORNERS.xl,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  spacer: { flex: 1 },
  levelGuide: { flexShrink: 1 },
});
