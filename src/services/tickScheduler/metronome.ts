import { createEmitter, type Unsubscribe } from "@/lib/emitter";
import type { Pattern } from "@/lib/metronome/pattern";
import { type Beat, calculateBeatTimeS } from "@/lib/metronome/timeline";
import { createObservable, type Observable } from "@/lib/observable";

import type { MediaControlsService } from "../mediaControls/MediaControlsService";
import { createOperationQueue } from "../operationQueue";
import { type Sequencer, startSequencer } from "./sequencer";
import type { TickOutput, TickSchedulerService } from "./TickSchedulerService";

export interface Metronome {
  isPlaying: Observable<boolean>;
  /** The sounding beat. Null while stopped, and before the first beat. */
  beat: Observable<Beat | null>;
  /**
   * Calls `listener` on each beat, muted or not, with the time since the previous one. The audio
   * clock drives it, so it also fires with the screen locked.
   */
  subscribeToProgress: (listener: (elapsedMs: number) => void) => Unsubscribe;
  /** Rejects, and stays stopped, when the output cannot be opened. */
  start: (pattern: Pattern) => Promise<void>;
  /** Does nothing while stopped. */
  setPattern: (pattern: Pattern) => void;
  stop: () => void;
}

export function createMetronome(
  tickScheduler: TickSchedulerService,
  mediaControls: MediaControlsService,
): Metronome {
  const isPlaying = createObservable(false);
  const beat = createObservable<Beat | null>(null);
  const progress = createEmitter<number>();
  const enqueueOperation = createOperationQueue();
  /** Null while stopped. */
  let pattern: Pattern | null = null;
  let output: TickOutput | null = null;
  let sequencer: Sequencer | null = null;

  function handleBeat(nextBeat: Beat): void {
    const previousBeat = beat.getValue();
    beat.setValue(nextBeat);
    if (previousBeat === null) return;
    const elapsedS = calculateBeatTimeS(nextBeat) - calculateBeatTimeS(previousBeat);
    progress.emit(elapsedS * 1000);
  }

  async function openOutput(): Promise<void> {
    output = await tickScheduler.openOutput();
    if (pattern !== null) sequencer = startSequencer(output, pattern, handleBeat);
  }

  function stopSequencer(): void {
    sequencer?.stop();
    sequencer = null;
    beat.setValue(null);
  }

  async function closeOutput(): Promise<void> {
    // A stop and a start while the output was opening leave a sequencer on it.
    stopSequencer();
    const closingOutput = output;
    output = null;
    await closingOutput?.close();
  }

  function stop(): void {
    pattern = null;
    stopSequencer();
    isPlaying.setValue(false);
    void enqueueOperation(closeOutput);
  }

  mediaControls.subscribeToStopRequests(stop);

  return {
    isPlaying,
    beat,
    stop,
    subscribeToProgress: progress.subscribe,

    async start(initialPattern) {
      if (pattern !== null) return;
      pattern = initialPattern;
      isPlaying.setValue(true);
      try {
        await enqueueOperation(openOutput);
      } catch (error) {
        stop();
        throw error;
      }
    },

    setPattern(nextPattern) {
      if (pattern === null || nextPattern === pattern) return;
      pattern = nextPattern;
      sequencer?.setPattern(nextPattern);
    },
  };
}
