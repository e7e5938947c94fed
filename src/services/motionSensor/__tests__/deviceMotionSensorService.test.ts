import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";

import { createDeviceMotionSensorService } from "../deviceMotionSensorService";

jest.mock("expo-sensors", () => ({
  Accelerometer: {
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

it.each([
  ["ios", { x: -0.9945, y: 0, z: 0.1045 }],
  ["android", { x: 0.9945, y: 0, z: -0.1045 }],
])("reports a camera that points 6° up on %s", (platform, acceleration) => {
  jest.replaceProperty(Platform, "OS", platform);
  const listener = jest.fn();
  createDeviceMotionSensorService().subscribeToTilt(listener);

  Accelerometer.addListener.mock.lastCall[0](acceleration);

  expect(listener.mock.lastCall[0].pitchDeg).toBeCloseTo(6, 1);
});

it("stops the sensor on unsubscribe", () => {
  const unsubscribe = createDeviceMotionSensorService().subscribeToTilt(jest.fn());

  unsubscribe();

  expect(Accelerometer.addListener.mock.results[0].value.remove).toHaveBeenCalled();
});
