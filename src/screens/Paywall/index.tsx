import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactElement, useEffect } from "react";

import { useAppSelector } from "@/hooks/useAppStore";
import { useIsScreenFocused } from "@/hooks/useIsScreenFocused";
import { selectIsPro } from "@/store/entitlement/selectors";
import type { RootStackParamList } from "@/types/routes";

import { Paywall } from "./Paywall";

/** The paywall as a route of its own, which closes once the player has Pro. */
export function PaywallScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, "Paywall">): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (isPro && isFocused) navigation.goBack();
  }, [isPro, isFocused, navigation]);

  return <Paywall feature={route.params?.feature ?? "general"} />;
}
