import { OfflineAudioContext } from "react-native-audio-api";

import { createRange } from "@/lib/math";
import { createBasicPattern } from "@/lib/metronome/pattern";
import { TICK_SAMPLE_RATE } from "@/lib/metronome/tickSounds";
import { createPlainSignature } from "@/lib/metronome/timeSignature";
import { createContextTickScheduler } from "@/services/tickScheduler/contextTickScheduler";
import { startSequencer } from "@/services/tickScheduler/sequencer";

declare global {
  interface Window {
    renderMetronomeOnsets: typeof renderMetronomeOnsets;
  }
}

/** Every beat exceeds this level within a few frames of its start, and the bell's tail does not. */
const ONSET_LEVEL = 0.15;

/** A ringing tick exceeds the level once per cycle, so a gap this long separates two ticks. */
const MIN_GAP_FRAMES = TICK_SAMPLE_RATE / 10;

function findOnsetFrames(samples: Float32Array): number[] {
  const onsetFrames: number[] = [];
  let lastLoudFrame = -Infinity;

  for (let frame = 0; frame < samples.length; frame++) {
    if (Math.abs(samples[frame]) < ONSET_LEVEL) continue;
    if (frame - lastLoudFrame > MIN_GAP_FRAMES) onsetFrames.push(frame);
    lastLoudFrame = frame;
  }
  return onsetFrames;
}

/** Renders 4/4 offline with the app's sequencer, and returns the frame of each onset in the audio. */
export async function renderMetronomeOnsets(bpm: number, durationS: number): Promise<number[]> {
  const context = new OfflineAudioContext(1, durationS * TICK_SAMPLE_RATE, TICK_SAMPLE_RATE);
  const pattern = createBasicPattern(bpm, createPlainSignature(4, 4));
  const sequencer = startSequencer(
    createContextTickScheduler(context, () => 0),
    pattern,
    () => {},
  );

  // Offline rendering outruns the main thread, so it waits each second for pending `onEnded` events.
  for (const timeS of createRange(1, durationS))
    void context.suspend(timeS).then(() => context.resume());

  const buffer = await context.startRendering();
  sequencer.stop();
  return findOnsetFrames(buffer.getChannelData(0));
}
