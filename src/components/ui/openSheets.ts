import { useEffect } from "react";

import { useObservableSelector } from "@/hooks/useObservable";
import { createObservable } from "@/lib/observable";

const openSheetCount = createObservable(0);

/** Counts the calling component as an open sheet while it is mounted. */
export function useOpenSheetRegistration(): void {
  useEffect(() => {
    openSheetCount.setValue(openSheetCount.getValue() + 1);
    return () => openSheetCount.setValue(openSheetCount.getValue() - 1);
  }, []);
}

export function useIsAnySheetOpen(): boolean {
  return useObservableSelector(openSheetCount, (count) => count > 0);
}
