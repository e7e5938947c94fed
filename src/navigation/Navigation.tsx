import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { ErrorScreen } from "@/screens/Error";
import { type Palette, usePalette } from "@/themes";

import { LINKING } from "./linking";
import { NotificationLinks } from "./NotificationLinks";
import { RootStack } from "./RootStack";

/** Overrides the launch link after a render error, since the link may open the failing screen. */
const RECOVERY_STATE: InitialState = { routes: [{ name: "Tabs" }] };

function createNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette.colorScheme === "dark",
    colors: { ...DefaultTheme.colors, background: palette.background },
  };
}

export function Navigation(): ReactElement {
  const palette = usePalette();
  const [initialState, setInitialState] = useState<InitialState>();

  return (
    <ErrorBoundary FallbackComponent={ErrorScreen} onReset={() => setInitialState(RECOVERY_STATE)}>
      <NavigationContainer
        initialState={initialState}
        linking={LINKING}
        theme={createNavigationTheme(palette)}
      >
        <RootStack />
        <NotificationLinks />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
