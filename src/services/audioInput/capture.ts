import type { AudioCapture } from "./AudioInputService";
import { type InputDevice, isWiredInput } from "./inputDevice";

export interface CaptureFormat {
  sampleRate: number;
  /** In frames. */
  bufferLength: number;
  channelCount: number;
}

/**
 * One buffer lasts 21 ms, the pitch detector's hop. A wired input is captured in stereo, because
 * iOS's conversion to mono drops the second channel, which is the instrument socket of many interfaces.
 */
export function getCaptureFormat(input: InputDevice): CaptureFormat {
  return { sampleRate: 48_000, bufferLength: 1024, channelCount: isWiredInput(input) ? 2 : 1 };
}

/** Runs `cleanUp` when `startCapture` rejects, or after the capture has stopped. */
export async function startWithCleanup(
  startCapture: () => Promise<AudioCapture>,
  cleanUp: () => Promise<void> | void,
): Promise<AudioCapture> {
  try {
    const capture = await startCapture();
    return { stop: () => capture.stop().finally(cleanUp) };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
