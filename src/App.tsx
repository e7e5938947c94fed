import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { InputRemovalToast } from "@/components/input/InputRemovalToast";
import { LanguageProvider } from "@/components/providers/LanguageProvider";
import { LaunchGate } from "@/components/providers/LaunchGate";
import { ThemeProvider } from "@/components/providers/ThemeProvider";
import { ToastProvider } from "@/components/ui";
import { ServicesContext } from "@/hooks/useServices";
import { Navigation } from "@/navigation/Navigation";
import type { AppServices } from "@/services/services";
import type { AppStore } from "@/store/types";

export interface AppProps {
  services: AppServices;
  store: AppStore;
}

export function App({ services, store }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <LaunchGate>
              <LanguageProvider>
                <ThemeProvider>
                  <ToastProvider>
                    <Navigation />
                    <InputRemovalToast />
                  </ToastProvider>
                </ThemeProvider>
              </LanguageProvider>
            </LaunchGate>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
