import type { Tilt } from "@/lib/neck/tilt";
import type { Unsubscribe } from "@/lib/observable";

export interface MotionSensorService {
  /** The sensor runs only while it has a listener. */
  subscribeToTilt: (listener: (tilt: Tilt) => void) => Unsubscribe;
}
