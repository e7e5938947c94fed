import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { startApp } from "@/startApp";
import { updateSettings } from "@/store/settings/slice";
import type { Signal } from "@dev/audio/synthesis";
import { createFakeServices, type FakeServices } from "@dev/fakeServices";

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with `role` and the accessible `name`, and waits for sheets to finish moving. */
export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(300);
}

/** Presses the buttons with `names`, in order. */
export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

/** Waits for a tour's start delay, and then for the measurement of its target. */
export async function waitForTour() {
  for (const stepMs of [700, 200]) await advanceTime(stepMs);
}

/** Starts and renders the whole app on stand-ins, as the dev entry does, with tours turned off. */
export async function renderApp(services = createFakeServices()) {
  const appProps = startApp(services);
  render(<App {...appProps} />);
  // React renders between the steps: the stored state loads, a screen opens, the microphone starts.
  for (const stepMs of [0, 200, 100]) await advanceTime(stepMs);
  act(() => void appProps.store.dispatch(updateSettings({ areToursEnabled: false })));

  return {
    services,
    store: appProps.store,
    /** Turns tours on, as on a fresh install, and waits for the current screen's to start. */
    async enableTours() {
      act(() => void appProps.store.dispatch(updateSettings({ areToursEnabled: true })));
      await waitForTour();
    },
    async playSignal(signal: Signal, durationMs = 1000) {
      services.audioInput.playSignal(signal);
      await advanceTime(durationMs);
    },
    /** Kills the process, and starts a new one on the services whose state outlives it. */
    relaunchApp(overrides: Partial<FakeServices> = {}) {
      screen.unmount();
      jest.clearAllTimers();
      const { billing, clock, notifications, storage, widget } = services;
      return renderApp({
        ...createFakeServices(),
        billing,
        clock,
        notifications,
        storage,
        widget,
        ...overrides,
      });
    },
    async setInForeground(isInForeground: boolean) {
      act(() => services.system.isInForeground.setValue(isInForeground));
      await advanceTime(100);
    },
  };
}
