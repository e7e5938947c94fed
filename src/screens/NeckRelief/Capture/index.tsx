import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";

import { KeepAwake } from "@/components/KeepAwake";
import { useSetting } from "@/hooks/useAppStore";
import { useIsScreenFocused } from "@/hooks/useIsScreenFocused";
import { useObservable } from "@/hooks/useObservable";
import { useOrientationLock } from "@/hooks/useOrientationLock";
import { useServices } from "@/hooks/useServices";
import { measureNeck, type NeckMeasurement, type NeckResult } from "@/lib/neck";
import type { Curve } from "@/lib/neck/curves";
import { calculateElevationDeg, traceString } from "@/lib/neck/elevation";
import { calculateReading } from "@/lib/neck/fretGeometry";
import { combineMeasurements } from "@/lib/neck/relief";
import type { PictureStrip } from "@/services/camera/CameraService";
import type { Guitar } from "@/store/profiles/selectors";
import { PaletteContext, useDarkPalette } from "@/themes";

import type { NewReading } from "../useReliefSession";
import { MarkerEditor } from "./MarkerEditor";
import { getGuidePositions, getMarkerColumns, type MarkerPositions } from "./markers";
import { type CaptureProblem, ProblemView } from "./ProblemView";
import { Viewfinder } from "./Viewfinder";

interface Picture {
  strip: PictureStrip;
  pitchDeg: number;
  getStringRowPx: Curve;
}

interface CaptureProps {
  guitar: Guitar;
  onMeasured: (reading: NewReading) => void;
}

function measurePicture(
  { strip, pitchDeg }: Picture,
  markers: MarkerPositions,
  guitar: Guitar,
): NeckResult {
  const { image, focalLengthPx } = strip;
  const input = {
    ...getMarkerColumns(markers, image.width),
    focalLengthPx,
    scaleLengthMm: guitar.scaleLengthMm,
    gaugeInch: guitar.gauges[0],
  };
  return measureNeck(image, {
    ...input,
    sensorElevationDeg: calculateElevationDeg(image, input, pitchDeg),
  });
}

/** Takes and measures pictures in landscape, until two consecutive ones agree. */
export function Capture(props: CaptureProps): ReactElement {
  const palette = useDarkPalette();
  useOrientationLock("landscape");

  // The light palette's marks are too dark to show on a silhouette.
  return (
    <PaletteContext value={palette}>
      <StatusBar hidden />
      <KeepAwake />
      <CaptureStep {...props} />
    </PaletteContext>
  );
}

function CaptureStep({ guitar, onMeasured }: CaptureProps): ReactElement | null {
  const isFocused = useIsScreenFocused();
  const isInForeground = useObservable(useServices().system.isInForeground);
  const guidePositions = getGuidePositions(useSetting("isLeftHanded"));
  const [markers, setMarkers] = useState(guidePositions);
  const [picture, setPicture] = useState<Picture | null>(null);
  const [problem, setProblem] = useState<CaptureProblem | null>(null);
  const [previousMeasurement, setPreviousMeasurement] = useState<NeckMeasurement | null>(null);

  function showPicture(strip: PictureStrip, pitchDeg: number): void {
    const input = {
      ...getMarkerColumns(markers, strip.image.width),
      scaleLengthMm: guitar.scaleLengthMm,
    };
    setPicture({ strip, pitchDeg, getStringRowPx: traceString(strip.image, input) });
  }

  function showViewfinder(): void {
    setPicture(null);
    setProblem(null);
  }

  function submitPicture(markedPicture: Picture): void {
    const result = measurePicture(markedPicture, markers, guitar);
    if (result.status === "rejected") return setProblem(result.reason);

    setPreviousMeasurement(result);
    if (!previousMeasurement) return showViewfinder();

    const gapsMm = combineMeasurements(previousMeasurement, result);
    if (!gapsMm) return setProblem("picturesDisagree");

    const fit = {
      strip: markedPicture.strip,
      landmarks: result.landmarks,
      gapsMm,
      correctionsMm: [0, 0, 0],
    };
    onMeasured({ method: "camera", ...calculateReading(gapsMm), fit });
  }

  if (problem)
    return (
      <ProblemView
        problem={problem}
        onRetake={showViewfinder}
        onMoveMarkers={() => setProblem(null)}
      />
    );
  if (picture) {
    return (
      <MarkerEditor
        strip={picture.strip}
        getStringRowPx={picture.getStringRowPx}
        markers={markers}
        onChange={setMarkers}
        onRetake={showViewfinder}
        onSubmit={() => submitPicture(picture)}
      />
    );
  }
  // Unmounting the viewfinder stops the camera, the motion sensor and the timer.
  if (!isFocused || !isInForeground) return null;
  return (
    <Viewfinder
      pictureNumber={previousMeasurement ? 2 : 1}
      guidePositions={guidePositions}
      onCapture={showPicture}
      onError={() => setProblem("cameraFailed")}
    />
  );
}
