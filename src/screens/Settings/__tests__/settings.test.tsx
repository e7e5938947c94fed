import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, waitForTour } from "@test/renderApp";

async function openSettings() {
  await pressControl("Menu");
  await pressControl("Settings");
}

it("renames the tuner's notes at once", async () => {
  await renderApp();
  await openSettings();

  await pressControl("Solfège");
  await pressControl("Back");

  expect(screen.getByRole("button", { name: "String 6, Mi2" })).toBeOnTheScreen();
});

it("changes the language at once", async () => {
  await renderApp();
  await openSettings();

  await pressControl("Türkçe");

  expect(screen.getByRole("heading", { name: "Ayarlar" })).toBeOnTheScreen();
});

it.each([
  ["Light", "light"],
  ["Retro", "dark"],
])("%s makes native dialogs %s", async (option, expectedScheme) => {
  const { services } = await renderApp();
  await openSettings();

  await pressControl(option);

  expect(services.system.state.colorScheme).toBe(expectedScheme);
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
