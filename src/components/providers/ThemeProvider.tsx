import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useColorScheme } from "react-native";

import { useSetting } from "@/hooks/useAppStore";
import { ReducedMotionContext, useSystemReducedMotion } from "@/hooks/useReducedMotion";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette, PaletteContext, RETRO_PALETTE } from "@/themes";

function useSelectedPalette(): Palette {
  const theme = useSetting("theme");
  const appearance = useSetting("appearance");
  const systemColorScheme = useColorScheme();

  if (theme === "retro") return RETRO_PALETTE;
  const colorScheme = appearance === "system" ? systemColorScheme : appearance;
  return colorScheme === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const palette = useSelectedPalette();
  const isMotionReduced = useSystemReducedMotion();

  // The root view shows during rotation and screen transitions.
  useEffect(() => void setBackgroundColorAsync(palette.background), [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.colorScheme === "dark" ? "light" : "dark"} />
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </PaletteContext>
  );
}
