import type { Size } from "@/hooks/useLayoutSize";
import { getPolarPoint, type Point } from "@/lib/geometry";
import { createRange } from "@/lib/math";

/** In the drawing's own units. */
export const DIAL = {
  width: 336,
  minWidth: 222,
  height: 176,
  pivot: { x: 168, y: 200 },
  radius: 146,
  labelRadius: 177,
  labelMargin: 28,
};

const TICKS_PER_SIDE = 10;

export interface Dial {
  scale: number;
  /** The needle's angle at either end of the scale. */
  maxAngleDeg: number;
}

/** A narrow face gets a narrower sweep, so that the dial still fills its height. */
export function fitDial({ width, height }: Size): Dial {
  const scale = Math.min(width / DIAL.minWidth, height / DIAL.height);
  const endLabelX = Math.min(width / scale, DIAL.width) / 2 - DIAL.labelMargin;
  return { scale, maxAngleDeg: (Math.asin(endLabelX / DIAL.labelRadius) * 180) / Math.PI };
}

export function getDialPoint(dial: Dial, deflection: number, radius: number): Point {
  return getPolarPoint(DIAL.pivot, radius, deflection * dial.maxAngleDeg);
}

export type DeflectionRange = [start: number, end: number];

export function createArcPath(dial: Dial, range: DeflectionRange, radius: number): string {
  const [start, end] = range.map((deflection) => getDialPoint(dial, deflection, radius));
  return `M${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
}

export function createScalePath(dial: Dial, majorDeflections: number[]): string {
  const ticks = createRange(-TICKS_PER_SIDE, TICKS_PER_SIDE + 1).map((tickIndex) => {
    const deflection = tickIndex / TICKS_PER_SIDE;
    const [inner, outer] = [0, majorDeflections.includes(deflection) ? 17 : 9].map((length) =>
      getDialPoint(dial, deflection, DIAL.radius + length),
    );
    return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
  });
  return createArcPath(dial, [-1, 1], DIAL.radius) + ticks.join("");
}
