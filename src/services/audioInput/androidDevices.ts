import type { AndroidDevice } from "../../../modules/audio-routing";
import type { InputDevice, InputKind } from "./inputDevice";

/** The `TYPE_` constants of `AudioDeviceInfo`. */
const DEVICE_TYPES = {
  wiredHeadset: 3,
  lineAnalog: 5,
  lineDigital: 6,
  bluetoothSco: 7,
  usbDevice: 11,
  usbAccessory: 12,
  builtInMic: 15,
  usbHeadset: 22,
  bleHeadset: 26,
};

/** Android also lists sources that no player can use, such as telephony and the FM tuner. */
const KINDS_BY_TYPE: Partial<Record<number, InputKind>> = {
  [DEVICE_TYPES.builtInMic]: "phoneMic",
  [DEVICE_TYPES.wiredHeadset]: "cable",
  [DEVICE_TYPES.lineAnalog]: "cable",
  [DEVICE_TYPES.lineDigital]: "cable",
  [DEVICE_TYPES.usbDevice]: "usb",
  [DEVICE_TYPES.usbAccessory]: "usb",
  [DEVICE_TYPES.usbHeadset]: "usb",
  [DEVICE_TYPES.bluetoothSco]: "bluetooth",
  [DEVICE_TYPES.bleHeadset]: "bluetooth",
};

/** Android's audio policy prefers these to the built-in microphone. */
const AUTO_ROUTED_TYPES = new Set([
  DEVICE_TYPES.wiredHeadset,
  DEVICE_TYPES.usbHeadset,
  DEVICE_TYPES.usbDevice,
]);

/** Some Android versions put the ALSA driver's name before a USB product's. */
const DRIVER_PREFIX = /^USB-Audio - /;

export function listExternalInputs(devices: AndroidDevice[]): InputDevice[] {
  return devices.flatMap(({ id, type, productName }) => {
    const kind = KINDS_BY_TYPE[type];
    if (kind === undefined || kind === "phoneMic") return [];
    // An analog device's productName is the phone's model.
    const name = kind === "cable" ? "" : productName.replace(DRIVER_PREFIX, "").trim();
    return { id: String(id), kind, name: name || null };
  });
}

export function findDevice(
  devices: AndroidDevice[],
  input: InputDevice,
): AndroidDevice | undefined {
  if (input.kind === "phoneMic")
    return devices.find(({ type }) => type === DEVICE_TYPES.builtInMic);
  return devices.find(({ id }) => String(id) === input.id);
}

/** Whether Android is certain to capture `input` by default. With several wired devices it is not. */
function isSystemInput(devices: AndroidDevice[], input: InputDevice): boolean {
  const candidates = devices.filter(({ type }) => AUTO_ROUTED_TYPES.has(type));
  if (input.kind === "phoneMic") return candidates.length === 0;
  return candidates.length === 1 && findDevice(candidates, input) !== undefined;
}

function canExceedSampleRate({ sampleRates }: AndroidDevice, sampleRate: number): boolean {
  return sampleRates.length === 0 || sampleRates.some((rate) => rate > sampleRate);
}

/**
 * The library captures only the system's input. When it converts down to `sampleRate` it also drops
 * frames, so an interface that runs at 88.2 or 96 kHz would read up to 10 cents sharp.
 */
export function canLibraryCapture(
  devices: AndroidDevice[],
  input: InputDevice,
  sampleRate: number,
): boolean {
  const device = findDevice(devices, input);
  if (input.kind === "usb" && device && canExceedSampleRate(device, sampleRate)) return false;
  return isSystemInput(devices, input);
}
