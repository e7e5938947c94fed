import { LONG_PRESS_MS, scene } from "./scene";

scene("metronome, free", async ({ page, preview, captureScreen, openTab, pressButton, t }) => {
  await preview.open("/metronome");
  await captureScreen("metronome-stopped");

  await pressButton(
    t("metronome.subdivision.label", { name: t("metronome.subdivision.noteValues.4") }),
  );
  await captureScreen("metronome-subdivision");
  await page.getByRole("radio", { checked: true }).click();

  await pressButton(t("metronome.tempo.type"));
  await page.getByRole("textbox").fill("420");
  await pressButton(t("metronome.tempo.apply"));
  await captureScreen("metronome-tempo-error");
  await page.getByRole("textbox").fill("208");
  await pressButton(t("metronome.tempo.apply"));

  await pressButton(t("metronome.signature.label", { signature: "4/4" }));
  await captureScreen("metronome-signature");
  await page.getByLabel(t("metronome.signature.field")).fill("7/9");
  await pressButton(t("metronome.signature.apply"));
  await captureScreen("metronome-signature-error");
  await page.getByRole("radio", { name: "2+2+2+3/8" }).click();

  await pressButton(t("metronome.start"));
  await page.getByTestId("sounding-beat").waitFor();
  await captureScreen("metronome-additive");

  await openTab("Tuner");
  await captureScreen("metronome-now-playing");

  await openTab("Metronome");
  await preview.setControls({ phoneCall: "active" });
  await pressButton(t("metronome.start"));
  await captureScreen("metronome-start-failed");
});

scene("metronome, Pro", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open("/metronome", { plan: "yearly" });
  await pressButton(t("metronome.presets.title"));
  await captureScreen("metronome-presets-empty");

  await pressButton(t("metronome.presets.saveCurrent"));
  await page.getByRole("textbox").fill("Warm-up");
  await captureScreen("metronome-preset-name");
  await pressButton(t("common.save"));
  await preview.setControls({ presets: "sample" });
  await page.getByRole("textbox").waitFor({ state: "detached" });
  await captureScreen("metronome-presets");

  await page.getByText("Alternate picking").click();
  await pressButton(t("metronome.start"));
  await page.getByText(t("metronome.trainer.progress", { number: 2, total: 8 })).waitFor();
  await captureScreen("metronome-playing");

  await page.getByText(t("metronome.trainer.title")).click();
  await captureScreen("metronome-trainer");
  await page.getByRole("textbox", { name: t("metronome.trainer.fields.end") }).fill("400");
  await pressButton(t("metronome.trainer.start"));
  await captureScreen("metronome-trainer-error");

  await page.getByRole("textbox", { name: t("metronome.trainer.fields.end") }).fill("108");
  await page.getByRole("textbox", { name: t("metronome.trainer.fields.bars") }).fill("1");
  await pressButton(t("metronome.trainer.start"));
  await page.getByText(t("metronome.trainer.holding")).scrollIntoViewIfNeeded();
  await captureScreen("metronome-trainer-holding");
  await pressButton(t("metronome.stop"));
  await captureScreen("metronome-trainer-ready");
});

scene("metronome, editing presets", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open("/metronome", { plan: "yearly", presets: "sample" });
  await pressButton(t("metronome.presets.title"));
  await page.getByText("Slow blues").click({ delay: LONG_PRESS_MS });
  await captureScreen("metronome-preset-actions");
  await pressButton(t("common.delete"));
  await page.getByText(t("common.undo")).waitFor();
  await captureScreen("metronome-preset-deleted");
  await page.getByRole("alert").click();

  await page.getByText("Alternate picking").click({ delay: LONG_PRESS_MS });
  await pressButton(t("metronome.presets.rename"));
  await page.getByRole("textbox").fill("Karşılama");
  await pressButton(t("common.save"));
  await captureScreen("metronome-preset-name-error");
});

scene("metronome tour", async ({ preview, captureTour, pressButton, t }) => {
  await preview.open("/metronome");
  await pressButton(t("menu.title"));
  await captureTour("metronome", 4);
});
