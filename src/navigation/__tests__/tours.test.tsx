import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { markTourSeen, updateSettings } from "@/store/settings/slice";
import { createDevControls } from "@dev/controls";
import { createFakeServices } from "@dev/fakeServices";
import { createProServices } from "@test/proServices";
import { advanceTime, renderApp } from "@test/renderApp";

import { LINKING } from "../linking";

const FIRST_OF_2_TO_5_CALLOUTS = /^1 of [2-5]$/;
const SAMPLE_DATA_CONTROLS = { setupHistory: "log", setlists: "sample" };

// The paywall shows only without Pro, so the fresh install covers it.
const { Tabs, Paywall: _paywall, ...stackPaths } = LINKING.config.screens;
const ROUTE_PATHS = Object.entries<string>({ ...Tabs.screens, ...stackPaths });

async function openPath(path: string, services = createProServices()) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`truepeg://${path}`);
  const app = await renderApp(services);
  // An unknown path opens the tuner, whose tour must not count for another route.
  if (path !== "tuner") act(() => void app.store.dispatch(markTourSeen("Tuner")));
  return app;
}

async function addSampleData(app) {
  const controls = createDevControls(app);
  for (const [name, value] of Object.entries(SAMPLE_DATA_CONTROLS))
    act(() => controls.find((control) => control.name === name).applyValue(value));
  await advanceTime(300);
}

it.each(ROUTE_PATHS)("%s shows 2 to 5 callouts on the first visit", async (_routeName, path) => {
  const app = await openPath(path.replace(":setlistId", "friday"));
  await addSampleData(app);

  await app.enableTours();

  expect(screen.getByText(FIRST_OF_2_TO_5_CALLOUTS)).toBeOnTheScreen();
});

it.each([...Object.values<string>(Tabs.screens), "pro"])(
  "/%s shows 2 to 5 callouts on a fresh install",
  async (path) => {
    const app = await openPath(path, createFakeServices());

    await app.enableTours();

    expect(screen.getByText(FIRST_OF_2_TO_5_CALLOUTS)).toBeOnTheScreen();
  },
);

it.each([
  ["Advanced mode", { mode: "advanced" }],
  ["strum tuning", { mode: "advanced", isStrumOn: true }],
] as const)("%s shows 2 to 5 callouts on the first visit", async (_name, settings) => {
  const app = await openPath("tuner");
  act(() => void app.store.dispatch(updateSettings(settings)));

  await app.enableTours();

  expect(screen.getByText(FIRST_OF_2_TO_5_CALLOUTS)).toBeOnTheScreen();
});
