import { STANDARD_GUITAR_TUNING } from "@/data/instruments";
import { calculateNoteHz, parseNote } from "@/lib/music/note";
import { parseDecimal } from "@/lib/text/decimal";

import { createSilence, createTone, type Signal } from "../audio/synthesis";
import { createTuningDemo } from "../audio/tuningDemo";
import { startComputerMicrophone } from "../browser/computerMicrophone";
import { PERMISSION_STATUSES } from "../permission-fake";
import { createChoiceControl, type DevContext, type DevControl } from "./DevControl";

const SOUNDS = ["guitar", "tone", "silence", "microphone"] as const;
const DEFAULT_TONE_HZ = 440;

export function createAudioInputControls({
  services: { audioInput },
  store,
}: DevContext): DevControl[] {
  let sound: (typeof SOUNDS)[number] = "guitar";
  let toneHz = DEFAULT_TONE_HZ;

  function createSignal(): Signal {
    if (sound === "tone") return createTone(toneHz);
    if (sound !== "guitar") return createSilence();
    const { refHz } = store.getState().settings;
    return createTuningDemo(
      STANDARD_GUITAR_TUNING.notes.map((note) => calculateNoteHz(parseNote(note).midi, refHz)),
    );
  }

  return [
    createChoiceControl({
      name: "sound",
      label: "Sound",
      options: SOUNDS,
      applyValue(value) {
        sound = value;
        audioInput.setSource(sound === "microphone" ? startComputerMicrophone : null);
        audioInput.playSignal(createSignal());
      },
    }),
    {
      name: "toneHz",
      label: "Tone, Hz",
      options: [],
      applyValue(text) {
        const result = parseDecimal(text);
        toneHz = result.status === "parsed" ? result.value : DEFAULT_TONE_HZ;
        audioInput.playSignal(createSignal());
      },
    },
    createChoiceControl({
      name: "microphone",
      label: "Microphone",
      options: [...PERMISSION_STATUSES, "busy"],
      applyValue(value) {
        audioInput.state.isBusy = value === "busy";
        audioInput.permission.status = value === "busy" ? "granted" : value;
        audioInput.interruptStreams();
      },
    }),
  ];
}
