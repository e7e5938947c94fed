import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useColorScheme } from "react-native";

import { useSetting } from "@/hooks/useAppStore";
import { ReducedMotionContext, useSystemReducedMotion } from "@/hooks/useReducedMotion";
import { useServices } from "@/hooks/useServices";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette, PaletteContext, RETRO_PALETTE } from "@/themes";

function useSelectedPalette(): Palette {
  const theme = useSetting("theme");
  const appearance = useSetting("appearance");
  const systemColorScheme = useColorScheme();

  if (theme === "retro") return RETRO_PALETTE;
  const colorScheme = appearance === "system" ? systemColorScheme : appearance;
  return colorScheme === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Makes native dialogs and pickers follow the chosen appearance. */
function useNativeColorScheme(): void {
  const { system } = useServices();
  const appearance = useSetting("appearance");
  const colorScheme = useSetting("theme") === "retro" ? RETRO_PALETTE.colorScheme : appearance;

  useEffect(() => {
    system.setColorScheme(colorScheme === "system" ? "unspecified" : colorScheme);
  }, [system, colorScheme]);
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const palette = useSelectedPalette();
  const isMotionReduced = useSystemReducedMotion();
  useNativeColorScheme();

  // The root view shows during rotation and screen transitions.
  useEffect(() => void setBackgroundColorAsync(palette.background), [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.colorScheme === "dark" ? "light" : "dark"} />
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </PaletteContext>
  );
}
