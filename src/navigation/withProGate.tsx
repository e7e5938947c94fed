import { type ComponentType, useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { Paywall } from "@/screens/Paywall/Paywall";
import { setIsLapseDeferred } from "@/store/entitlement/billingSlice";
import { selectIsPro } from "@/store/entitlement/selectors";
import type { ProFeature } from "@/types/proFeatures";

interface GateOptions {
  /** Shows instead of the paywall. A tab needs one, because it cannot be closed. */
  LockedScreen?: ComponentType<{ feature: ProFeature }>;
  /** Defers a lapse of Pro until the screen closes, so that no Pro setting changes while it is open. */
  staysUnlockedWhileOpen?: boolean;
}

/**
 * Returns `Screen` for a navigator to register. Without Pro its route shows the paywall, however
 * it was opened. Call this at module level, because each call creates a component.
 */
export function withProGate<Props extends object>(
  Screen: ComponentType<Props>,
  feature: ProFeature,
  { LockedScreen = Paywall, staysUnlockedWhileOpen = false }: GateOptions = {},
): ComponentType<Props> {
  return function ProGate(props) {
    const dispatch = useAppDispatch();
    const isPro = useAppSelector(selectIsPro);

    useEffect(() => {
      if (!staysUnlockedWhileOpen || !isPro) return undefined;
      dispatch(setIsLapseDeferred(true));
      return () => void dispatch(setIsLapseDeferred(false));
    }, [dispatch, isPro]);

    return isPro ? <Screen {...props} /> : <LockedScreen feature={feature} />;
  };
}
