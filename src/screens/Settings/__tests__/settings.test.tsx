import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, waitForTour } from "@test/renderApp";

async function openSettings() {
  await pressControl("Menu");
  await pressControl("Settings");
}

it("renames the tuner's notes at once", async () => {
  await renderApp();
  await openSettings();

  await pressControl("Note names, Letters");
  await pressControl(/^Solfège/, "radio");
  await pressControl("Back");

  expect(screen.getByRole("button", { name: "String 6, Mi2" })).toBeOnTheScreen();
});

it("changes the language at once", async () => {
  await renderApp();
  await openSettings();

  await pressControl("Language, System");
  await pressControl("Türkçe", "radio");

  expect(screen.getByRole("heading", { name: "Ayarlar" })).toBeOnTheScreen();
});

it.each([
  ["Light", "light"],
  ["Retro", "dark"],
])("%s makes native dialogs %s", async (option, expectedScheme) => {
  const { services } = await renderApp();
  await openSettings();

  await pressControl(option, "radio");

  expect(services.system.state.colorScheme).toBe(expectedScheme);
});

it("leaves the retro theme when Light is chosen", async () => {
  const { store } = await renderApp();
  await openSettings();
  await pressControl("Retro", "radio");

  await pressControl("Light", "radio");

  expect(store.getState().settings).toMatchObject({ theme: "default", appearance: "light" });
});

it("shows the paywall to a free player who chooses Wave", async () => {
  await renderApp();
  await openSettings();

  await pressControl("Wave", "radio");

  expect(screen.getByText("Watch the wave stand still when you’re in tune.")).toBeOnTheScreen();
});

it("shows a chosen option in its row", async () => {
  await renderApp();
  await openSettings();
  await pressControl("Units, Metric");

  await pressControl(/^Imperial/, "radio");

  expect(screen.getByRole("button", { name: "Units, Imperial" })).toBeOnTheScreen();
});

it("keeps a switch of the menu after a relaunch", async () => {
  const { setInForeground, relaunchApp } = await renderApp();
  await pressControl("Menu");
  await pressControl("Left-handed", "switch");
  await setInForeground(false);

  await relaunchApp();
  await openSettings();

  expect(screen.getByRole("switch", { name: "Left-handed" })).toBeChecked();
});

it("shows a seen tour again after Replay tours", async () => {
  const { enableTours } = await renderApp();
  await enableTours();
  await pressControl("Skip");
  await openSettings();

  await pressControl(/^Replay tours/);
  await pressControl("Back");
  await waitForTour();

  expect(screen.getByText("Play one string")).toBeOnTheScreen();
});
