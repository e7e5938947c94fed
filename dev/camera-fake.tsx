import { weakMapMemoize } from "@reduxjs/toolkit";
import { type ReactElement, useEffect, useImperativeHandle } from "react";
import { Image, StyleSheet, View } from "react-native";

import { useObservable } from "@/hooks/useObservable";
import { createObservable, type MutableObservable } from "@/lib/observable";
import {
  type CameraPreviewProps,
  type CameraService,
  type PictureStrip,
  STRIP_ASPECT_RATIO,
} from "@/services/camera/CameraService";

import { encodeBitmapDataUri } from "./camera/encodeBitmap";
import { DEFAULT_NECK_SCENE, getNeckInput, type NeckScene, renderNeck } from "./camera/renderNeck";
import { createFakePermissionRequester, type FakePermissionRequester } from "./permission-fake";

/** An 8 MP sensor. */
const PICTURE_SIZE = { width: 3264, height: 3264 / STRIP_ASPECT_RATIO };
const PREVIEW_SIZE = { width: 1200, height: 200 };

export interface FakeCameraService extends CameraService, FakePermissionRequester {
  /** Another app holds the camera. */
  isBusy: MutableObservable<boolean>;
  /** Changes the neck in front of the lens, or its lighting. */
  updateScene: (changes: Partial<NeckScene>) => void;
}

function renderStrip(scene: NeckScene): PictureStrip {
  const image = renderNeck(scene);
  return {
    image,
    focalLengthPx: getNeckInput(scene).focalLengthPx,
    dataUri: encodeBitmapDataUri(image),
  };
}

const renderPicture = weakMapMemoize((scene: NeckScene) =>
  renderStrip({ ...scene, ...PICTURE_SIZE }),
);
const renderPreview = weakMapMemoize((scene: NeckScene) =>
  renderStrip({ ...scene, ...PREVIEW_SIZE, noiseLuma: 0 }),
);

export function createFakeCameraService(): FakeCameraService {
  const scene = createObservable(DEFAULT_NECK_SCENE);
  const isBusy = createObservable(false);

  async function captureStrip(): Promise<PictureStrip> {
    return renderPicture(scene.getValue());
  }

  function Preview({ ref, onReady, onError }: CameraPreviewProps): ReactElement {
    const currentScene = useObservable(scene);
    const reportStatus = useObservable(isBusy) ? onError : onReady;
    const { dataUri } = renderPreview(currentScene);
    useImperativeHandle(ref, () => ({ captureStrip }), []);
    useEffect(() => reportStatus(), [reportStatus]);

    const luma = currentScene.backgroundLuma;
    return (
      <View style={[styles.preview, { backgroundColor: `rgb(${luma}, ${luma}, ${luma})` }]}>
        <Image source={{ uri: dataUri }} style={styles.neck} />
      </View>
    );
  }

  return {
    ...createFakePermissionRequester("granted"),
    Preview,
    isBusy,
    updateScene: (changes) => scene.setValue({ ...scene.getValue(), ...changes }),
  };
}

const styles = StyleSheet.create({
  preview: { ...StyleSheet.absoluteFill, justifyContent: "center" },
  neck: { width: "100%", aspectRatio: PREVIEW_SIZE.width / PREVIEW_SIZE.height },
});
