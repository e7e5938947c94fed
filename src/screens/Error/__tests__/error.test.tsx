import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createFakeServices } from "@dev/fakeServices";
import { pressControl, renderApp } from "@test/renderApp";

function renderAppWithFailingAbout() {
  const services = createFakeServices();
  services.system.state.isAppVersionFailing = true;
  return renderApp(services);
}

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, "error").mockImplementation(() => {}));

it("keeps the state that was changed before a render error", async () => {
  const { store } = await renderAppWithFailingAbout();
  await pressControl("Menu");
  await pressControl("Left-handed", "switch");
  await pressControl("About");

  await pressControl("Back to the tuner");

  expect(store.getState().settings.isLeftHanded).toBe(true);
});

it("returns to the tuner when the launch link opens the failing screen", async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue("truepeg://about");
  await renderAppWithFailingAbout();

  await pressControl("Back to the tuner");

  expect(screen.getByText("Play any string")).toBeOnTheScreen();
});
