import { AudioManager, AudioRecorder } from "react-native-audio-api";

import type { AudioSession } from "../audioSession/audioSession";
import type { AudioInputService } from "./AudioInputService";

/** One buffer lasts 21 ms, the pitch detector's hop. */
const CAPTURE_FORMAT = { sampleRate: 48_000, bufferLength: 1024, channelCount: 1 };

const PERMISSION_STATUSES = {
  Undetermined: "undetermined",
  Granted: "granted",
  Denied: "denied",
} as const;

export function createDeviceAudioInputService(audioSession: AudioSession): AudioInputService {
  const recorder = new AudioRecorder();

  async function releaseRecorder(): Promise<void> {
    recorder.clearOnAudioReady();
    await audioSession.endCapture();
  }

  return {
    getPermission: async () => PERMISSION_STATUSES[await AudioManager.checkRecordingPermissions()],
    requestPermission: async () =>
      PERMISSION_STATUSES[await AudioManager.requestRecordingPermissions()],

    async startCapture(onBuffer) {
      await audioSession.beginCapture();
      recorder.onAudioReady(CAPTURE_FORMAT, ({ buffer }) => {
        onBuffer({ samples: buffer.getChannelData(0), sampleRate: buffer.sampleRate });
      });

      const result = await recorder.start();
      if (result.status === "error") {
        await releaseRecorder();
        throw new Error(`AudioRecorder.start failed: ${result.message}`);
      }

      return {
        async stop() {
          await recorder.stop();
          await releaseRecorder();
        },
      };
    },
  };
}
