import { type ComponentType, useState } from "react";

import { useAppSelector } from "@/hooks/useAppStore";
import { Paywall } from "@/screens/Paywall/Paywall";
import { selectIsPro } from "@/store/entitlement/selectors";
import type { ProFeature } from "@/types/proFeatures";

interface GateOptions {
  /** Shows instead of the paywall. A tab needs one, because it cannot be closed. */
  LockedScreen?: ComponentType<{ feature: ProFeature }>;
  /** Keeps the screen unlocked until it closes, also when Pro lapses. */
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
    const isPro = useAppSelector(selectIsPro);
    const [wasPro, setWasPro] = useState(isPro);
    if (isPro && !wasPro) setWasPro(true);

    const isUnlocked = isPro || (staysUnlockedWhileOpen && wasPro);
    return isUnlocked ? <Screen {...props} /> : <LockedScreen feature={feature} />;
  };
}
