import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { shiftByCents } from "@/lib/music/cents";
import { updateSettings } from "@/store/settings/slice";
import { createTone } from "@dev/audio/synthesis";
import { createProServices } from "@test/proServices";
import { advanceTime, pressControl, pressControls, renderApp } from "@test/renderApp";

async function renderWithSettings(settings) {
  const app = await renderApp(createProServices());
  act(() => void app.store.dispatch(updateSettings(settings)));
  return app;
}

it("lights three LEDs at 15 cents after LED is chosen in Settings", async () => {
  const { playSignal } = await renderApp(createProServices());
  await pressControls("Menu", "Settings");
  await pressControl("LED", "radio");
  await pressControl("Back");

  await playSignal(createTone(shiftByCents(110, 15)));

  expect(screen.getAllByTestId("lit-led")).toHaveLength(3);
});

it("holds the wave still for a flat note with reduced motion", async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
  const { playSignal } = await renderWithSettings({ display: "wave" });
  await playSignal(createTone(shiftByCents(110, -60)));

  await advanceTime(150);

  // A quarter of the 90-point wavelength to the left.
  expect(screen.getByTestId("wave")).toHaveStyle({ transform: [{ translateX: -22.5 }] });
});

it("names the note on the tubes in the retro theme", async () => {
  const { playSignal } = await renderWithSettings({ theme: "retro", noteNames: "solfege" });

  await playSignal(createTone(830.61));

  expect(screen.getByTestId("tuner-note")).toHaveAccessibleName("Sol♯5");
});
