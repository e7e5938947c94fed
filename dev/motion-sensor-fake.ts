import type { Tilt } from "@/lib/neck/tilt";
import { createObservable, type MutableObservable } from "@/lib/observable";
import type { MotionSensorService } from "@/services/motionSensor/MotionSensorService";

export const PHONE_TILTS = {
  level: { pitchDeg: 6, rollDeg: 0.3 },
  upright: { pitchDeg: 0, rollDeg: 0.3 },
  reclined: { pitchDeg: 15, rollDeg: 0.3 },
  rolled: { pitchDeg: 6, rollDeg: 6 },
  flat: { pitchDeg: -90, rollDeg: 0 },
} satisfies Record<string, Tilt>;

export interface FakeMotionSensorService extends MotionSensorService {
  tilt: MutableObservable<Tilt>;
}

export function createFakeMotionSensorService(): FakeMotionSensorService {
  const tilt = createObservable(PHONE_TILTS.level);

  return {
    tilt,
    subscribeToTilt(listener) {
      listener(tilt.getValue());
      return tilt.subscribe(listener);
    },
  };
}
