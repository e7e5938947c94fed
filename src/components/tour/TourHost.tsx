import { type ParamListBase, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useObservable } from "@/hooks/useObservable";

import { createTourHostState, TourHostContext } from "./context";
import { TourOverlay } from "./TourOverlay";

/**
 * Wraps each screen of the root stack, and draws its tour above it and above the tab bar.
 * The overlay is no `Modal`, whose Android window would take a pedal's key events.
 */
export function TourHost({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const [host] = useState(createTourHostState);
  const activeTour = useObservable(host.activeTour);

  useEffect(() => {
    const unsubscribers = [
      navigation.addListener("transitionStart", () => host.isTransitioning.setValue(true)),
      navigation.addListener("transitionEnd", () => host.isTransitioning.setValue(false)),
      navigation.addListener("gestureCancel", () => host.isTransitioning.setValue(false)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, host]);

  return (
    <TourHostContext value={host}>
      <View
        collapsable={false}
        aria-hidden={activeTour !== null}
        // On Android, gesture handlers receive touches through an overlay that has no background.
        pointerEvents={activeTour ? "none" : "auto"}
        style={styles.content}
      >
        {children}
      </View>
      {activeTour && <TourOverlay key={activeTour.id} {...activeTour} />}
    </TourHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
