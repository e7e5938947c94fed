import { createAppServices, type Services } from "@/services/services";
import { createAppStore } from "@/store/createAppStore";
import { startStore } from "@/store/startStore";

import type { AppProps } from "./App";

/** Creates everything that lives outside React. */
export function startApp(platformServices: Services): AppProps {
  const services = createAppServices(platformServices);
  const store = createAppStore(services);
  void startStore(store, services);
  void services.system.lockOrientation("portrait");
  return { services, store };
}
