import type { AudioDeviceInfo, AudioDevicesInfo } from "react-native-audio-api";

import type { InputDevice } from "./inputDevice";

/** Raw values of `AVAudioSession.Port`, which the library reports as `category`. */
const PORT_TYPES = {
  builtInMic: "MicrophoneBuiltIn",
  headsetMic: "MicrophoneWired",
  lineIn: "LineIn",
  usbAudio: "USBAudio",
  bluetoothHfp: "BluetoothHFP",
  bluetoothA2dp: "BluetoothA2DPOutput",
};

/** Null for any other port, such as CarPlay's. */
function classifyWiredPort({ id, name, category }: AudioDeviceInfo): InputDevice | null {
  switch (category) {
    case PORT_TYPES.usbAudio:
      return { id, kind: "usb", name: name.trim() || null };
    case PORT_TYPES.headsetMic:
    case PORT_TYPES.lineIn:
      // iOS names every analog source "Headset Microphone", a guitar adapter too.
      return { id, kind: "cable", name: null };
    default:
      return null;
  }
}

function findPortByType(ports: AudioDeviceInfo[], type: string): AudioDeviceInfo | undefined {
  return ports.find((port) => port.category === type);
}

/**
 * iOS hides Bluetooth microphones until the session allows them, and then switches to one unasked.
 * So one Bluetooth input is always listed, named after the headphones when they are the output.
 */
export function listExternalInputs({
  availableInputs,
  currentOutputs,
}: AudioDevicesInfo): InputDevice[] {
  const bluetoothPort =
    findPortByType(availableInputs, PORT_TYPES.bluetoothHfp) ??
    findPortByType(currentOutputs, PORT_TYPES.bluetoothA2dp);

  return [
    ...availableInputs.flatMap((port) => classifyWiredPort(port) ?? []),
    { id: "bluetooth", kind: "bluetooth", name: bluetoothPort?.name ?? null },
  ];
}

export function findInputPort(
  ports: AudioDeviceInfo[],
  input: InputDevice,
): AudioDeviceInfo | undefined {
  if (input.kind === "phoneMic") return findPortByType(ports, PORT_TYPES.builtInMic);
  if (input.kind === "bluetooth") return findPortByType(ports, PORT_TYPES.bluetoothHfp);
  return ports.find((port) => port.id === input.id);
}
