import type { PlaybackSession } from "../audioSession/audioSession";

/** One loaded sample. No method may be called after `release`. */
export interface SamplePlayer {
  /** Changes pitch and speed together. */
  setRate: (rate: number) => void;
  /** `gain` is an amplitude factor from 0 to 1. */
  setGain: (gain: number) => void;
  playLoop: () => void;
  /** Plays from the start. `onEnded` is a native event, so it also fires with the screen locked. */
  playOnce: (onEnded: () => void) => void;
  release: () => void;
}

export interface TonePlayerService extends PlaybackSession {
  /** Rejects when the sample is missing or cannot be decoded. */
  loadSample: (sampleName: string) => Promise<SamplePlayer>;
}
