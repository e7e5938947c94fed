import { type Guitar, selectCurrentGuitar } from "@/store/profiles/selectors";

import { useAppSelector } from "./useAppStore";

/** Returns the guitar that the Workshop shows, or null when the player has none. */
export function useCurrentGuitar(): Guitar | null {
  return useAppSelector(selectCurrentGuitar);
}
