import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

/** Returns the height between the status bar and the home bar. */
export function useSafeAreaHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  return useSafeAreaFrame().height - top - bottom;
}
