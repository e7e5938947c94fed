import { type AudioPlayer, createAudioPlayer } from "expo-audio";

import { SAMPLE_ASSETS } from "../../../assets/generated/voices";
import type { PlaybackSession } from "../audioSession/audioSession";
import type { SamplePlayer, TonePlayerService } from "./TonePlayerService";

/** A player whose source does not resolve reports no error. */
const LOAD_TIMEOUT_MS = 10_000;

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`The sample did not load within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    player.addListener("playbackStatusUpdate", ({ error, isLoaded }) => {
      if (error) reject(new Error(error));
      else if (isLoaded) resolve();
    });
    if (player.isLoaded) resolve();
  }).finally(() => clearTimeout(timer));
}

function releasePlayer(player: AudioPlayer): void {
  player.removeAllListeners("playbackStatusUpdate");
  // `remove` takes the player off the module's list, and `release` frees its native object.
  player.remove();
  player.release();
}

function createSamplePlayer(player: AudioPlayer): SamplePlayer {
  let handleEnd: (() => void) | null = null;
  let isAtEnd = false;
  let isReleased = false;

  player.shouldCorrectPitch = false;
  player.addListener("playbackStatusUpdate", ({ didJustFinish }) => {
    if (!didJustFinish || isAtEnd) return;
    isAtEnd = true;
    handleEnd?.();
  });

  async function playFromStart(): Promise<void> {
    if (isAtEnd) await player.seekTo(0);
    isAtEnd = false;
    if (!isReleased) player.play();
  }

  return {
    setRate: (rate) => player.setPlaybackRate(rate),
    setGain(gain) {
      player.volume = gain;
    },
    playLoop() {
      player.loop = true;
      player.play();
    },
    playOnce(onEnded) {
      handleEnd = onEnded;
      void playFromStart();
    },
    release() {
      isReleased = true;
      releasePlayer(player);
    },
  };
}

export function createDeviceTonePlayerService(session: PlaybackSession): TonePlayerService {
  return {
    beginPlayback: session.beginPlayback,
    endPlayback: session.endPlayback,

    async loadSample(sampleName) {
      const player = createAudioPlayer(SAMPLE_ASSETS[sampleName], { keepAudioSessionActive: true });
      try {
        await waitUntilLoaded(player);
      } catch (error) {
        releasePlayer(player);
        throw error;
      }
      return createSamplePlayer(player);
    },
  };
}
