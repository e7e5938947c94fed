import { mergeStoredEntries } from "@/store/rootReducer";

import { createLargeState } from "../sampleData/largeState";
import { createChoiceControl, type DevContext, type DevControl } from "./DevControl";

export function createLargeStateControls({ services, store }: DevContext): DevControl[] {
  return [
    createChoiceControl({
      name: "data",
      label: "All data",
      options: ["unchanged", "large"],
      applyValue(value) {
        if (value === "large")
          store.dispatch(mergeStoredEntries(createLargeState(services.clock.getNowMs())));
      },
    }),
  ];
}
