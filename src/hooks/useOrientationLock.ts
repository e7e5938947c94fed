import { useEffect } from "react";

import type { Orientation } from "@/services/system/SystemService";

import { useIsScreenFocused } from "./useIsScreenFocused";
import { useServices } from "./useServices";

/** Locks `orientation` while the caller is mounted on the focused screen, then restores portrait. */
export function useOrientationLock(orientation: Orientation): void {
  const { system } = useServices();
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isFocused) return;
    void system.lockOrientation(orientation);
    return () => void system.lockOrientation("portrait");
  }, [system, orientation, isFocused]);
}
