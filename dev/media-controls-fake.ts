import { createEmitter } from "@/lib/emitter";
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
  const stopRequests = createEmitter();

  return {
    state,
    requestStop: stopRequests.emit,
    setNowPlaying(info) {
      state.nowPlaying = info;
    },
    subscribeToStopRequests: stopRequests.subscribe,
  };
}
