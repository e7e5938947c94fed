import type { Point, Rect } from "../geometry";
import { clamp } from "../math";

/** Space between a control and the edge of its spotlight. */
const SPOTLIGHT_PADDING = 6;

/** Space between the spotlight and the callout, which holds the arrow. */
const CALLOUT_GAP = 14;

/** Keeps the arrow clear of the callout's rounded corners. */
const ARROW_INSET = 28;

/** The minimum fits the progress and both buttons on one line. */
const CALLOUT_WIDTH = { minimum: 260, maximum: 340 };

interface CalloutPlacement extends Point {
  /** On the callout's edge, relative to the callout. */
  arrow: Point;
}

/** Returns `target` with padding, clipped to `frame`. */
export function getSpotlightRect(target: Rect, frame: Rect): Rect {
  const clampX = (x: number): number => clamp(x, frame.x, frame.x + frame.width);
  const clampY = (y: number): number => clamp(y, frame.y, frame.y + frame.height);
  const x = clampX(target.x - SPOTLIGHT_PADDING);
  const y = clampY(target.y - SPOTLIGHT_PADDING);

  return {
    x,
    y,
    width: clampX(target.x + target.width + SPOTLIGHT_PADDING) - x,
    height: clampY(target.y + target.height + SPOTLIGHT_PADDING) - y,
  };
}

/** Landscape `bounds` have little height, so there the callout narrows to fit beside `spotlight`. */
export function calculateCalloutWidth(spotlight: Rect, bounds: Rect): number {
  const leftWidth = spotlight.x - bounds.x;
  const rightWidth = bounds.width - leftWidth - spotlight.width;
  const sideWidth = Math.floor(Math.max(leftWidth, rightWidth) - CALLOUT_GAP);
  const fitsBeside = bounds.width > bounds.height && sideWidth >= CALLOUT_WIDTH.minimum;
  return Math.min(CALLOUT_WIDTH.maximum, fitsBeside ? sideWidth : bounds.width);
}

/** Positions a callout inside `bounds`, on the side where it covers the least of `spotlight`. */
export function positionCallout(
  spotlight: Rect,
  { width, height }: Pick<Rect, "width" | "height">,
  bounds: Rect,
): CalloutPlacement {
  const maxX = bounds.x + bounds.width - width;
  const maxY = bounds.y + bounds.height - height;

  const centerX = spotlight.x + spotlight.width / 2;
  const x = clamp(centerX - width / 2, bounds.x, maxX);
  const arrowX = clamp(centerX - x, ARROW_INSET, width - ARROW_INSET);
  const belowY = Math.max(spotlight.y + spotlight.height + CALLOUT_GAP, bounds.y);
  const aboveY = Math.min(spotlight.y - CALLOUT_GAP - height, maxY);
  const below = { x, y: Math.min(belowY, maxY), arrow: { x: arrowX, y: 0 } };
  const above = { x, y: Math.max(aboveY, bounds.y), arrow: { x: arrowX, y: height } };
  const overlapBelow = belowY - below.y;
  const overlapAbove = above.y - aboveY;
  if (overlapBelow === 0) return below;
  if (overlapAbove === 0) return above;

  const centerY = spotlight.y + spotlight.height / 2;
  const y = clamp(centerY - height / 2, bounds.y, maxY);
  const arrowY = clamp(centerY - y, ARROW_INSET, height - ARROW_INSET);
  const rightX = Math.max(spotlight.x + spotlight.width + CALLOUT_GAP, bounds.x);
  const leftX = Math.min(spotlight.x - CALLOUT_GAP - width, maxX);
  if (rightX <= maxX) return { x: rightX, y, arrow: { x: 0, y: arrowY } };
  if (leftX >= bounds.x) return { x: leftX, y, arrow: { x: width, y: arrowY } };

  return overlapBelow <= overlapAbove ? below : above;
}
