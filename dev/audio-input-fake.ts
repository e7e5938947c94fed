import { createEmitter } from "@/lib/emitter";
import type {
  AudioCapture,
  AudioInputService,
  PcmBuffer,
} from "@/services/audioInput/AudioInputService";
import { type InputDevice, PHONE_MIC } from "@/services/audioInput/inputDevice";

import {
  createSilence,
  DEFAULT_SAMPLE_RATE,
  generateSamples,
  type Signal,
} from "./audio/synthesis";
import { createFakePermissionRequester, type FakePermissionRequester } from "./permission-fake";

const BUFFER_DURATION_MS = 20;

export interface FakeInput extends InputDevice {
  sampleRate: number;
  /** The signal's gain on each channel. */
  channelGains: number[];
  /** Listed, but fails to open. */
  isFailing?: boolean;
}

const MONO_FORMAT = { sampleRate: DEFAULT_SAMPLE_RATE, channelGains: [1] };
const FAKE_PHONE_MIC: FakeInput = { ...PHONE_MIC, ...MONO_FORMAT };

export const FAKE_INPUTS = {
  cable: { id: "cable", kind: "cable", name: null, ...MONO_FORMAT },
  // The instrument socket of this interface is its second channel.
  usb: {
    id: "usb",
    kind: "usb",
    name: "Scarlett Solo USB",
    sampleRate: 44_100,
    channelGains: [0, 1],
  },
  receiver: {
    id: "receiver",
    kind: "usb",
    name: "Wireless Microphone RX (USB-C Digital Audio)",
    ...MONO_FORMAT,
  },
  bluetooth: {
    id: "bluetooth",
    kind: "bluetooth",
    name: "AirPods Pro",
    sampleRate: 16_000,
    channelGains: [1],
  },
} satisfies Record<string, FakeInput>;

export type CaptureSource = (
  onBuffer: (buffer: PcmBuffer) => void,
  sampleRate: number,
) => Promise<AudioCapture>;

export interface FakeAudioInputService extends AudioInputService, FakePermissionRequester {
  state: {
    isBusy: boolean;
    startDelayMs: number;
    openStreamCount: number;
    /** The input of the latest stream. */
    capturedInputId: string | null;
  };
  /** Makes `signal` the sound at every input, from its first sample. */
  playSignal: (signal: Signal) => void;
  /** Takes later streams from `source`, or from `playSignal` when it is null. */
  setSource: (source: CaptureSource | null) => void;
  /** Stops the buffers of every open stream without an error, as a phone call does. */
  interruptStreams: () => void;
  connectInput: (input: FakeInput) => void;
  disconnectInput: (input: FakeInput) => void;
}

export function createFakeAudioInputService(): FakeAudioInputService {
  const state: FakeAudioInputService["state"] = {
    isBusy: false,
    startDelayMs: 0,
    openStreamCount: 0,
    capturedInputId: null,
  };
  const externalInputs = new Map<string, FakeInput>();
  const deviceChanges = createEmitter();
  let currentSignal = createSilence();
  let signalSampleRate = DEFAULT_SAMPLE_RATE;
  let generateSample = currentSignal(signalSampleRate);
  let startSource: CaptureSource = startSignalCapture;
  let interruptionCount = 0;

  function playSignal(signal: Signal): void {
    currentSignal = signal;
    generateSample = signal(signalSampleRate);
  }

  async function startSignalCapture(
    onBuffer: (buffer: PcmBuffer) => void,
    sampleRate: number,
  ): Promise<AudioCapture> {
    if (sampleRate !== signalSampleRate) {
      signalSampleRate = sampleRate;
      playSignal(currentSignal);
    }
    const sampleCount = (sampleRate * BUFFER_DURATION_MS) / 1000;
    const timer = setInterval(() => {
      onBuffer({ samples: generateSamples(generateSample, sampleCount), sampleRate });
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
    playSignal,
    setSource(source) {
      const nextSource = source ?? startSignalCapture;
      if (nextSource !== startSource) interruptStreams();
      startSource = nextSource;
    },
    connectInput(input) {
      externalInputs.set(input.id, input);
      deviceChanges.emit();
    },
    disconnectInput(input) {
      if (externalInputs.delete(input.id)) deviceChanges.emit();
    },
    async startCapture({ selectInput, onBuffer, onDeviceChange }) {
      await new Promise((resolve) => setTimeout(resolve, state.startDelayMs));
      if (state.isBusy) throw new Error("startCapture failed: state.isBusy is true");

      const { id } = selectInput([...externalInputs.values()]);
      const input = externalInputs.get(id) ?? FAKE_PHONE_MIC;
      if (input.isFailing)
        throw new Error(`startCapture failed: isFailing is true for input "${id}"`);

      const initialInterruptionCount = interruptionCount;
      const capture = await startSource(({ samples, sampleRate }) => {
        if (interruptionCount !== initialInterruptionCount) return;
        const channels = input.channelGains.map((gain) => samples.map((sample) => gain * sample));
        onBuffer({ channels, sampleRate });
      }, input.sampleRate);
      const unsubscribe = deviceChanges.subscribe(onDeviceChange);
      state.capturedInputId = id;
      state.openStreamCount += 1;
      return {
        async stop() {
          unsubscribe();
          await capture.stop();
          state.openStreamCount -= 1;
        },
      };
    },
  };
}
