import type { PropsWithChildren } from "react";
import { Provider as StoreProvider } from "react-redux";

import { LanguageProvider } from "@/components/providers/LanguageProvider";
import { ServicesContext } from "@/hooks/useServices";
import { type Settings, updateSettings } from "@/store/settings/slice";

import { launchStore } from "./launchStore";

/** Returns a `wrapper` for a hook or component that needs the store and services, but no screen. */
export async function createProviders(settings: Partial<Settings> = {}) {
  const { store, services } = await launchStore();
  store.dispatch(updateSettings(settings));

  return function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <LanguageProvider>{children}</LanguageProvider>
        </StoreProvider>
      </ServicesContext>
    );
  };
}
