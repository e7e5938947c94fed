import { type AudioDevicesInfo, AudioManager } from "react-native-audio-api";

import { requireIosRoutingModule } from "../../../modules/audio-routing";
import type { AudioSession } from "../audioSession/audioSession";
import type { AudioCapture, CaptureCallbacks } from "./AudioInputService";
import { getCaptureFormat, startWithCleanup } from "./capture";
import { findInputPort, listExternalInputs } from "./iosPorts";
import type { LibraryRecorder } from "./libraryRecorder";

function serializeInputs(devices: AudioDevicesInfo): string {
  return JSON.stringify([devices.availableInputs.map(({ id }) => id), listExternalInputs(devices)]);
}

/**
 * The library's `AVAudioConverter` has no channel map, so it turns over 2 channels into silence.
 * An input that refuses the request is still captured, with the channels that it has.
 */
function requestChannelCount(channelCount: number): Promise<void> {
  return requireIosRoutingModule()
    .setInputChannelCount(channelCount)
    .catch(() => undefined);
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
  const format = getCaptureFormat(input);
  let isStopped = false;

  /** The session's own changes are route events too, and a restart for each would never end. */
  async function handleRouteChange(): Promise<void> {
    const currentDevices = await AudioManager.getDevicesInfo();
    if (isStopped) return;
    if (serializeInputs(currentDevices) !== serializeInputs(devices)) {
      onDeviceChange();
      return;
    }
    if (!findInputPort(currentDevices.currentInputs, input))
      await AudioManager.setInputDevice(portId);
    await requestChannelCount(format.channelCount);
  }

  const subscription = AudioManager.addSystemEventListener("routeChange", () => {
    handleRouteChange().catch(onDeviceChange);
  });

  return startWithCleanup(
    async () => {
      await AudioManager.setInputDevice(portId);
      await requestChannelCount(format.channelCount);
      return recorder.startCapture(format, onBuffer);
    },
    () => {
      isStopped = true;
      subscription.remove();
    },
  );
}
