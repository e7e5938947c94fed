import type { BridgeType, GuitarKind, PickupPosition } from "@/lib/setup/guitar";

export interface DrawnGuitar extends GuitarKind {
  stringCount: number;
  bridgeType: BridgeType;
  pickupPositions: PickupPosition[];
}

/** The guitar from the front, with its body to the left and its bass side at the top. */
export const GUITAR_SIZE = { width: 240, height: 84 };
export const CENTER_Y = GUITAR_SIZE.height / 2;
export const BRIDGE_X = 34;
export const MAX_NUT_X = 204;

export type BodyShape = "doubleCutaway" | "singleCutaway" | "hollow";

export function getNutX({ type }: DrawnGuitar): number {
  return type === "bass" ? MAX_NUT_X : 186;
}

export function getBodyShape({ type, style, bridgeType }: DrawnGuitar): BodyShape {
  if (style !== "electric" || bridgeType === "archtop") return "hollow";
  const hasFixedBridge = bridgeType === "fixed" || bridgeType === "tuneOMatic";
  return hasFixedBridge && type !== "bass" ? "singleCutaway" : "doubleCutaway";
}
