import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";

import { useIsScreenFocused } from "@/hooks/useIsScreenFocused";
import { PaletteContext, useDarkPalette, usePalette } from "@/themes";

/** Applies a dark palette to `children`, the status bar and the root view. */
export function DarkTheme({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsScreenFocused();
  const appPalette = usePalette();
  const palette = useDarkPalette();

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
