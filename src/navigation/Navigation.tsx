import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import type { ReactElement } from "react";

import { type Palette, usePalette } from "@/themes";

import { LINKING } from "./linking";
import { RootStack } from "./RootStack";

function createNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette.colorScheme === "dark",
    colors: { ...DefaultTheme.colors, background: palette.background },
  };
}

export function Navigation(): ReactElement {
  const palette = usePalette();

  return (
    <NavigationContainer linking={LINKING} theme={createNavigationTheme(palette)}>
      <RootStack />
    </NavigationContainer>
  );
}
