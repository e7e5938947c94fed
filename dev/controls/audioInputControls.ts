import { parseNote } from "@/lib/music/note";
import { calculatePitchHz } from "@/lib/music/pitchSystem";
import { addAppListener } from "@/store/listeners";
import { selectPitchSystem } from "@/store/scale/selectors";
import { selectSoundingNotes } from "@/store/tuning/selectors";

import { FAKE_INPUTS } from "../audio-input-fake";
import { createSilence, createTone, delaySignal, type Signal } from "../audio/synthesis";
import { createTuningDemo } from "../audio/tuningDemo";
import { startComputerMicrophone } from "../browser/computerMicrophone";
import { PERMISSION_STATUSES } from "../permission-fake";
import {
  createChoiceControl,
  type DevContext,
  type DevControl,
  parseNumberField,
} from "./DevControl";

const SOUNDS = ["guitar", "tone", "silence", "microphone"] as const;
const DEFAULT_TONE_HZ = 440;
/** Gives each new tone an onset, which the setup tools wait for. */
const TONE_GAP_S = 0.1;
const SLOW_START_DELAY_MS = 4000;

const INPUT_CONTROLS = [
  { label: "Cable", input: FAKE_INPUTS.cable },
  { label: "USB interface", input: FAKE_INPUTS.usb },
  { label: "Wireless receiver", input: FAKE_INPUTS.receiver },
  { label: "Bluetooth headset", input: FAKE_INPUTS.bluetooth },
];

/** Played for an instrument without strings. */
const STRINGLESS_MIDI_NUMBERS = ["D4", "F#4", "A4"].map((note) => parseNote(note).midi);

export function createAudioInputControls({
  services: { audioInput },
  store,
}: DevContext): DevControl[] {
  let sound: (typeof SOUNDS)[number] = "guitar";
  let toneHz = DEFAULT_TONE_HZ;

  function createSignal(): Signal {
    if (sound === "tone") return delaySignal(createTone(toneHz), TONE_GAP_S);
    if (sound !== "guitar") return createSilence();
    const state = store.getState();
    const midiNumbers = new Set(selectSoundingNotes(state).map((note) => note.midi));
    const playedMidiNumbers = midiNumbers.size > 0 ? [...midiNumbers] : STRINGLESS_MIDI_NUMBERS;
    return createTuningDemo(
      playedMidiNumbers.map((midi) => calculatePitchHz(midi, selectPitchSystem(state))),
    );
  }

  store.dispatch(
    addAppListener({
      predicate: (_action, state, previousState) =>
        selectSoundingNotes(state) !== selectSoundingNotes(previousState) ||
        selectPitchSystem(state) !== selectPitchSystem(previousState),
      effect() {
        if (sound === "guitar") audioInput.playSignal(createSignal());
      },
    }),
  );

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
        toneHz = parseNumberField(text, DEFAULT_TONE_HZ);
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
    createChoiceControl({
      name: "inputStart",
      label: "Input start",
      options: ["instant", "slow"],
      applyValue(value) {
        audioInput.state.startDelayMs = value === "slow" ? SLOW_START_DELAY_MS : 0;
      },
    }),
    ...INPUT_CONTROLS.map(({ label, input }) =>
      createChoiceControl({
        name: input.id,
        label,
        options: ["disconnected", "connected", "failing"],
        applyValue(value) {
          if (value === "disconnected") audioInput.disconnectInput(input);
          else audioInput.connectInput({ ...input, isFailing: value === "failing" });
        },
      }),
    ),
  ];
}
