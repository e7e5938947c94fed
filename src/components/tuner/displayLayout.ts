import type { Target } from "@/lib/tuner/targets";

import type { TunerProps } from "./useTunerSelectors";

/** The needle, LED and wave displays share these units, so that switching moves nothing else. */
export const DISPLAY_SIZE = { width: 360, height: 196 } as const;

export interface ReadoutProps extends TunerProps {
  /** Shown dimmed while no note sounds. */
  lockedTarget?: Target;
}

export interface DisplayProps extends ReadoutProps {
  /** Points per unit of the drawing. */
  scale: number;
}
