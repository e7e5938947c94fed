import { AudioManager, AudioRecorder } from "react-native-audio-api";

import type { AudioSession } from "../audioSession/audioSession";
import type { AudioInputService, MultichannelBuffer } from "./AudioInputService";

/** One buffer lasts 21 ms, the pitch detector's hop. */
const CAPTURE_FORMAT = { sampleRate: 48_000, bufferLength: 1024, channelCount: 1 };

const PERMISSION_STATUSES = {
  Undetermined: "undetermined",
  Granted: "granted",
  Denied: "denied",
} as const;

export function createDeviceAudioInputService(audioSession: AudioSession): AudioInputService {
  const recorder = new AudioRecorder();

  async function startRecorder(onBuffer: (buffer: MultichannelBuffer) => void): Promise<void> {
    await audioSession.beginCapture();
    const callbackResult = recorder.onAudioReady(CAPTURE_FORMAT, ({ buffer }) => {
      onBuffer({ channels: [buffer.getChannelData(0)], sampleRate: buffer.sampleRate });
    });
    if (callbackResult.status === "error")
      throw new Error(`AudioRecorder.onAudioReady failed: ${callbackResult.message}`);

    const startResult = await recorder.start();
    if (startResult.status === "error")
      throw new Error(`AudioRecorder.start failed: ${startResult.message}`);
  }

  async function releaseRecorder(): Promise<void> {
    recorder.clearOnAudioReady();
    await audioSession.endCapture();
  }

  return {
    getPermission: async () => PERMISSION_STATUSES[await AudioManager.checkRecordingPermissions()],
    requestPermission: async () =>
      PERMISSION_STATUSES[await AudioManager.requestRecordingPermissions()],

    async startCapture({ onBuffer }) {
      try {
        await startRecorder(onBuffer);
      } catch (error) {
        await releaseRecorder();
        throw error;
      }

      return {
        async stop() {
          await recorder.stop().finally(releaseRecorder);
        },
      };
    },
  };
}
