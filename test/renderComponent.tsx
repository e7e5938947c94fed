import { render } from "@testing-library/react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { I18nextProvider } from "react-i18next";

import { ToastProvider } from "@/components/ui";
import { createTranslator } from "@/locales";

const translator = createTranslator("en");

function Providers({ children }: PropsWithChildren) {
  return (
    <I18nextProvider i18n={translator}>
      <ToastProvider>{children}</ToastProvider>
    </I18nextProvider>
  );
}

/** Renders a component that needs neither the store nor a service. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
