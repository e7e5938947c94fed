import { createEmitter, type Unsubscribe } from "@/lib/emitter";
import { createObservable, type Observable } from "@/lib/observable";

import { type InputDevice, isWiredInput, PHONE_MIC } from "./inputDevice";

export interface InputRemoval {
  removedInput: InputDevice;
  fallbackInput: InputDevice;
}

/** Updated at each start of capture, which follows each device change. */
export interface InputRouting {
  /** `PHONE_MIC`, then the external inputs in order of connection. */
  inputs: Observable<InputDevice[]>;
  activeInput: Observable<InputDevice>;
  /** Overrides automatic switching until `input` is removed or a new wired input takes over. */
  chooseInput: (input: InputDevice) => void;
  /** Sets whether a wired input takes over when it connects. A change clears the chosen input. */
  setAutoSwitch: (isEnabled: boolean) => void;
  /** Calls `listener` when the input in use is removed, or a Bluetooth input fails to open. */
  subscribeToInputRemoval: (listener: (removal: InputRemoval) => void) => Unsubscribe;
}

interface InputRouter {
  routing: InputRouting;
  selectInput: (externalInputs: InputDevice[]) => InputDevice;
  /** Falls back from a chosen input that failed to open, unless another was chosen meanwhile. */
  rejectInput: (input: InputDevice) => void;
  /** Marks the active input as unused, so that its removal is not reported. */
  releaseInput: () => void;
}

function findInput(inputs: InputDevice[], id: string | null): InputDevice | undefined {
  return inputs.find((input) => input.id === id);
}

/** `onReroute` is called when the active input changes other than through `selectInput`. */
export function createInputRouter(onReroute: () => void): InputRouter {
  const inputs = createObservable([PHONE_MIC]);
  const activeInput = createObservable(PHONE_MIC);
  const removals = createEmitter<InputRemoval>();
  let isAutoSwitchEnabled = true;
  let chosenInputId: string | null = null;
  let isInputInUse = false;

  function resolveInput(): InputDevice {
    const newestWiredInput = inputs.getValue().filter(isWiredInput).at(-1);
    const automaticInput = isAutoSwitchEnabled ? newestWiredInput : undefined;
    return findInput(inputs.getValue(), chosenInputId) ?? automaticInput ?? PHONE_MIC;
  }

  function setChosenInputId(id: string | null): void {
    chosenInputId = id;
    const input = resolveInput();
    if (input.id === activeInput.getValue().id) return;
    activeInput.setValue(input);
    onReroute();
  }

  function updateInputs(connectedInputs: InputDevice[]): void {
    const previousInputs = inputs.getValue();
    const keptInputs = previousInputs.flatMap(({ id }) => findInput(connectedInputs, id) ?? []);
    const addedInputs = connectedInputs.filter(({ id }) => !findInput(previousInputs, id));
    if (isAutoSwitchEnabled && addedInputs.some(isWiredInput)) chosenInputId = null;
    if (!findInput(connectedInputs, chosenInputId)) chosenInputId = null;
    inputs.setValue([...keptInputs, ...addedInputs]);
  }

  function emitRemoval(removedInput: InputDevice): void {
    removals.emit({ removedInput, fallbackInput: activeInput.getValue() });
  }

  return {
    routing: {
      inputs,
      activeInput,
      chooseInput: (input) => setChosenInputId(input.id),
      setAutoSwitch(isEnabled) {
        if (isEnabled === isAutoSwitchEnabled) return;
        isAutoSwitchEnabled = isEnabled;
        setChosenInputId(null);
      },
      subscribeToInputRemoval: removals.subscribe,
    },
    selectInput(externalInputs) {
      const previousInput = activeInput.getValue();
      updateInputs([PHONE_MIC, ...externalInputs]);
      activeInput.setValue(resolveInput());
      if (isInputInUse && !findInput(inputs.getValue(), previousInput.id))
        emitRemoval(previousInput);
      isInputInUse = true;
      return activeInput.getValue();
    },
    rejectInput(input) {
      if (input.id !== chosenInputId) return;
      setChosenInputId(null);
      emitRemoval(input);
    },
    releaseInput() {
      isInputInUse = false;
    },
  };
}
