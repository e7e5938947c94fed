import type {
  MediaControlsService,
  NowPlayingInfo,
} from "@/services/mediaControls/MediaControlsService";

export interface FakeMediaControlsService extends MediaControlsService {
  state: { nowPlaying: NowPlayingInfo | null };
  /** Acts as the lock screen's button, a call, or unplugged headphones. */
  requestStop: () => void;
}

export function createFakeMediaControlsService(): FakeMediaControlsService {
  const state: FakeMediaControlsService["state"] = { nowPlaying: null };
  const listeners = new Set<() => void>();

  return {
    state,
    requestStop: () => listeners.forEach((listener) => listener()),
    setNowPlaying(info) {
      state.nowPlaying = info;
    },
    subscribeToStopRequests(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
