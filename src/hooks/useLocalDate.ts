import { useCallback, useSyncExternalStore } from "react";

import { getLocalDate, type LocalDate } from "@/lib/practice/localDate";

import { useServices } from "./useServices";

/** No event reports midnight, or a change of the clock or time zone. */
const POLL_INTERVAL_MS = 10_000;

/** Returns today's date, and re-renders when it changes. */
export function useLocalDate(): LocalDate {
  const { clock, system } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = system.isInForeground.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [system],
  );

  return useSyncExternalStore(subscribe, () => getLocalDate(clock.getNowMs()));
}
