import { listOmittedSteps } from "@/components/workshop/omittedSteps";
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

export function listSteps(profile: Profile): FullSetupStep[] {
  const omittedSteps: FullSetupStep[] = listOmittedSteps(profile);
  return FULL_SETUP_STEPS.filter((step) => !omittedSteps.includes(step));
}
