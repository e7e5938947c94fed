import type { Pluck } from "@/lib/setup/pluck/measurePluck";
import { createPluckMeter } from "@/lib/setup/pluck/pluckMeter";
import {
  applySaddlePluck,
  getSaddleReading,
  INITIAL_SADDLE_CHECK,
  OCTAVE_FRET,
  suggestSaddleMoveMm,
} from "@/lib/setup/saddles";

import { concatenateSegments, delaySignal, renderSignal, type Signal } from "../audio/synthesis";
import {
  calculateFretErrorCents,
  calculateHarmonic,
  calculateNote,
  type SimulatedString,
} from "./physics";
import { createNoteSignal } from "./simulatedGuitar";

/** The meter decimates to 8 kHz, so a higher rate would only slow the synthesis. */
const SAMPLE_RATE = 16_000;
const LEAD_IN_S = 0.3;
const NOTE_DURATION_S = 1.3;

/** Returns the plucks that the meter reports in the first `durationS` of `signal`. */
export function measureSignal(
  signal: Signal,
  durationS: number,
  sampleRate = SAMPLE_RATE,
): Pluck[] {
  const plucks: Pluck[] = [];
  const samples = renderSignal(delaySignal(signal, LEAD_IN_S), LEAD_IN_S + durationS, sampleRate);
  createPluckMeter(sampleRate, (pluck) => plucks.push(pluck)).processBuffer(samples);
  return plucks;
}

/** Checks the saddle from PCM, moves it once as advised, and returns the true error at fret 12. */
export function measureResidualCents(string: SimulatedString): number {
  const segments = [calculateHarmonic(string), calculateNote(string, OCTAVE_FRET)].map((note) => ({
    signal: createNoteSignal(note),
    durationS: NOTE_DURATION_S,
  }));
  const reading = getSaddleReading(
    measureSignal(concatenateSegments(segments), segments.length * NOTE_DURATION_S).reduce(
      (check, pluck) => applySaddlePluck(check, pluck, 2 * string.openHz),
      INITIAL_SADDLE_CHECK,
    ),
  );
  if (reading === null) throw new Error(`no saddle reading for openHz ${string.openHz}`);

  const saddleErrorMm = string.saddleErrorMm - suggestSaddleMoveMm(string.scaleLengthMm, reading);
  return calculateFretErrorCents({ ...string, saddleErrorMm }, OCTAVE_FRET);
}
