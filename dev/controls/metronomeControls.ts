import { savePreset } from "@/store/metronome/presetsSlice";

import { SAMPLE_PRESETS } from "../sampleData/metronome";
import { createChoiceControl, type DevContext, type DevControl } from "./DevControl";

export function createMetronomeControls({ services, store }: DevContext): DevControl[] {
  return [
    createChoiceControl({
      name: "phoneCall",
      label: "Phone call",
      options: ["none", "active"],
      applyValue(value) {
        services.tickScheduler.state.isBusy = value === "active";
        services.tonePlayer.state.isBusy = value === "active";
        if (value === "active") services.mediaControls.requestStop();
      },
    }),
    createChoiceControl({
      name: "presets",
      label: "Metronome presets",
      options: ["unchanged", "sample"],
      applyValue(value) {
        if (value === "sample")
          SAMPLE_PRESETS.forEach((preset) => store.dispatch(savePreset(preset)));
      },
    }),
  ];
}
