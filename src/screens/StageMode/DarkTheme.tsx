import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";

import { useIsScreenFocused } from "@/hooks/useIsScreenFocused";
import { DARK_PALETTE, PaletteContext, usePalette } from "@/themes";

/** Replaces the light palette with the dark one. The retro palette is dark already, and stays. */
export function DarkTheme({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsScreenFocused();
  const appPalette = usePalette();
  const palette = appPalette.colorScheme === "dark" ? appPalette : DARK_PALETTE;

  // The root view shows during a rotation, and would flash white.
  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
    return () => void setBackgroundColorAsync(appPalette.background);
  }, [palette, appPalette]);

  return (
    <PaletteContext value={palette}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </PaletteContext>
  );
}
