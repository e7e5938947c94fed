import { useCallback, useSyncExternalStore } from "react";

import { useServices } from "./useServices";

/** No event reports midnight, or a change of the clock or time zone. */
const POLL_INTERVAL_MS = 10_000;

/** Returns `selectValue` of the current time, and re-renders when the result changes. */
export function useClockValue<Value extends string | number>(
  selectValue: (nowMs: number) => Value,
): Value {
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

  return useSyncExternalStore(subscribe, () => selectValue(clock.getNowMs()));
}
