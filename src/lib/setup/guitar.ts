export const GUITAR_TYPES = ["guitar", "bass", "other"] as const;
export type GuitarType = (typeof GUITAR_TYPES)[number];

export const GUITAR_STYLES = ["electric", "steelString", "classical"] as const;
export type GuitarStyle = (typeof GUITAR_STYLES)[number];

/** The winding of a steel set, or a nylon set. */
export const STRING_MATERIALS = ["nickel", "bronze", "nylon"] as const;
export type StringMaterial = (typeof STRING_MATERIALS)[number];

/**
 * The first four have a sliding saddle per string. An `archtop` bridge is held by the strings and
 * moves only as a whole. An `acoustic` bridge has one saddle in a slot, which does not slide.
 */
export const BRIDGE_TYPES = [
  "fixed",
  "tuneOMatic",
  "tremolo",
  "lockingTremolo",
  "archtop",
  "acoustic",
] as const;
export type BridgeType = (typeof BRIDGE_TYPES)[number];

export const PICKUP_POSITIONS = ["neck", "middle", "bridge"] as const;
export type PickupPosition = (typeof PICKUP_POSITIONS)[number];

/** The class of instrument that setup targets and restringing guides are written for. */
export type SetupClass = GuitarStyle | "bass";

export interface GuitarKind {
  type: GuitarType;
  style: GuitarStyle;
}

export function getSetupClass({ type, style }: GuitarKind): SetupClass {
  return type === "bass" ? "bass" : style;
}
