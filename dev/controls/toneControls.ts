import { VOICE_IDS } from "@/data/voices";

import { createChoiceControl, type DevContext, type DevControl } from "./DevControl";

export function createToneControls({ services }: DevContext): DevControl[] {
  return [
    createChoiceControl({
      name: "missingVoice",
      label: "Missing voice",
      options: ["none", ...VOICE_IDS],
      applyValue(value) {
        services.tonePlayer.state.missingSamplePattern =
          value === "none" ? null : new RegExp(value);
      },
    }),
  ];
}
