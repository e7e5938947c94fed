import { createFundamentalTracker, type FundamentalTracker } from "./fundamentalTracker";
import { createHarmonicMatcher, type HarmonicMatch, type HarmonicMatcher } from "./harmonicMatcher";
import { createHumDetector } from "./humDetector";
import { createHumFilter } from "./humFilter";
import { createNoteSelector, type SelectionFrame } from "./noteSelector";
import { calculateTotalSnr, measurePartials } from "./partials";
import type { SpectralPeak } from "./peaks";
import { createPeakWeighter } from "./peakWeighter";

/** A note that is selected within this time of an onset began at that onset. */
const ATTACK_MS = 300;
/** For this long after an onset, the window is too short to resolve the partials of B0. */
const SHORT_WINDOW_MS = 160;
/** A note ends when its partials have been absent for this long: three frames. */
const RELEASE_TIMEOUT_MS = 70;
/** 17 dB over all partials of a new note, which noise peaks do not reach. */
const MINIMUM_NOTE_SNR = 50;
/** A window with fewer periods of the fundamental does not resolve adjacent partials. */
const MINIMUM_PERIOD_COUNT = 2.5;
/** Strings an octave and a twelfth above a pitch supply all of its other partials. */
const EXCLUSIVE_PARTIAL_NUMBERS = new Set([1, 5, 7]);

export interface PitchReading {
  frequencyHz: number;
  /** Time since this note's onset. */
  noteAgeMs: number;
  /** Partials 1, 5 and 7 have never sounded, as when D2, A2 and D3 together imply D1. */
  mayBeChordRoot: boolean;
}

/** Every `timeMs` is a position in the audio stream. */
interface NoteTracker {
  registerOnset(timeMs: number): void;
  processPeaks(peaks: SpectralPeak[], resolutionHz: number, timeMs: number): void;
  getReading(timeMs: number): PitchReading | null;
}

interface TrackedNote {
  fundamental: FundamentalTracker;
  startMs: number;
  lastDetectedMs: number;
  mayBeChordRoot: boolean;
}

function isMeasurable(match: HarmonicMatch, peaks: SpectralPeak[], resolutionHz: number): boolean {
  if (match.fundamentalHz < MINIMUM_PERIOD_COUNT * resolutionHz) return false;
  const partials = measurePartials(peaks, match.fundamentalHz, resolutionHz);
  return calculateTotalSnr(partials) >= MINIMUM_NOTE_SNR;
}

function hasExclusivePartial(
  note: TrackedNote,
  peaks: SpectralPeak[],
  resolutionHz: number,
): boolean {
  const partials = measurePartials(peaks, note.fundamental.getFrequencyHz(), resolutionHz);
  return partials.some(({ partialNumber }) => EXCLUSIVE_PARTIAL_NUMBERS.has(partialNumber));
}

function scoreNote(note: TrackedNote, matcher: HarmonicMatcher): HarmonicMatch {
  const fundamentalHz = note.fundamental.getFrequencyHz();
  return { fundamentalHz, score: matcher.matchSeries(fundamentalHz).score };
}

/** Starts, follows and ends one note at a time, from onsets and the peaks of each spectrum. */
export function createNoteTracker(): NoteTracker {
  const humFilter = createHumFilter();
  const humDetector = createHumDetector();
  const peakWeighter = createPeakWeighter();
  const noteSelector = createNoteSelector();
  let note: TrackedNote | null = null;
  let onsetMs = -Infinity;
  let latestPeaks: SpectralPeak[] = [];

  function registerOnset(timeMs: number): void {
    // Onsets in quick succession are one attack, whose own partials are not background.
    if (timeMs - onsetMs > SHORT_WINDOW_MS) peakWeighter.setBackground(latestPeaks);
    onsetMs = timeMs;
  }

  function getPhase(timeMs: number): SelectionFrame["phase"] {
    if (timeMs - onsetMs > ATTACK_MS) return "sustain";
    return note?.startMs === onsetMs ? "attack" : "onset";
  }

  function detectNewNote(
    peaks: SpectralPeak[],
    resolutionHz: number,
    timeMs: number,
  ): TrackedNote | null {
    const phase = getPhase(timeMs);
    const weightedPeaks = peakWeighter.weightPeaks(peaks, resolutionHz);
    const matcher = createHarmonicMatcher(weightedPeaks, resolutionHz);
    const match = matcher.findBestMatch();
    const selectedHz = noteSelector.selectNote({
      candidate: match && isMeasurable(match, peaks, resolutionHz) ? match : null,
      current: note && scoreNote(note, matcher),
      phase,
    });
    if (selectedHz === null) return null;
    return {
      fundamental: createFundamentalTracker(selectedHz),
      startMs: phase === "sustain" ? timeMs : onsetMs,
      lastDetectedMs: timeMs,
      mayBeChordRoot: true,
    };
  }

  /** The previous note's reading is held unchanged while a new attack is being identified. */
  function isHeld({ startMs, lastDetectedMs }: TrackedNote, timeMs: number): boolean {
    const isWindowShort = timeMs - onsetMs < SHORT_WINDOW_MS;
    return startMs < onsetMs && isWindowShort && timeMs - lastDetectedMs < ATTACK_MS;
  }

  function isAmbientSound(peaks: SpectralPeak[], timeMs: number): boolean {
    if (note === null) return timeMs - onsetMs > ATTACK_MS;
    return humDetector.detectHum(note.fundamental.getFrequencyHz(), peaks, timeMs);
  }

  function processPeaks(peaks: SpectralPeak[], resolutionHz: number, timeMs: number): void {
    if (isAmbientSound(peaks, timeMs)) humFilter.learnHum(peaks, resolutionHz);
    latestPeaks = humFilter.removeHum(peaks, resolutionHz);

    note = detectNewNote(latestPeaks, resolutionHz, timeMs) ?? note;
    if (note === null || isHeld(note, timeMs)) return;

    note.mayBeChordRoot &&= !hasExclusivePartial(note, latestPeaks, resolutionHz);
    if (note.fundamental.trackPeaks(latestPeaks, resolutionHz)) note.lastDetectedMs = timeMs;
    else if (timeMs - note.lastDetectedMs > RELEASE_TIMEOUT_MS) note = null;
  }

  function getReading(timeMs: number): PitchReading | null {
    if (note === null) return null;
    return {
      frequencyHz: note.fundamental.getFrequencyHz(),
      noteAgeMs: timeMs - note.startMs,
      mayBeChordRoot: note.mayBeChordRoot,
    };
  }

  return { registerOnset, processPeaks, getReading };
}
