import { getPolarPoint, type Point } from "@/lib/geometry";

import { DISPLAY_SIZE } from "../displayLayout";

/** The drawing's own units. The display scales them to its size. */
export const GAUGE = { ...DISPLAY_SIZE, pivot: { x: 180, y: 226 }, radius: 202 } as const;

export const GAUGE_VIEW_BOX = `0 0 ${GAUGE.width} ${GAUGE.height}`;

export const TICKS_PER_SIDE = 25;
export const MAX_ANGLE_DEG = 51;

export function getScalePoint(deflection: number, radius: number): Point {
  return getPolarPoint(GAUGE.pivot, radius, deflection * MAX_ANGLE_DEG);
}

export function isMajorTick(tickIndex: number): boolean {
  return tickIndex % 5 === 0;
}

/** Returns one SVG path for the ticks at `tickIndexes`, which count from the centre. */
export function createTickPath(tickIndexes: number[]): string {
  const segments = tickIndexes.map((tickIndex) => {
    const deflection = tickIndex / TICKS_PER_SIDE;
    const outer = getScalePoint(deflection, GAUGE.radius);
    const inner = getScalePoint(deflection, GAUGE.radius - (isMajorTick(tickIndex) ? 21 : 11));
    return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
  });
  return segments.join("");
}
