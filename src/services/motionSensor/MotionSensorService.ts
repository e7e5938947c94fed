import type { Unsubscribe } from "@/lib/emitter";
import type { Tilt } from "@/lib/neck/tilt";

export interface MotionSensorService {
  /** The sensor runs only while it has a listener. */
  subscribeToTilt: (listener: (tilt: Tilt) => void) => Unsubscribe;
}
