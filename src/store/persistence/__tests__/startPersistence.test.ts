import { createFakeServices } from "@dev/fakeServices";
import { launchStore } from "@test/launchStore";

import { updateSettings } from "../../settings/slice";

const SETTINGS_KEY = "settings/v1/0";

async function readSettings({ storage }) {
  const [text] = await storage.readRows([SETTINGS_KEY]);
  return JSON.parse(text);
}

it("restores a change at the next launch", async () => {
  const { store, services } = await launchStore();
  store.dispatch(updateSettings({ refHz: 432 }));
  await jest.advanceTimersByTimeAsync(250);

  const relaunched = await launchStore({ ...createFakeServices(), storage: services.storage });

  expect(relaunched.store.getState().settings.refHz).toBe(432);
});

it("writes a pending change, and no default, when the app leaves the foreground", async () => {
  const { store, services } = await launchStore();
  store.dispatch(updateSettings({ refHz: 432 }));

  services.system.isInForeground.setValue(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readSettings(services)).toEqual({ refHz: 432 });
});

it("writes a change in the background without a timer", async () => {
  const { store, services } = await launchStore();
  services.system.isInForeground.setValue(false);
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(updateSettings({ refHz: 432 }));
  await jest.advanceTimersByTimeAsync(0);

  expect(await readSettings(services)).toEqual({ refHz: 432 });
});

it("retries a failed write", async () => {
  const { store, services } = await launchStore();
  services.storage.state.areWritesFailing = true;
  store.dispatch(updateSettings({ refHz: 432 }));
  await jest.advanceTimersByTimeAsync(250);

  services.storage.state.areWritesFailing = false;
  await jest.advanceTimersByTimeAsync(5000);

  expect(await readSettings(services)).toEqual({ refHz: 432 });
});

it("keeps both the stored data and later changes after a failed read", async () => {
  const services = createFakeServices();
  await services.storage.writeRows([[SETTINGS_KEY, '{"refHz":432}']]);
  services.storage.state.areReadsFailing = true;
  const { store } = await launchStore(services);
  store.dispatch(updateSettings({ theme: "retro" }));
  await jest.advanceTimersByTimeAsync(5000);

  services.storage.state.areReadsFailing = false;
  await jest.advanceTimersByTimeAsync(5000);

  expect(await readSettings(services)).toEqual({ refHz: 432, theme: "retro" });
});
