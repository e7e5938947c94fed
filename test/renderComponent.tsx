import { render } from "@testing-library/react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { I18nextProvider } from "react-i18next";

import { ToastProvider } from "@/components/ui";
import { ServicesContext } from "@/hooks/useServices";
import { createTranslator } from "@/locales";
import { createAppServices } from "@/services/services";
import { createFakeServices } from "@dev/fakeServices";

const translator = createTranslator("en");

/** Renders a component that needs no store. */
export function renderComponent(element: ReactElement) {
  const services = createFakeServices();
  const appServices = createAppServices(services);

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={appServices}>
        <I18nextProvider i18n={translator}>
          <ToastProvider>{children}</ToastProvider>
        </I18nextProvider>
      </ServicesContext>
    );
  }

  return { services, ...render(element, { wrapper: Providers }) };
}
