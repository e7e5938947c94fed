import type { AdjustmentId } from "./adjustments/useAdjustments";
import type { StrumSession } from "./strum/useStrumSession";
import type { TunerSession } from "./useTunerSession";

export interface ModeProps {
  session: TunerSession;
  strum: StrumSession;
  onOpenAdjustment: (adjustmentId: AdjustmentId) => void;
}
