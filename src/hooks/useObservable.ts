import { useLayoutEffect, useSyncExternalStore } from "react";
import useLatestCallback from "use-latest-callback";

import type { Observable } from "@/lib/observable";

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Re-renders only when the selection changes. `select` must not return a new object. */
export function useObservableSelector<Value, Selection>(
  observable: Observable<Value>,
  select: (value: Value) => Selection,
): Selection {
  return useSyncExternalStore(observable.subscribe, () => select(observable.getValue()));
}

/** Calls `onChange` after each change, without a render. */
export function useObservableListener<Value>(
  observable: Observable<Value>,
  onChange: (value: Value) => void,
): void {
  const handleChange = useLatestCallback(onChange);
  // A passive effect would outlive the view, and `onChange` could then animate a removed one.
  useLayoutEffect(() => observable.subscribe(handleChange), [observable, handleChange]);
}
