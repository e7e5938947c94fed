import type { ReactNode } from "react";

import { ChipStrip } from "@/components/ChipStrip";
import { Chip } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsPrecisionOn } from "@/store/scale/selectors";

import { PrecisionChip } from "../DisplayControls";
import { type AdjustmentListProps, useAdjustments } from "./useAdjustments";

/** Keeps whatever moves the targets in sight in Simple mode. */
export function ActiveAdjustments({ onOpen }: AdjustmentListProps): ReactNode {
  const adjustments = useAdjustments().filter((adjustment) => adjustment.isActive);
  const isPrecisionOn = useAppSelector(selectIsPrecisionOn);
  if (adjustments.length === 0 && !isPrecisionOn) return null;

  return (
    <ChipStrip tourTargetName="adjustments">
      {adjustments.map(({ id, summary }) => (
        <Chip key={id} label={summary} onPress={() => onOpen(id)} />
      ))}
      {isPrecisionOn && <PrecisionChip />}
    </ChipStrip>
  );
}
