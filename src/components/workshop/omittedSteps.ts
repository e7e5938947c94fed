import type { Profile } from "@/store/profiles/slice";

type OptionalStep = "relief" | "pickups" | "saddles";

/** Returns the steps that adjust a part which the guitar does not have. */
export function listOmittedSteps({
  hasTrussRod,
  pickupPositions,
  bridgeType,
}: Profile): OptionalStep[] {
  const steps: OptionalStep[] = [];
  if (!hasTrussRod) steps.push("relief");
  if (pickupPositions.length === 0) steps.push("pickups");
  if (bridgeType === "acoustic") steps.push("saddles");
  return steps;
}
