import { fireEvent, screen } from "@testing-library/react-native";
import { ScreenStackItem } from "react-native-screens";

import { createFakeServices } from "@dev/fakeServices";
import { advanceTime, pressControl, pressControls, renderApp, waitForTour } from "@test/renderApp";

const FIRST_TITLE = "Play one string";

async function renderAppWithTours(services = createFakeServices()) {
  const app = await renderApp(services);
  await app.enableTours();
  return app;
}

it("starts on a screen's first visit", async () => {
  await renderAppWithTours();

  expect(screen.getByText(FIRST_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/^1 of \d$/)).toBeOnTheScreen();
});

it("hides the screen from screen readers while it shows", async () => {
  await renderAppWithTours();

  expect(screen.queryByRole("tab", { name: "Metronome" })).toBeNull();
});

it("moves the screen reader's focus to the callout", async () => {
  const { services } = await renderAppWithTours();

  await advanceTime(300);

  const [title] = services.screenReader.state.focusedView.props.children;
  expect(title.props.children).toBe(FIRST_TITLE);
});

it("does not start again after Skip and a relaunch", async () => {
  const app = await renderAppWithTours();
  await pressControl("Skip");
  await app.setInForeground(false);

  await (await app.relaunchApp()).enableTours();

  expect(screen.queryByText(FIRST_TITLE)).toBeNull();
});

it("waits for the microphone permission", async () => {
  const services = createFakeServices();
  services.audioInput.permission.status = "undetermined";
  await renderAppWithTours(services);
  expect(screen.queryByText(/^1 of \d$/)).toBeNull();

  await pressControl("Continue");
  await waitForTour();

  expect(screen.getByText(FIRST_TITLE)).toBeOnTheScreen();
});

it("waits for an open sheet to close", async () => {
  const app = await renderApp();
  await pressControl("Menu");
  await app.enableTours();
  expect(screen.queryByText(FIRST_TITLE, { includeHiddenElements: true })).toBeNull();

  await pressControl("Close");
  await waitForTour();

  expect(screen.getByText(FIRST_TITLE)).toBeOnTheScreen();
});

it("waits for the screen's transition to end", async () => {
  const app = await renderApp();
  const stackItem = screen.UNSAFE_getByType(ScreenStackItem);
  fireEvent(stackItem, "willAppear");
  await app.enableTours();
  expect(screen.queryByText(FIRST_TITLE)).toBeNull();

  fireEvent(stackItem, "appear");
  await waitForTour();

  expect(screen.getByText(FIRST_TITLE)).toBeOnTheScreen();
});

it("does not start while its screen is not focused", async () => {
  const app = await renderApp();
  await pressControl("Metronome", "tab");

  await app.enableTours();

  expect(screen.queryByText(FIRST_TITLE)).toBeNull();
});

it("replays a tab's tour from the menu", async () => {
  await renderApp();
  await pressControl("Menu");

  await pressControl("Tour this screen");
  await advanceTime(200);

  expect(screen.getByText(FIRST_TITLE)).toBeOnTheScreen();
});

it("marks a tour from the help button as seen after its last step", async () => {
  const { store } = await renderApp();

  await pressControls("Menu", "About", "Tour this screen", "Next", "Got it");

  expect(store.getState().settings.toursSeen).toEqual({ About: true });
});

it("skips the steps whose targets are not rendered", async () => {
  const services = createFakeServices();
  services.audioInput.permission.status = "denied";
  await renderApp(services);
  await pressControl("Menu");

  await pressControl("Tour this screen");
  await advanceTime(200);

  expect(screen.getByText("1 of 2")).toBeOnTheScreen();
});
