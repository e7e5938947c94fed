import { type AudioPlayer, createAudioPlayer } from "expo-audio";

import { SAMPLE_ASSETS } from "../../../assets/generated/voices";
import type { PlaybackSession } from "../audioSession/audioSession";
import { applyTimeout } from "../timeout";
import type { SamplePlayer, TonePlayerService } from "./TonePlayerService";

/** A player whose source does not resolve reports no error. */
const LOAD_TIMEOUT_MS = 10_000;

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener("playbackStatusUpdate", ({ error, isLoaded }) => {
      if (error) reject(new Error(error));
      else if (isLoaded) resolve();
    });
    if (player.isLoaded) resolve();
  });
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
        await applyTimeout(waitUntilLoaded(player), LOAD_TIMEOUT_MS, `Loading "${sampleName}"`);
      } catch (error) {
        releasePlayer(player);
        throw error;
      }
      return createSamplePlayer(player);
    },
  };
}
