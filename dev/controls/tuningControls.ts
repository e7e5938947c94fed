import { setTuning } from "@/store/tuning/operations";

import type { DevContext, DevControl } from "./DevControl";

export function createTuningControls({ store }: DevContext): DevControl[] {
  return [
    {
      name: "tuningId",
      label: "Tuning id",
      options: [],
      applyValue(tuningId) {
        if (tuningId !== "") store.dispatch(setTuning(tuningId));
      },
    },
  ];
}
