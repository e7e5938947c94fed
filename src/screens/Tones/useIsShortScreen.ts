import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

/** The safe area's height that the drone needs with full-size keys and its controls below the ring. */
const MIN_TALL_SCREEN_HEIGHT = 720;

export function useIsShortScreen(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useSafeAreaFrame().height - top - bottom < MIN_TALL_SCREEN_HEIGHT;
}
