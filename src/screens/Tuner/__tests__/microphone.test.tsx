import { screen } from "@testing-library/react-native";

import { createTone } from "@dev/audio/synthesis";
import { createFakeServices } from "@dev/fakeServices";
import { advanceTime, pressControl, renderApp } from "@test/renderApp";

function renderWithInput({ permission = {}, state = {} }) {
  const services = createFakeServices();
  Object.assign(services.audioInput.permission, permission);
  Object.assign(services.audioInput.state, state);
  return renderApp(services);
}

it("listens once the player has allowed the microphone", async () => {
  await renderWithInput({ permission: { status: "undetermined" } });

  await pressControl("Continue");

  expect(screen.getByText("Play any string")).toBeOnTheScreen();
});

it("acceptance 4: a denied microphone shows an explanation and Open settings", async () => {
  const { services } = await renderWithInput({
    permission: { status: "undetermined", promptAnswer: "denied" },
  });

  await pressControl("Continue");
  await pressControl("Open settings");

  expect(screen.getByText(/can’t hear your instrument/)).toBeOnTheScreen();
  expect(services.system.state.openSettingsCount).toBe(1);
});

it("recovers when the player returns from allowing the microphone in settings", async () => {
  const { services, setInForeground } = await renderWithInput({ permission: { status: "denied" } });

  await setInForeground(false);
  services.audioInput.permission.status = "granted";
  await setInForeground(true);

  expect(screen.getByText("Play any string")).toBeOnTheScreen();
});

it("listens after a retry when a busy microphone has become free", async () => {
  const { services } = await renderWithInput({ state: { isBusy: true } });
  services.audioInput.state.isBusy = false;

  await pressControl("Try again");

  expect(screen.getByText("Play any string")).toBeOnTheScreen();
});

it("closes the stream when another tab comes to the front", async () => {
  const { services } = await renderApp();
  expect(services.audioInput.state.openStreamCount).toBe(1);

  await pressControl("Workshop", "tab");

  expect(services.audioInput.state.openStreamCount).toBe(0);
});

it("clears the reading when no buffer arrives for 1 s", async () => {
  const { services, playSignal } = await renderApp();
  await playSignal(createTone(110));

  services.audioInput.interruptStreams();
  await advanceTime(1000);

  expect(screen.getByText("Play any string")).toBeOnTheScreen();
});
