import { scene } from "./scene";

scene("tuner readings", async ({ page, preview, captureScreen, t }) => {
  await preview.open();
  await captureScreen("tuner-listening");

  for (const [number, note, toneHz] of [
    [6, "E2", "82.41"],
    [5, "A2", "110"],
  ] as const) {
    await preview.setControls({ toneHz, sound: "tone" });
    await page.getByLabel(t("tuner.string.tunedLabel", { number, note })).waitFor();
  }
  await captureScreen("tuner-in-tune");

  await page.getByLabel(t("tuner.string.label", { number: 4, note: "D3" })).click();
  await preview.setControls({ toneHz: "145.65" });
  await page.getByText("−14").waitFor();
  await captureScreen("tuner-flat");

  await preview.setControls({ toneHz: "185" });
  await page.getByText(t("tuner.tooTight")).waitFor();
  await captureScreen("tuner-too-tight");
});

for (const microphone of ["undetermined", "denied", "busy"]) {
  scene(`microphone ${microphone}`, async ({ preview, captureScreen }) => {
    await preview.open("/", { microphone });
    await captureScreen(`microphone-${microphone}`);
  });
}

scene(
  "tuner with the metronome on",
  async ({ preview, captureScreen, openTab, pressButton, t }) => {
    await preview.open("/metronome");
    await pressButton(t("metronome.start"));
    await openTab("Tuner");
    await captureScreen("tuner-now-playing");

    await pressButton(t("advanced.modes.advanced"));
    await captureScreen("advanced-now-playing");
  },
);
