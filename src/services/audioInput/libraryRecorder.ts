import { AudioRecorder } from "react-native-audio-api";

import type { AudioCapture, CaptureCallbacks } from "./AudioInputService";
import { type CaptureFormat, startWithCleanup } from "./capture";

/** react-native-audio-api's recorder, which captures the system's current input. */
export interface LibraryRecorder {
  startCapture: (
    format: CaptureFormat,
    onBuffer: CaptureCallbacks["onBuffer"],
  ) => Promise<AudioCapture>;
}

export function createLibraryRecorder(): LibraryRecorder {
  const recorder = new AudioRecorder();

  async function startRecorder(
    format: CaptureFormat,
    onBuffer: CaptureCallbacks["onBuffer"],
  ): Promise<AudioCapture> {
    const callbackResult = recorder.onAudioReady(format, ({ buffer }) => {
      const channels = Array.from({ length: buffer.numberOfChannels }, (_, index) =>
        buffer.getChannelData(index),
      );
      onBuffer({ channels, sampleRate: buffer.sampleRate });
    });
    if (callbackResult.status === "error")
      throw new Error(`AudioRecorder.onAudioReady failed: ${callbackResult.message}`);

    const startResult = await recorder.start();
    if (startResult.status === "error")
      throw new Error(`AudioRecorder.start failed: ${startResult.message}`);

    return {
      async stop() {
        await recorder.stop();
      },
    };
  }

  return {
    startCapture: (format, onBuffer) =>
      startWithCleanup(
        () => startRecorder(format, onBuffer),
        () => recorder.clearOnAudioReady(),
      ),
  };
}
