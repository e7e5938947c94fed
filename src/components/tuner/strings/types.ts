import type { Tuning } from "@/data/instruments";
import type { Target } from "@/lib/tuner/targets";

import type { TunerProps } from "../useTunerSelectors";

export interface StringSelectorProps extends TunerProps {
  /** Gives the courses and the instrument to draw. */
  tuning: Tuning;
  /** One target for each of `tuning.notes`. */
  strings: Target[];
  lockedStringIndex: number | null;
  onLockChange: (stringIndex: number | null) => void;
}
