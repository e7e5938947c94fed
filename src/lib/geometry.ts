export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the screen point at `radius` from `center`. `angleDeg` is clockwise from straight up. */
export function getPolarPoint(center: Point, radius: number, angleDeg: number): Point {
  const angleRad = toRadians(angleDeg);
  return { x: center.x + radius * Math.sin(angleRad), y: center.y - radius * Math.cos(angleRad) };
}
