import { hide as hideSplashScreen } from "expo-splash-screen";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";

import { useAppSelector } from "@/hooks/useAppStore";

/** Keeps the splash screen up until the stored state has loaded. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const isLaunched = useAppSelector((state) => state.persistence.isLaunched);

  useEffect(() => {
    if (isLaunched) hideSplashScreen();
  }, [isLaunched]);

  return isLaunched && children;
}
