import { screen } from "@testing-library/react-native";

import { createDeviceCameraService } from "@/services/camera/deviceCameraService";
import { DEFAULT_NECK_SCENE, getNeckInput, renderNeck } from "@dev/camera/renderNeck";
import { cameraState } from "@test/expoCameraMock";
import { createProServices } from "@test/proServices";
import { pressControl } from "@test/renderApp";

import { requirePictureStripModule } from "../../../../modules/truepeg-picture-strip";
import { measureWithCamera, openNeckRelief } from "./helpers";

jest.mock("expo-camera", () => jest.requireActual("@test/expoCameraMock"));
jest.mock("../../../../modules/truepeg-picture-strip");

it("acceptance 12: no image file exists after neck relief is measured", async () => {
  requirePictureStripModule.mockReturnValue({
    readLuma: async ({ width }, height) =>
      renderNeck({ ...DEFAULT_NECK_SCENE, width, height }).pixels,
    encodeDataUri: async () => "data:image/jpeg;base64,AAAA",
    getFocalLengthPx: async () => getNeckInput(DEFAULT_NECK_SCENE).focalLengthPx,
  });
  const services = { ...createProServices(), camera: createDeviceCameraService() };
  const { store } = await openNeckRelief({ services });

  await measureWithCamera();
  expect(screen.getByTestId("relief-value")).toHaveTextContent("0.20 mm");
  await pressControl("Save to log");

  expect(cameraState.writtenFiles).toEqual([]);
  expect(cameraState.unreleasedPictures.size).toBe(0);
  expect(JSON.stringify(store.getState())).not.toContain("data:image");
});
