import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import useLatestCallback from "use-latest-callback";

/** While the caller is mounted, Android's back button calls `onPress` and leaves no screen. */
export function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useLatestCallback(onPress);

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [handlePress]);
}
