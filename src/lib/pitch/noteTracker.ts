import { createFundamentalTracker, type FundamentalTracker } from "./fundamentalTracker";
import { createHarmonicMatcher, type HarmonicMatch } from "./harmonicMatcher";
import { createHumFilter } from "./humFilter";
import { createNoteSelector } from "./noteSelector";
import { calculateTotalSnr, measurePartials } from "./partials";
import type { SpectralPeak } from "./peaks";
import { createPeakWeighter } from "./peakWeighter";

/** A note that is selected within this time of an onset began at that onset. */
const ATTACK_MS = 300;
/** How long the previous reading is held after an onset: the window that resolves B0. */
const ONSET_HOLD_MS = 160;
/** A note ends when its partials have been absent for this long. */
const RELEASE_TIMEOUT_MS = 70;
/** 17 dB over all partials of a new note, which noise peaks do not reach. */
const MINIMUM_NOTE_SNR = 50;
/** A window with fewer periods of the fundamental does not resolve adjacent partials. */
const MINIMUM_PERIOD_COUNT = 2.5;

export interface PitchReading {
  frequencyHz: number;
  /** Time since this note's onset. */
  noteAgeMs: number;
}

/** Every `timeMs` is the position in the audio stream. */
export interface NoteTracker {
  registerOnset(timeMs: number): void;
  processPeaks(peaks: SpectralPeak[], resolutionHz: number, timeMs: number): void;
  getReading(timeMs: number): PitchReading | null;
}

interface Note {
  fundamental: FundamentalTracker;
  startMs: number;
  lastDetectedMs: number;
}

function isMeasurable(match: HarmonicMatch, peaks: SpectralPeak[], resolutionHz: number): boolean {
  if (match.fundamentalHz < MINIMUM_PERIOD_COUNT * resolutionHz) return false;
  const partials = measurePartials(peaks, match.fundamentalHz, resolutionHz);
  return calculateTotalSnr(partials) >= MINIMUM_NOTE_SNR;
}

/** Starts, follows and ends one note at a time, from onsets and the peaks of each spectrum. */
export function createNoteTracker(): NoteTracker {
  const humFilter = createHumFilter();
  const peakWeighter = createPeakWeighter();
  const noteSelector = createNoteSelector();
  let note: Note | null = null;
  let onsetMs = -Infinity;
  let latestPeaks: SpectralPeak[] = [];

  function registerOnset(timeMs: number): void {
    if (timeMs - onsetMs > ONSET_HOLD_MS) peakWeighter.setBackground(latestPeaks);
    onsetMs = timeMs;
  }

  function detectNewNote(peaks: SpectralPeak[], resolutionHz: number, timeMs: number): Note | null {
    const isAttack = timeMs - onsetMs <= ATTACK_MS;
    const matcher = createHarmonicMatcher(peakWeighter.weightPeaks(peaks, resolutionHz));
    const match = matcher.findBestMatch();
    // A note from before this attack does not compete, so a repeated pluck starts a new note.
    const currentHz =
      note && !(isAttack && note.startMs < onsetMs) ? note.fundamental.getFrequencyHz() : null;
    const selectedHz = noteSelector.selectNote({
      candidate: match && isMeasurable(match, peaks, resolutionHz) ? match : null,
      current:
        currentHz === null
          ? null
          : { fundamentalHz: currentHz, score: matcher.scoreFundamental(currentHz) },
      isAttack,
    });
    if (selectedHz === null) return null;
    return {
      fundamental: createFundamentalTracker(selectedHz),
      startMs: isAttack ? onsetMs : timeMs,
      lastDetectedMs: timeMs,
    };
  }

  function processPeaks(peaks: SpectralPeak[], resolutionHz: number, timeMs: number): void {
    const onsetAgeMs = timeMs - onsetMs;
    if (note === null && onsetAgeMs > ATTACK_MS) humFilter.learnHum(peaks, resolutionHz);
    latestPeaks = humFilter.removeHum(peaks, resolutionHz);

    note = detectNewNote(latestPeaks, resolutionHz, timeMs) ?? note;
    if (note === null) return;
    if (
      note.startMs < onsetMs &&
      onsetAgeMs < ONSET_HOLD_MS &&
      timeMs - note.lastDetectedMs < ATTACK_MS
    )
      return;

    if (note.fundamental.trackPeaks(latestPeaks, resolutionHz)) note.lastDetectedMs = timeMs;
    else if (timeMs - note.lastDetectedMs > RELEASE_TIMEOUT_MS) note = null;
  }

  function getReading(timeMs: number): PitchReading | null {
    if (note === null) return null;
    return { frequencyHz: note.fundamental.getFrequencyHz(), noteAgeMs: timeMs - note.startMs };
  }

  return { registerOnset, processPeaks, getReading };
}
