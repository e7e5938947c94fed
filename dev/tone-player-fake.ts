import type { PlaybackClient } from "@/services/audioSession/audioSession";
import type { SamplePlayer, TonePlayerService } from "@/services/tonePlayer/TonePlayerService";

const DECAYING_SAMPLE_DURATION_MS = 3000;

interface PlayerState {
  sampleName: string;
  rate: number;
  gain: number;
  isLooping: boolean;
  /** When each playback began, by `Date`. */
  startTimesMs: number[];
}

export interface FakeTonePlayerService extends TonePlayerService {
  state: {
    /** Makes `beginPlayback` reject, as during a call. */
    isBusy: boolean;
    /** Makes the samples whose names match fail to load. */
    missingSamplePattern: RegExp | null;
    clients: Set<PlaybackClient>;
    /** The silent players that have not been released. */
    players: PlayerState[];
  };
}

/** Silent players that record their state, unless `audibleService` supplies the players. */
export function createFakeTonePlayerService(
  audibleService?: TonePlayerService,
): FakeTonePlayerService {
  const state: FakeTonePlayerService["state"] = {
    isBusy: false,
    missingSamplePattern: null,
    clients: new Set(),
    players: [],
  };

  function createSilentPlayer(sampleName: string): SamplePlayer {
    const player: PlayerState = {
      sampleName,
      rate: 1,
      gain: 1,
      isLooping: false,
      startTimesMs: [],
    };
    let endTimer: ReturnType<typeof setTimeout> | undefined;
    state.players.push(player);

    return {
      setRate(rate) {
        player.rate = rate;
      },
      setGain(gain) {
        player.gain = gain;
      },
      playLoop() {
        player.isLooping = true;
        player.startTimesMs.push(Date.now());
      },
      playOnce(onEnded) {
        player.startTimesMs.push(Date.now());
        endTimer = setTimeout(onEnded, DECAYING_SAMPLE_DURATION_MS / player.rate);
      },
      release() {
        clearTimeout(endTimer);
        state.players = state.players.filter((otherPlayer) => otherPlayer !== player);
      },
    };
  }

  return {
    state,
    async beginPlayback(client) {
      if (state.isBusy) throw new Error("The audio session is busy");
      state.clients.add(client);
    },
    async endPlayback(client) {
      state.clients.delete(client);
    },
    async loadSample(sampleName) {
      if (state.missingSamplePattern?.test(sampleName))
        throw new Error(`Sample "${sampleName}" is missing`);
      return audibleService?.loadSample(sampleName) ?? createSilentPlayer(sampleName);
    },
  };
}
