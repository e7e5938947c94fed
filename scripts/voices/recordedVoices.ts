import { calculateMean } from "@/lib/statistics";

import { measureReadingsHz } from "./measurePitch";
import {
  applyRelease,
  DECAYING_FRAME_COUNT,
  resampleSignal,
  SAMPLE_RATE,
  type Signal,
} from "./signal";
import type { Recording } from "./soundFont";
import { countCycles, createPhaseMap, lockHarmonicPhases } from "./vibrato";

/** A short loop is repeated to about this length, so that a player seldom restarts its file. */
const LOOP_DURATION_S = 2;
const MAX_CROSSFADE_FRAME_COUNT = 512;

/** Blends the loop's end into the frames before its start, since Vorbis leaves a step there. */
function extractLoop({ samples, loopStart, loopEnd }: Recording): Float32Array {
  const loopLength = loopEnd - loopStart;
  const crossfadeLength = Math.min(MAX_CROSSFADE_FRAME_COUNT, loopLength);
  return samples.slice(loopStart, loopEnd).map((value, index) => {
    const framesToEnd = loopLength - index;
    if (framesToEnd >= crossfadeLength) return value;
    const weight = framesToEnd / crossfadeLength;
    return weight * value + (1 - weight) * samples[loopStart - framesToEnd];
  });
}

function measurePitchHz(signal: Signal): number {
  return calculateMean(measureReadingsHz(signal));
}

/** Cancels the 16-foot rank, which makes the octave ambiguous, by adding the loop one period later. */
function removeSuboctave(loop: Float32Array, frequencyHz: number): Float32Array {
  const period = SAMPLE_RATE / frequencyHz;
  const source = { samples: loop, sampleRate: SAMPLE_RATE };
  const shiftedLoop = resampleSignal(source, loop.length, (index) => index + period);
  return loop.map((value, index) => value + shiftedLoop[index]);
}

/** Returns a loop without vibrato, tuned by its number of cycles per frame. */
export function renderSteadyLoop(recording: Recording, frequencyHz: number): Float32Array {
  const loop = extractLoop(recording);
  const loopCycleCount = countCycles(loop, recording.sampleRate / frequencyHz);
  const cycleCount = loopCycleCount * Math.round((LOOP_DURATION_S * frequencyHz) / loopCycleCount);
  const frameCount = Math.round((cycleCount * SAMPLE_RATE) / frequencyHz);
  const getFrameAtPhase = createPhaseMap(loop, loopCycleCount);

  return resampleSignal({ ...recording, samples: loop }, frameCount, (frameIndex) =>
    getFrameAtPhase((frameIndex * cycleCount) / frameCount),
  );
}

export function renderViolinLoop(recording: Recording, frequencyHz: number): Float32Array {
  const loop = renderSteadyLoop(recording, frequencyHz);
  return lockHarmonicPhases(loop, Math.round((loop.length * frequencyHz) / SAMPLE_RATE));
}

/** An organ's ranks beat against each other, so it has no cycles to count and the detector tunes it. */
export function renderOrganLoop(recording: Recording, frequencyHz: number): Float32Array {
  const loop = { ...recording, samples: extractLoop(recording) };

  function renderAtRate(rate: number): Float32Array {
    const frameCount = Math.round((loop.samples.length * SAMPLE_RATE) / (loop.sampleRate * rate));
    const step = loop.samples.length / frameCount;
    const samples = resampleSignal(loop, frameCount, (index) => index * step);
    return removeSuboctave(samples, frequencyHz);
  }

  const measuredHz = measurePitchHz({ samples: renderAtRate(1), sampleRate: SAMPLE_RATE });
  return renderAtRate(frequencyHz / measuredHz);
}

/** A piano's partials are stretched, so the detector tunes it. */
export function renderPianoNote(recording: Recording, frequencyHz: number): Float32Array {
  const { samples, sampleRate } = recording;
  const keptSamples = samples.subarray(0, (DECAYING_FRAME_COUNT * sampleRate) / SAMPLE_RATE);
  const rate = frequencyHz / measurePitchHz({ samples: keptSamples, sampleRate });
  const step = (rate * sampleRate) / SAMPLE_RATE;
  const frameCount = Math.min(DECAYING_FRAME_COUNT, Math.floor(samples.length / step));
  return applyRelease(resampleSignal(recording, frameCount, (index) => index * step));
}
