import { useEffect } from "react";

import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import type { NowPlayingInfo } from "@/services/mediaControls/MediaControlsService";

/** Shows `sources` on the lock screen and in Android's playback notification. */
export function useLockScreenInfo(sources: NowPlayingInfo[]): void {
  const { mediaControls, system } = useServices();
  const isInForeground = useObservable(system.isInForeground);
  const title = sources.map((source) => source.title).join(" + ");
  // A turning dial changes the detail on every frame, and Android drops such frequent updates.
  const detail = isInForeground ? "" : sources.map((source) => source.detail).join(" + ");

  useEffect(() => {
    mediaControls.setNowPlaying(title === "" ? null : { title, detail });
  }, [mediaControls, title, detail]);
}
