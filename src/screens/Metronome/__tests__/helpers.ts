import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "@test/renderApp";

export async function renderMetronome(services) {
  const app = await renderApp(services);
  await pressControl("Metronome", "tab");
  return {
    ...app,
    getPlayedSounds: () => app.services.tickScheduler.getPlayedTicks().map((tick) => tick.sound),
  };
}

export function getDial() {
  return screen.getByRole("adjustable", { name: "Tempo" });
}
