import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import type { Services } from "@/services/services";

import { App, type AppProps } from "./App";
import { startApp } from "./startApp";

export function registerApp(services: Services): AppProps {
  void preventAutoHideAsync();
  const appProps = startApp(services);
  registerRootComponent(() => <App {...appProps} />);
  return appProps;
}
