import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";

import { calculateTilt } from "@/lib/neck/tilt";

import type { MotionSensorService } from "./MotionSensorService";

const UPDATE_INTERVAL_MS = 100;

export function createDeviceMotionSensorService(): MotionSensorService {
  // At rest, the vector points down on iOS and up on Android.
  const upSign = Platform.OS === "ios" ? -1 : 1;

  return {
    subscribeToTilt(listener) {
      Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = Accelerometer.addListener(({ x, y, z }) =>
        listener(calculateTilt({ x: upSign * x, y: upSign * y, z: upSign * z })),
      );
      return () => subscription.remove();
    },
  };
}
