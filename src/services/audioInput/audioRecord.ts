import type { AndroidRoutingModule, RecordingOptions } from "../../../modules/audio-routing";
import { applyTimeout } from "../timeout";
import type { AudioCapture, CaptureCallbacks } from "./AudioInputService";

/** A Bluetooth link takes a few seconds to open. Until then Android records another device. */
const ROUTING_TIMEOUT_MS = 5000;

export function deinterleaveSamples(samples: Float32Array, channelCount: number): Float32Array[] {
  if (channelCount === 1) return [samples];
  const frameCount = samples.length / channelCount;

  return Array.from({ length: channelCount }, (_, channelIndex) => {
    const channel = new Float32Array(frameCount);
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1)
      channel[frameIndex] = samples[frameIndex * channelCount + channelIndex];
    return channel;
  });
}

/** Resolves at the first buffer from `options.deviceId`, and drops those of any other device. */
export async function startAudioRecord(
  routing: AndroidRoutingModule,
  options: RecordingOptions,
  onBuffer: CaptureCallbacks["onBuffer"],
): Promise<AudioCapture> {
  const { deviceId, channelCount, sampleRate } = options;
  const subscription = routing.addListener("onRecordedBuffer", ({ data, routedDeviceId }) => {
    if (routedDeviceId !== deviceId) return;
    onBuffer({ channels: deinterleaveSamples(new Float32Array(data), channelCount), sampleRate });
  });

  async function stop(): Promise<void> {
    subscription.remove();
    await routing.stopRecording();
  }

  try {
    await routing.startRecording(options);
    await waitForRoute(routing, deviceId);
    return { stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

function waitForRoute(routing: AndroidRoutingModule, deviceId: number): Promise<void> {
  let subscription: { remove: () => void };
  const firstBuffer = new Promise<void>((resolve) => {
    subscription = routing.addListener("onRecordedBuffer", ({ routedDeviceId }) => {
      if (routedDeviceId === deviceId) resolve();
    });
  });
  return applyTimeout(firstBuffer, ROUTING_TIMEOUT_MS, `Routing to deviceId ${deviceId}`).finally(
    () => subscription.remove(),
  );
}
