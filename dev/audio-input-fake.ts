import type {
  AudioCapture,
  AudioInputService,
  PcmBuffer,
} from "@/services/audioInput/AudioInputService";

import {
  createSilence,
  DEFAULT_SAMPLE_RATE,
  generateSamples,
  type Signal,
} from "./audio/synthesis";
import { createFakePermissionRequester, type FakePermissionRequester } from "./permission-fake";

const BUFFER_DURATION_MS = 20;

export type CaptureSource = AudioInputService["startCapture"];

export interface FakeAudioInputService extends AudioInputService, FakePermissionRequester {
  state: { isBusy: boolean; startDelayMs: number; openStreamCount: number };
  /** Makes `signal` the sound in the room, from its first sample. */
  playSignal: (signal: Signal) => void;
  /** Takes later streams from `source`, or from `playSignal` when it is null. */
  setSource: (source: CaptureSource | null) => void;
  /** Stops the buffers of every open stream without an error, as a phone call does. */
  interruptStreams: () => void;
}

export function createFakeAudioInputService(): FakeAudioInputService {
  const state = { isBusy: false, startDelayMs: 0, openStreamCount: 0 };
  let generateSample = createSilence()(DEFAULT_SAMPLE_RATE);
  let startSource: CaptureSource = startSignalCapture;
  let interruptionCount = 0;

  async function startSignalCapture(onBuffer: (buffer: PcmBuffer) => void): Promise<AudioCapture> {
    const sampleCount = (DEFAULT_SAMPLE_RATE * BUFFER_DURATION_MS) / 1000;
    const timer = setInterval(() => {
      onBuffer({
        samples: generateSamples(generateSample, sampleCount),
        sampleRate: DEFAULT_SAMPLE_RATE,
      });
    }, BUFFER_DURATION_MS);
    return { stop: async () => clearInterval(timer) };
  }

  function interruptStreams(): void {
    interruptionCount += 1;
  }

  return {
    ...createFakePermissionRequester("granted"),
    state,
    interruptStreams,
    playSignal(signal) {
      generateSample = signal(DEFAULT_SAMPLE_RATE);
    },
    setSource(source) {
      const nextSource = source ?? startSignalCapture;
      if (nextSource !== startSource) interruptStreams();
      startSource = nextSource;
    },
    async startCapture(onBuffer) {
      await new Promise((resolve) => setTimeout(resolve, state.startDelayMs));
      if (state.isBusy) throw new Error("startCapture failed: state.isBusy is true");

      const initialInterruptionCount = interruptionCount;
      const capture = await startSource((buffer) => {
        if (interruptionCount === initialInterruptionCount) onBuffer(buffer);
      });
      state.openStreamCount += 1;
      return {
        async stop() {
          await capture.stop();
          state.openStreamCount -= 1;
        },
      };
    },
  };
}
