import { createAppServices } from "@/services/services";
import { createAppStore } from "@/store/createAppStore";
import { startStore } from "@/store/startStore";
import { createFakeServices } from "@dev/fakeServices";

/** Starts the store and its watchers on stand-ins, without any screen. */
export async function launchStore(services = createFakeServices()) {
  const appServices = createAppServices(services);
  const store = createAppStore(appServices);
  await startStore(store, appServices);
  return { store, services: { ...appServices, ...services } };
}
