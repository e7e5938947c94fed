import { scene } from "./scene";

scene("tone generator", async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
  await preview.open("/tone-generator", { plan: "yearly" });
  await captureScreen("tone-stopped");
  await page.getByRole("radio", { name: t("tones.voices.violin") }).click();
  await page.getByRole("radio", { name: t("tones.octave", { number: 3 }) }).click();
  await page.getByRole("button", { name: /^(G|Sol)♯3$/ }).click();
  await captureScreen("tone-playing");
  await captureTour("tone", 3);

  await preview.setControls({ missingVoice: "flute" });
  await page.getByRole("radio", { name: t("tones.voices.flute") }).click();
  await captureScreen("tone-sample-missing");
  await pressButton(t("tones.missingSample.download"));
  await captureScreen("tone-download-unavailable");
});

scene("drone", async ({ page, preview, captureScreen, captureTour, openTab, pressButton, t }) => {
  await preview.open("/drone", { plan: "yearly", time: "2027-01-08T17:00", practice: "pastDays" });
  await captureScreen("drone-stopped");
  await pressButton(t("tones.drone.types.major"));
  await pressButton(t("tones.drone.pure"));
  await pressButton(t("tones.play"));
  await captureScreen("drone-playing");
  await captureTour("drone", 3);
  await pressButton(t("common.back"));
  await openTab("Practice");
  await captureScreen("drone-now-playing");

  await openTab("Metronome");
  await pressButton(t("metronome.start"));
  await captureScreen("drone-under-metronome");
  await pressButton(t("metronome.signature.label", { signature: "4/4" }));
  await page.getByRole("radio", { name: "12/8" }).click();
  await page.getByRole("textbox").waitFor({ state: "detached" });
  await captureScreen("drone-under-twelve-beats");
  await openTab("Practice");
  await captureScreen("drone-and-metronome-now-playing");
});

scene("drone tuning and failures", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open("/drone", { plan: "yearly" });
  await page.getByRole("button", { name: /^A4 = / }).click();
  await pressButton("415");
  await pressButton(t("scale.temperaments.pythagorean.shortName"));
  await captureScreen("drone-pitch-system");
  await pressButton(t("common.close"));
  await pressButton(t("tones.drone.types.octave"));
  await captureScreen("drone-octave");

  await preview.setControls({ missingVoice: "organ" });
  await pressButton(t("tones.play"));
  await captureScreen("drone-sample-missing");
  await preview.setControls({ missingVoice: "none", phoneCall: "active" });
  await pressButton(t("tones.play"));
  await captureScreen("drone-start-failed");
});
