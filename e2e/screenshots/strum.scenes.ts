import { scene } from "./scene";

scene("strum results", async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
  const waitForSummary = (tunedCount, stringCount = 6) =>
    page.getByText(t("strum.summary", { tunedCount, stringCount })).waitFor();

  await preview.open("/", { plan: "yearly" });
  await pressButton(t("advanced.modes.advanced"));
  await pressButton(`${t("strum.toggle.title")}, ${t("strum.toggle.off")}`);
  await captureScreen("strum-waiting");

  await preview.setControls({ strum: "missedString" });
  await waitForSummary(2);
  await captureScreen("strum-partial");

  await preview.setControls({ strum: "inTune" });
  await waitForSummary(6);
  await captureScreen("strum-in-tune");

  await preview.setControls({ strum: "dropD" });
  await page.getByText(t("strum.suggestion.switch"), { exact: true }).waitFor();
  await captureScreen("strum-recognized");

  await preview.setControls({ toneHz: "146.2", sound: "tone" });
  await page.getByText("−7").waitFor();
  await captureScreen("strum-single-pluck");

  await preview.setControls({ tuningId: "guitar-8-standard", strum: "detuned" });
  await waitForSummary(3, 8);
  await captureScreen("strum-8-strings");

  await preview.setControls({ tuningId: "ukulele-standard", strum: "detuned" });
  await waitForSummary(1, 4);
  await captureScreen("strum-ukulele");

  await pressButton(t("menu.title"));
  await captureTour("strum", 2);
});

scene("recognition in Simple mode", async ({ page, preview, captureScreen, t }) => {
  await preview.open("/", { plan: "yearly", strum: "dadgad" });
  await page.getByText(t("strum.suggestion.switch"), { exact: true }).waitFor();
  await captureScreen("strum-banner-simple");
});

scene("strum toggle", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open();
  await pressButton(t("advanced.modes.advanced"));
  const toggleName = `${t("strum.toggle.title")}, ${t("strum.toggle.off")}`;
  await page.getByLabel(toggleName).evaluate((cell) => cell.scrollIntoView({ block: "center" }));
  await captureScreen("strum-locked");

  await preview.setControls({ plan: "yearly" });
  for (const [name, tuningId] of [
    ["unison", "guitar-12-standard"],
    ["no-strings", "chromatic-standard"],
    ["too-many-strings", "pedal-harp-c"],
  ]) {
    await preview.setControls({ tuningId });
    await pressButton(toggleName);
    await captureScreen(`strum-${name}`);
    await pressButton(t("strum.restriction.confirm"));
  }
});
