import { type Point, toDegrees } from "../geometry";
import { calculateModulo } from "../math";
import { BPM_RANGE, clampBpm } from "./tempo";

const DEGREES_PER_BPM = 1;
const CENTER_BPM = (BPM_RANGE.minimum + BPM_RANGE.maximum) / 2;

/** Nearer to the centre than this, a small movement would sweep a large angle. */
const MIN_TURN_RADIUS = 28;

/** Returns the angle of `bpm` on the dial, clockwise from straight up. */
export function calculateDialAngleDeg(bpm: number): number {
  return (bpm - CENTER_BPM) * DEGREES_PER_BPM;
}

function calculatePointAngleDeg({ x, y }: Point): number {
  return toDegrees(Math.atan2(x, -y));
}

/**
 * Returns the unrounded tempo after a finger moves `from` one point `to` another, both relative to
 * the dial's centre. Turning is relative, so the tempo never jumps to where the finger lands.
 */
export function calculateTurnedBpm(bpm: number, from: Point, to: Point): number {
  if ([from, to].some(({ x, y }) => Math.hypot(x, y) < MIN_TURN_RADIUS)) return bpm;

  const differenceDeg = calculatePointAngleDeg(to) - calculatePointAngleDeg(from);
  const turnDeg = calculateModulo(differenceDeg + 180, 360) - 180;
  return clampBpm(bpm + turnDeg / DEGREES_PER_BPM);
}
