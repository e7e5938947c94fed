import { Component } from "react";

export const cameraState = {
  /** Files that expo-camera 57 would have written to the app's cache directory. */
  writtenFiles: [] as string[],
  unreleasedPictures: new Set(),
};

function writeFile() {
  const uri = `file:///cache/Camera/${cameraState.writtenFiles.length}.jpg`;
  cameraState.writtenFiles.push(uri);
  return { uri, width: 4032, height: 3024 };
}

export class CameraView extends Component {
  componentDidMount() {
    this.props.onCameraReady();
  }

  async takePictureAsync({ pictureRef, skipProcessing } = {}) {
    if (skipProcessing || !pictureRef) return writeFile();

    const picture = {
      width: 4032,
      height: 3024,
      savePictureAsync: async () => writeFile(),
      release: () => cameraState.unreleasedPictures.delete(picture),
    };
    cameraState.unreleasedPictures.add(picture);
    return picture;
  }

  render() {
    return null;
  }
}

export const Camera = {
  getCameraPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
};
