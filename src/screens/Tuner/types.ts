import type { AdjustmentId } from "./adjustments/useAdjustments";
import type { TunerSession } from "./useTunerSession";

export interface ModeProps {
  session: TunerSession;
  onOpenAdjustment: (adjustmentId: AdjustmentId) => void;
}
