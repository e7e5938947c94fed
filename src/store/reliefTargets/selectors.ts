import { getSetupTargets } from "@/lib/setup/targets";
import type { LengthRange } from "@/lib/units/parseLength";

import type { Profile } from "../profiles/slice";
import type { RootState } from "../rootReducer";

export function selectReliefTarget(state: RootState, profile: Profile): LengthRange {
  return state.reliefTargets[profile.id] ?? getSetupTargets(profile).relief;
}
