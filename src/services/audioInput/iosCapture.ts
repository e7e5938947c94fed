import { type AudioDevicesInfo, AudioManager } from "react-native-audio-api";

import type { AudioSession } from "../audioSession/audioSession";
import type { AudioCapture, CaptureCallbacks } from "./AudioInputService";
import { getCaptureFormat, startWithCleanup } from "./capture";
import { findInputPort, listExternalInputs } from "./iosPorts";
import type { LibraryRecorder } from "./libraryRecorder";

function serializeInputs(devices: AudioDevicesInfo): string {
  return JSON.stringify([devices.availableInputs.map(({ id }) => id), listExternalInputs(devices)]);
}

export async function startIosCapture(
  { selectInput, onBuffer, onDeviceChange }: CaptureCallbacks,
  recorder: LibraryRecorder,
  audioSession: AudioSession,
): Promise<AudioCapture> {
  let devices = await AudioManager.getDevicesInfo();
  const input = selectInput(listExternalInputs(devices));
  if (input.kind === "bluetooth") {
    await audioSession.allowBluetoothInput();
    devices = await AudioManager.getDevicesInfo();
  }

  const port = findInputPort(devices.availableInputs, input);
  if (port === undefined) throw new Error(`availableInputs has no port for input "${input.id}"`);
  const portId = port.id;
  let isStopped = false;

  /** The session's own changes are route events too, and a restart for each would never end. */
  async function handleRouteChange(): Promise<void> {
    const currentDevices = await AudioManager.getDevicesInfo();
    if (isStopped) return;
    if (serializeInputs(currentDevices) !== serializeInputs(devices)) onDeviceChange();
    else if (!findInputPort(currentDevices.currentInputs, input))
      await AudioManager.setInputDevice(portId);
  }

  const subscription = AudioManager.addSystemEventListener("routeChange", () => {
    handleRouteChange().catch(onDeviceChange);
  });

  return startWithCleanup(
    async () => {
      await AudioManager.setInputDevice(portId);
      return recorder.startCapture(getCaptureFormat(input), onBuffer);
    },
    () => {
      isStopped = true;
      subscription.remove();
    },
  );
}
