import type { ComponentType, Ref } from "react";

import type { LumaImage } from "@/lib/neck";

import type { PermissionRequester } from "../permission";

/** Width over height. A string in the preview's band stays inside the strip at 3° of roll. */
export const STRIP_ASPECT_RATIO = 8;

/** The full width of an upright picture, around its centre row. It exists only in memory. */
export interface PictureStrip {
  image: LumaImage;
  focalLengthPx: number;
  dataUri: string;
}

export interface CameraHandle {
  /** Call it after `onReady`. Rejects when the camera delivers no picture. */
  captureStrip: () => Promise<PictureStrip>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService extends PermissionRequester {
  /** Fills its parent with the main rear camera, which runs while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
