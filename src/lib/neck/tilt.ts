import { toDegrees } from "@/lib/geometry";

/** The attitude of a phone that rests on a long edge. */
export interface Tilt {
  /** The rear camera's angle above the horizon. */
  pitchDeg: number;
  /** The long edge's angle from the horizontal, clockwise as the player sees the screen. */
  rollDeg: number;
}

export const TARGET_PITCH_DEG = 6.5;
/** With the string in the preview's band, the elevation stays inside `ELEVATION_RANGE_DEG`. */
export const TILT_TOLERANCE_DEG = 2.5;
const MAX_STANDING_ANGLE_DEG = 35;

type TiltStatus = "level" | "notOnLongEdge" | "rolled" | "pitchTooLow" | "pitchTooHigh";

/** `up` is in the portrait device's axes: x to the right, y to the top, z out of the screen. */
export function calculateTilt(up: { x: number; y: number; z: number }): Tilt {
  return {
    pitchDeg: toDegrees(Math.atan2(-up.z, Math.hypot(up.x, up.y))),
    rollDeg: toDegrees(Math.atan2(up.x < 0 ? -up.y : up.y, Math.abs(up.x))),
  };
}

export function getTiltStatus({ pitchDeg, rollDeg }: Tilt): TiltStatus {
  if (Math.max(Math.abs(pitchDeg), Math.abs(rollDeg)) > MAX_STANDING_ANGLE_DEG)
    return "notOnLongEdge";
  if (Math.abs(rollDeg) > TILT_TOLERANCE_DEG) return "rolled";
  if (pitchDeg < TARGET_PITCH_DEG - TILT_TOLERANCE_DEG) return "pitchTooLow";
  if (pitchDeg > TARGET_PITCH_DEG + TILT_TOLERANCE_DEG) return "pitchTooHigh";
  return "level";
}
