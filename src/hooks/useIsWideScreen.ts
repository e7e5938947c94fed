import { useSafeAreaFrame } from "react-native-safe-area-context";

import { CONTENT_COLUMN } from "@/themes";

/** Returns true when the content column has its full width, as on a tablet. */
export function useIsWideScreen(): boolean {
  return useSafeAreaFrame().width >= CONTENT_COLUMN.maxWidth;
}
