import { Camera, CameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import { requirePictureStripModule } from "../../../modules/truepeg-picture-strip";
import {
  type CameraPreviewProps,
  type CameraService,
  type PictureStrip,
  STRIP_ASPECT_RATIO,
} from "./CameraService";

export function createDeviceCameraService(): CameraService {
  const stripModule = requirePictureStripModule();

  async function captureStrip(view: CameraView | null): Promise<PictureStrip> {
    if (!view) throw new Error("captureStrip was called after the preview unmounted");

    // expo-camera writes a file without `pictureRef`, and on Android also with `skipProcessing`.
    const picture = await view.takePictureAsync({ pictureRef: true, quality: 1 });
    try {
      const { width } = picture;
      const height = Math.round(width / STRIP_ASPECT_RATIO);
      return {
        image: { pixels: await stripModule.readLuma(picture, height), width, height },
        dataUri: await stripModule.encodeDataUri(picture, height),
        focalLengthPx: await stripModule.getFocalLengthPx(width),
      };
    } finally {
      picture.release();
    }
  }

  function Preview({ ref, onReady, onError }: CameraPreviewProps): ReactElement {
    const viewRef = useRef<CameraView>(null);
    useImperativeHandle(ref, () => ({ captureStrip: () => captureStrip(viewRef.current) }), []);

    return (
      <CameraView
        ref={viewRef}
        // Without this, iOS orients the picture as portrait while the system's rotation lock is on.
        responsiveOrientationWhenOrientationLocked
        onCameraReady={onReady}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return {
    Preview,
    async getPermission() {
      const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
      if (granted) return "granted";
      return canAskAgain ? "undetermined" : "denied";
    },
    async requestPermission() {
      const { granted } = await Camera.requestCameraPermissionsAsync();
      return granted ? "granted" : "denied";
    },
  };
}
