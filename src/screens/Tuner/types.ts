import type { TunerSession } from "@/components/tuner/useStringTuner";

import type { AdjustmentId } from "./adjustments/useAdjustments";
import type { StrumSession } from "./strum/useStrumSession";

export interface ModeProps {
  session: TunerSession;
  strum: StrumSession;
  onOpenAdjustment: (adjustmentId: AdjustmentId) => void;
}
