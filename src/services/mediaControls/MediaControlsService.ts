import type { Unsubscribe } from "@/lib/emitter";

export interface NowPlayingInfo {
  title: string;
  detail: string;
}

export interface MediaControlsService {
  /** Shows `info` on the lock screen, which keeps Android playing in the background. Null hides it. */
  setNowPlaying: (info: NowPlayingInfo | null) => void;
  /** Calls `listener` for the lock screen's button, a call, and unplugged headphones. */
  subscribeToStopRequests: (listener: () => void) => Unsubscribe;
}
