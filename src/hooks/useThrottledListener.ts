import { useRef } from "react";

import type { Observable } from "@/lib/observable";

import { useObservableListener } from "./useObservable";

/** Calls `onChange` at most once per `intervalMs`. Changes in between are dropped, not delayed. */
export function useThrottledListener<Value>(
  observable: Observable<Value>,
  intervalMs: number,
  onChange: (value: Value, timeMs: number) => void,
): void {
  const lastCallMsRef = useRef(-Infinity);

  useObservableListener(observable, (value) => {
    const timeMs = performance.now();
    if (timeMs - lastCallMsRef.current < intervalMs) return;
    lastCallMsRef.current = timeMs;
    onChange(value, timeMs);
  });
}
