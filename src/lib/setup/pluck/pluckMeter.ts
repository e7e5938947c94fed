import { calculateCents } from "@/lib/music/cents";
import { WARM_UP_MS } from "@/lib/pitch/pitchDetector";

import { type AudioFrame, createFrameAnalyzer } from "./frameAnalyzer";
import {
  calculateLevelDb,
  measurePluck,
  PITCH_WINDOW,
  type Pluck,
  type PluckFrame,
} from "./measurePluck";

/** About 100 ms before an onset describe what was already sounding. */
const BACKGROUND_FRAME_COUNT = 12;
/** Onsets within this time are one attack, such as the pick's contact and its release. */
const ATTACK_MS = 200;
/** A sound without a pitch for this long after its onset has none. */
const PITCH_TIMEOUT_MS = 1000;
/** A note has ended when its pitch has been absent for this long. */
const RELEASE_TIMEOUT_MS = 150;
/** The start of the pitch window. It suffices for a pluck that the next onset interrupts. */
const EARLY_WINDOW_END_MS = PITCH_WINDOW.startMs + 100;
/** A ringing string drifts by less than this. */
const RINGING_DRIFT_CENTS = 5;
/** Syllables give at least this many onsets within this time, which single plucks do not. */
const SPEECH_PATTERN = { onsetCount: 3, windowMs: 1500 };

interface Background {
  frequencyHz: number | null;
  levelDb: number;
}

interface Measurement {
  onsetMs: number;
  background: Background;
  /** Whether the onsets before this one match `SPEECH_PATTERN`. */
  followsSpeech: boolean;
  frames: PluckFrame[];
  /** Time since the onset of the latest frame with a pitch. */
  lastPitchMs: number | null;
}

export interface PluckMeterStatus {
  /** The pitch that sounds now. */
  frequencyHz: number | null;
  /** Whether a note is being measured, and must ring on. */
  isMeasuring: boolean;
  /** Time since the last note. */
  silentMs: number;
}

export interface PluckMeter {
  processBuffer(samples: Float32Array): PluckMeterStatus;
}

/** A knock over a ringing string is an onset too. Unlike a pluck, it leaves the note no louder. */
function isPreviousNote({ pitch }: Pluck, { background, frames }: Measurement): boolean {
  if (pitch === null || background.frequencyHz === null) return false;
  const driftCents = calculateCents(pitch.frequencyHz, background.frequencyHz);
  const earlyFrames = frames.filter(
    ({ timeMs }) => timeMs >= PITCH_WINDOW.startMs && timeMs <= EARLY_WINDOW_END_MS,
  );
  const isLouder = earlyFrames.length > 0 && calculateLevelDb(earlyFrames) > background.levelDb;
  return Math.abs(driftCents) < RINGING_DRIFT_CENTS && !isLouder;
}

function appendFrame(measurement: Measurement, frame: AudioFrame): void {
  const { reading, power, isClipped } = frame;
  const timeMs = frame.timeMs - measurement.onsetMs;
  // After an onset, the detector holds the previous note until it has identified the new one.
  const isNewNote = reading !== null && reading.noteAgeMs < timeMs + ATTACK_MS;
  const frequencyHz = isNewNote ? reading.frequencyHz : null;
  measurement.frames.push({ timeMs, frequencyHz, power, isClipped });
  if (isNewNote) measurement.lastPitchMs = timeMs;
}

function getDeadlineMs({ onsetMs, lastPitchMs }: Measurement): number {
  if (lastPitchMs === null) return onsetMs + PITCH_TIMEOUT_MS;
  return onsetMs + Math.min(PITCH_WINDOW.endMs, lastPitchMs + RELEASE_TIMEOUT_MS);
}

/** Splits a stream at its onsets, and calls `onPluck` once for each new sound. Silence gives none. */
export function createPluckMeter(sampleRate: number, onPluck: (pluck: Pluck) => void): PluckMeter {
  const recentFrames: AudioFrame[] = [];
  let recentOnsetsMs: number[] = [];
  let measurement: Measurement | null = null;
  let frequencyHz: number | null = null;
  let silentMs = 0;

  function finishMeasurement(finished: Measurement): void {
    measurement = null;
    const pluck = measurePluck(finished.frames);
    // A screen reader speaks each prompt, and its last syllable would pass for a dead note.
    const isSpeech = pluck.pitch === null && finished.followsSpeech;
    if (!isSpeech && !isPreviousNote(pluck, finished)) onPluck(pluck);
  }

  function getBackground(): Background {
    // The attack can begin one frame before its onset is reported.
    return { frequencyHz, levelDb: calculateLevelDb(recentFrames.slice(0, -1)) };
  }

  function startMeasurement(onsetMs: number): void {
    let background = getBackground();
    if (measurement !== null) {
      const elapsedMs = onsetMs - measurement.onsetMs;
      if (elapsedMs < ATTACK_MS) background = measurement.background;
      if (elapsedMs >= EARLY_WINDOW_END_MS && measurement.lastPitchMs !== null)
        finishMeasurement(measurement);
    }
    recentOnsetsMs = recentOnsetsMs.filter((timeMs) => onsetMs - timeMs < SPEECH_PATTERN.windowMs);
    const earlierOnsetsMs = recentOnsetsMs.filter((timeMs) => onsetMs - timeMs >= ATTACK_MS);
    const followsSpeech = earlierOnsetsMs.length >= SPEECH_PATTERN.onsetCount;
    recentOnsetsMs.push(onsetMs);
    measurement = { onsetMs, background, followsSpeech, frames: [], lastPitchMs: null };
  }

  const analyzeSamples = createFrameAnalyzer(sampleRate, (frame) => {
    if (frame.isOnset && frame.timeMs > WARM_UP_MS) startMeasurement(frame.timeMs);
    if (measurement !== null) {
      appendFrame(measurement, frame);
      if (frame.timeMs >= getDeadlineMs(measurement)) finishMeasurement(measurement);
    }
    frequencyHz = frame.reading?.frequencyHz ?? null;
    recentFrames.push(frame);
    if (recentFrames.length > BACKGROUND_FRAME_COUNT) recentFrames.shift();
  });

  return {
    processBuffer(samples) {
      analyzeSamples(samples);
      silentMs = frequencyHz === null ? silentMs + (1000 * samples.length) / sampleRate : 0;
      const isMeasuring = measurement !== null && measurement.lastPitchMs !== null;
      return { frequencyHz, isMeasuring, silentMs };
    },
  };
}
