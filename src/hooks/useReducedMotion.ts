import { createContext, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

export const ReducedMotionContext = createContext(false);

export function useReducedMotion(): boolean {
  return use(ReducedMotionContext);
}

/** Follows the system's setting. The theme provider calls it once for the whole app. */
export function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription.remove();
  }, []);

  return isReduced;
}
