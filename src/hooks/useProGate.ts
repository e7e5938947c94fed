import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";

import { selectIsPro } from "@/store/entitlement/selectors";
import type { RootState } from "@/store/rootReducer";
import type { ProFeature } from "@/types/proFeatures";

import { useAppSelector } from "./useAppStore";

interface ProGate {
  isPro: boolean;
  /** Runs `action` at once for a Pro player. Others see the paywall, and it runs if they buy. */
  runWithPro: (feature: ProFeature, action: () => void) => void;
}

/** Gates a single option. A whole screen is gated where the navigator registers it. */
export function useProGate(): ProGate {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const isPro = useAppSelector(selectIsPro);

  function runAfterPurchase(feature: ProFeature, action: () => void): void {
    // The listener belongs to the screen, so it outlives a caller in a sheet that hides meanwhile.
    const unsubscribe = navigation.addListener("focus", () => {
      unsubscribe();
      if (selectIsPro(store.getState())) action();
    });
    navigation.navigate("Paywall", { feature });
  }

  function runWithPro(feature: ProFeature, action: () => void): void {
    if (isPro) action();
    // The second press of a double tap arrives after the paywall has taken the focus.
    else if (navigation.isFocused()) runAfterPurchase(feature, action);
  }

  return { isPro, runWithPro };
}
