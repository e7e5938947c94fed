import { shiftByCents } from "@/lib/music/cents";

/** A clean, sustained pluck `offsetCents` from `frequencyHz`. */
export function createTestPluck(frequencyHz, offsetCents = 0, overrides = {}) {
  return {
    pitch: { frequencyHz: shiftByCents(frequencyHz, offsetCents), spreadCents: 0 },
    levelDb: -20,
    sustainMs: 1100,
    isClipped: false,
    ...overrides,
  };
}
