import { createObservable } from "@/lib/observable";
import type { AudioInputService } from "@/services/audioInput/AudioInputService";
import type { InputKind } from "@/services/audioInput/inputDevice";
import { createMicrophone } from "@/services/audioInput/microphone";

export async function waitForCapture() {
  await jest.advanceTimersByTimeAsync(100);
}

/** Returns a microphone on `audioInput` with one listener, whose capture has started. */
export async function startMicrophone(
  audioInput: AudioInputService,
  { isAutoSwitchEnabled = true } = {},
) {
  const microphone = createMicrophone(audioInput, createObservable(true));
  const onBuffer = jest.fn();
  const onRemoval = jest.fn();
  microphone.setAutoSwitch(isAutoSwitchEnabled);
  microphone.subscribeToInputRemoval(onRemoval);
  const removeListener = microphone.addListener({ onBuffer, onStreamEnd: jest.fn() });
  await waitForCapture();

  async function chooseInput(kind: InputKind) {
    const input = microphone.inputs.getValue().find((candidate) => candidate.kind === kind);
    if (input === undefined) throw new Error(`microphone.inputs has no input of kind "${kind}"`);
    microphone.chooseInput(input);
    await waitForCapture();
  }

  return { microphone, onBuffer, onRemoval, removeListener, chooseInput };
}
