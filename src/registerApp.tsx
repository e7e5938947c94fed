import { registerRootComponent } from "expo";

import type { Services } from "@/services/services";

import { App, type AppProps } from "./App";
import { startApp } from "./startApp";

export function registerApp(services: Services): AppProps {
  const appProps = startApp(services);
  registerRootComponent(() => <App {...appProps} />);
  return appProps;
}
