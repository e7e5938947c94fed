import type { ReliefVerdict } from "@/lib/neck/relief";
import type { ColorName } from "@/themes";

export const VERDICT_COLORS: Record<ReliefVerdict, ColorName> = {
  onTarget: "inTune",
  nearTarget: "label",
  aboveTarget: "outOfTune",
  belowTarget: "outOfTune",
};
