import type { Profile } from "@/store/profiles/slice";
import { FULL_SETUP_STEPS, type FullSetupStep } from "@/types/fullSetupSteps";
import type { RootStackParamList } from "@/types/routes";

export const STEP_ROUTES = {
  tune: "GuitarTuner",
  relief: "NeckRelief",
  action: "Saddles",
  pickups: "PickupBalance",
  saddles: "Saddles",
  map: "IntonationMap",
} as const satisfies Record<FullSetupStep, keyof RootStackParamList>;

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

export function listSteps(profile: Profile): FullSetupStep[] {
  const omittedSteps: FullSetupStep[] = listOmittedSteps(profile);
  return FULL_SETUP_STEPS.filter((step) => !omittedSteps.includes(step));
}
