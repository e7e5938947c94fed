import { setCurrentProfile } from "@/store/profiles/selectionSlice";
import { saveProfile } from "@/store/profiles/slice";

import { SAMPLE_GUITARS } from "../sampleData/guitars";
import { createChoiceControl, type DevContext, type DevControl } from "./DevControl";

export function createGuitarControls({ store }: DevContext): DevControl[] {
  return [
    createChoiceControl({
      name: "guitar",
      label: "Add a sample guitar",
      options: ["none", "electric", "steelString", "classical", "bass"],
      applyValue(name) {
        if (name === "none") return;
        store.dispatch(saveProfile(SAMPLE_GUITARS[name]));
        store.dispatch(setCurrentProfile(SAMPLE_GUITARS[name].id));
      },
    }),
  ];
}
