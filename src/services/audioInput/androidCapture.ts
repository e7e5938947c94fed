import {
  type AndroidDevice,
  type AndroidRoutingModule,
  requireAndroidRoutingModule,
} from "../../../modules/audio-routing";
import { canLibraryCapture, findDevice, listExternalInputs } from "./androidDevices";
import type { AudioCapture, CaptureCallbacks } from "./AudioInputService";
import { startAudioRecord } from "./audioRecord";
import { getCaptureFormat, startWithCleanup } from "./capture";
import type { LibraryRecorder } from "./libraryRecorder";

function serializeInputs(devices: AndroidDevice[]): string {
  return JSON.stringify(listExternalInputs(devices));
}

function startWithBluetooth(
  routing: AndroidRoutingModule,
  deviceId: number,
  startCapture: () => Promise<AudioCapture>,
): Promise<AudioCapture> {
  return startWithCleanup(
    () => routing.startBluetooth(deviceId).then(startCapture),
    () => routing.stopBluetooth(),
  );
}

export function startAndroidCapture(
  { selectInput, onBuffer, onDeviceChange }: CaptureCallbacks,
  recorder: LibraryRecorder,
): Promise<AudioCapture> {
  const routing = requireAndroidRoutingModule();
  const devices = routing.getInputDevices();
  const input = selectInput(listExternalInputs(devices));
  const format = getCaptureFormat(input);

  async function startInput(): Promise<AudioCapture> {
    if (canLibraryCapture(devices, input, format.sampleRate))
      return recorder.startCapture(format, onBuffer);

    const device = findDevice(devices, input);
    if (device === undefined)
      throw new Error(`getInputDevices has no device for input "${input.id}"`);
    const startCapture = (): Promise<AudioCapture> =>
      startAudioRecord(routing, { ...format, deviceId: device.id }, onBuffer);
    return input.kind === "bluetooth"
      ? startWithBluetooth(routing, device.id, startCapture)
      : startCapture();
  }

  // The event also fires for outputs, and once when the module registers for it.
  const subscription = routing.addListener("onDevicesChange", () => {
    if (serializeInputs(routing.getInputDevices()) !== serializeInputs(devices)) onDeviceChange();
  });
  return startWithCleanup(startInput, () => subscription.remove());
}
