import { render } from "@testing-library/react-native";
import { createRef } from "react";

import { Camera, cameraState } from "@test/expoCameraMock";

import { requirePictureStripModule } from "../../../../modules/truepeg-picture-strip";
import { createDeviceCameraService } from "../deviceCameraService";

jest.mock("expo-camera", () => jest.requireActual("@test/expoCameraMock"));
jest.mock("../../../../modules/truepeg-picture-strip");

const PIXELS = new Uint8Array(8);

function renderPreview(moduleOverrides = {}) {
  requirePictureStripModule.mockReturnValue({
    readLuma: async () => PIXELS,
    encodeDataUri: async () => "data:image/jpeg;base64,AAAA",
    getFocalLengthPx: async (pictureWidth) => 0.75 * pictureWidth,
    ...moduleOverrides,
  });
  const { Preview } = createDeviceCameraService();
  const ref = createRef();
  render(<Preview ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current;
}

it("returns a strip of the picture's full width", async () => {
  expect(await renderPreview().captureStrip()).toEqual({
    image: { pixels: PIXELS, width: 4032, height: 504 },
    dataUri: "data:image/jpeg;base64,AAAA",
    focalLengthPx: 3024,
  });
});

it("releases the picture", async () => {
  await renderPreview().captureStrip();

  expect(cameraState.unreleasedPictures.size).toBe(0);
});

it("releases the picture when the native module fails", async () => {
  const camera = renderPreview({ readLuma: () => Promise.reject(new Error("out of memory")) });

  await expect(camera.captureStrip()).rejects.toThrow("out of memory");

  expect(cameraState.unreleasedPictures.size).toBe(0);
});

it.each([
  ["granted", { granted: true, canAskAgain: true }],
  ["undetermined", { granted: false, canAskAgain: true }],
  ["denied", { granted: false, canAskAgain: false }],
])("reports the permission as %s for %j", async (expectedStatus, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValueOnce(response);

  expect(await createDeviceCameraService().getPermission()).toBe(expectedStatus);
});

it("reports a refused prompt as denied", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });

  expect(await createDeviceCameraService().requestPermission()).toBe("denied");
});
