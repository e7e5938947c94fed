import { useSafeAreaHeight } from "@/hooks/useSafeAreaHeight";

/** The safe area's height that the drone needs with full-size keys and its controls below the ring. */
const MIN_TALL_SCREEN_HEIGHT = 720;

export function useIsShortScreen(): boolean {
  return useSafeAreaHeight() < MIN_TALL_SCREEN_HEIGHT;
}
