export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** Returns the screen point at `radius` from `center`. `angleDeg` is clockwise from straight up. */
export function getPolarPoint(center: Point, radius: number, angleDeg: number): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(angleRad), y: center.y - radius * Math.cos(angleRad) };
}
