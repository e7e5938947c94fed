import { registerApp } from "@/registerApp";

import { createDevControls } from "../controls";
import { createFakeServices } from "../fakeServices";
import { mountDevPanel } from "./devPanel";

export function startBrowserPreview(): void {
  const services = createFakeServices();
  const { store } = registerApp(services);
  mountDevPanel(createDevControls({ services, store }));
}
