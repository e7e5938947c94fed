import { registerApp } from "@/registerApp";
import { createDeviceStorageService } from "@/services/storage/deviceStorageService";
import { addAppListener } from "@/store/listeners";
import { finishLaunch } from "@/store/persistence/slice";

import { createDevControls } from "../controls";
import { createStorageControls } from "../controls/storageControls";
import { createFakeServices } from "../fakeServices";
import { createFakeStorageService } from "../storage-fake";
import { createBrowserSystemService } from "./browserSystemService";
import { createBrowserPedalService } from "./computerKeyboard";
import {
  createBrowserTickSchedulerService,
  createBrowserTonePlayerService,
} from "./computerSpeakers";
import { mountDevPanel } from "./devPanel";
import { renderMetronomeOnsets } from "./offlineMetronome";

export function startBrowserPreview(): void {
  const services = {
    ...createFakeServices(),
    pedal: createBrowserPedalService(),
    storage: createFakeStorageService(createDeviceStorageService()),
    system: createBrowserSystemService(),
    tickScheduler: createBrowserTickSchedulerService(),
    tonePlayer: createBrowserTonePlayerService(),
  };
  mountDevPanel(createStorageControls(services.storage));
  window.renderMetronomeOnsets = renderMetronomeOnsets;

  const { store } = registerApp(services);
  store.dispatch(
    addAppListener({
      actionCreator: finishLaunch,
      effect: () => mountDevPanel(createDevControls({ services, store })),
    }),
  );
}
