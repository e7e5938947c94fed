import { calculateCents } from "@/lib/music/cents";
import { parseFrequencies } from "@dev/audio/strums";
import { createNoise, delaySignal, mixSignals, renderSignal } from "@dev/audio/synthesis";

import { createPitchDetector, createStrumDetector } from "../..";
import { splitIntoBuffers } from "../../__tests__/helpers";
import { createTuningCandidates } from "../tuningCandidates";

/** The decimator's output rate, which is the quickest to synthesize. */
export const SAMPLE_RATE = 8000;
export const ONSET_TIME_S = 0.6;
const BUFFER_LENGTH = 160;

export const NOTES_BY_TUNING = {
  standard: "E2 A2 D3 G3 B3 E4",
  dropD: "D2 A2 D3 G3 B3 E4",
  doubleDropD: "D2 A2 D3 G3 B3 D4",
  dadgad: "D2 A2 D3 G3 A3 D4",
  openG: "D2 G2 D3 G3 B3 D4",
  openD: "D2 A2 D3 F#3 A3 D4",
  openC: "C2 G2 C3 G3 C4 E4",
  openE: "E2 B2 E3 G#3 B3 E4",
  openA: "E2 A2 E3 A3 C#4 E4",
  halfStepDown: "Eb2 Ab2 Db3 Gb3 Bb3 Eb4",
};

export const STANDARD_HZ = parseFrequencies(NOTES_BY_TUNING.standard);

export function createTunings(currentNotes = NOTES_BY_TUNING.standard) {
  return createTuningCandidates(
    { id: "current", targetsHz: parseFrequencies(currentNotes) },
    Object.entries(NOTES_BY_TUNING).map(([id, notes]) => ({
      id,
      targetsHz: parseFrequencies(notes),
    })),
  );
}

/** Renders `durationS` of `signal`, which starts at `ONSET_TIME_S` in `background`. */
export function renderInRoom(signal, durationS = 1.6, background = createNoise(0.003)) {
  const room = mixSignals(delaySignal(signal, ONSET_TIME_S), background);
  return renderSignal(room, ONSET_TIME_S + durationS, SAMPLE_RATE);
}

/** Streams `samples` through both detectors, and returns one frame per buffer. */
export function detectFrames(samples, tunings = createTunings()) {
  const pitchDetector = createPitchDetector(SAMPLE_RATE);
  const strumDetector = createStrumDetector(SAMPLE_RATE, tunings);
  return splitIntoBuffers(samples, BUFFER_LENGTH).map((buffer, index) => ({
    timeS: ((index + 1) * BUFFER_LENGTH) / SAMPLE_RATE,
    ...strumDetector.processBuffer(
      buffer,
      pitchDetector.processBuffer(buffer)?.frequencyHz ?? null,
    ),
  }));
}

export function detectStrums(samples, tunings?) {
  return detectFrames(samples, tunings).flatMap(({ strum }) => strum ?? []);
}

/** Returns Infinity when a string has no estimate. */
export function measureMaximumErrorCents(stringsHz, expectedStringsHz) {
  return Math.max(
    ...expectedStringsHz.map((expectedHz, index) =>
      stringsHz[index] === null ? Infinity : Math.abs(calculateCents(stringsHz[index], expectedHz)),
    ),
  );
}
