import { scene } from "./scene";

scene.use({ contextOptions: { reducedMotion: "no-preference" } });

const SHEET_ANIMATION_MS = 250;

async function pressCell(page, title) {
  await page.getByRole("button", { name: `${title}, ` }).click();
  await page.waitForTimeout(SHEET_ANIMATION_MS);
}

/** A narrow toolbar has one toggle in place of two segments. */
async function leaveAdvancedMode(page, t) {
  const name = new RegExp(`^(${t("advanced.modes.simple")}|${t("advanced.modes.advanced")})$`);
  await page.getByRole("button", { name }).first().click();
}

async function scrollToDisplay(page) {
  await page.getByTestId("tuner-note").evaluate((note) => note.scrollIntoView({ block: "end" }));
}

scene("advanced mode and displays", async ({ page, preview, captureScreen, pressButton, t }) => {
  async function playTone(toneHz, direction) {
    await preview.setControls({ toneHz: String(toneHz), sound: "tone" });
    await page.getByText(`${t(`tuner.direction.${direction}`)} ·`).waitFor();
    await scrollToDisplay(page);
    await page.waitForTimeout(500);
  }

  await preview.open("/", { plan: "yearly" });
  await pressButton(t("advanced.modes.advanced"));
  await captureScreen("advanced-listening");

  await preview.setControls({ sound: "guitar" });
  await page.getByLabel(t("tuner.string.tunedLabel", { number: 6, note: "E2" })).waitFor();
  await playTone(110.02, "inTune");
  await page.getByLabel(t("tuner.string.tunedLabel", { number: 5, note: "A2" })).waitFor();
  await captureScreen("advanced-in-tune");

  for (const display of ["led", "wave"]) {
    await pressButton(t(`tuner.displays.${display}`));
    await playTone(110.02, "inTune");
    await captureScreen(`display-${display}-in-tune`);
    await playTone(108.6, "up");
    await captureScreen(`display-${display}-flat`);
  }

  await pressButton(t("tuner.displays.needle"));
  await pressButton(t("advanced.precision"));
  await playTone(110.1, "down");
  await captureScreen("advanced-precision");
});

scene("adjustments", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open("/", { plan: "yearly" });
  await pressButton(t("advanced.modes.advanced"));

  await pressCell(page, t("advanced.capo.title"));
  for (let fret = 1; fret <= 2; fret++)
    await pressButton(t("common.increase", { name: t("advanced.capo.title") }));
  await captureScreen("adjust-capo");
  await pressButton(t("common.close"));

  await pressCell(page, "A4");
  await pressButton("432");
  await captureScreen("adjust-reference");
  await pressButton(t("common.close"));

  await pressCell(page, t("scale.title"));
  await captureScreen("adjust-equal");
  await pressButton(t("scale.temperaments.quarterCommaMeantone.shortName"));
  await captureScreen("adjust-temperament");
  await pressButton(t("common.close"));

  await leaveAdvancedMode(page, t);
  await captureScreen("adjust-simple");
});

scene("makam mode", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open("/", { plan: "yearly", sound: "tone" });

  for (const [tradition, cellTitle, name, toneHz] of [
    ["turkish", t("scale.title"), "Hicaz", "350.5"],
    ["arabic", t("scale.turkish.title"), "Bayati", "320.24"],
  ]) {
    await preview.setControls({ toneHz });
    await pressButton(t("advanced.modes.advanced"));
    await pressCell(page, cellTitle);
    await pressButton(t(`scale.kinds.${tradition}`));
    await pressButton(name);
    await captureScreen(`makam-${tradition}-picker`);
    await pressButton(t("common.close"));
    // The closed sheet returns the focus to its cell, which scrolls the display away.
    await page.getByRole("dialog").waitFor({ state: "detached" });
    await scrollToDisplay(page);
    await captureScreen(`makam-${tradition}-advanced`);
    await leaveAdvancedMode(page, t);
    await captureScreen(`makam-${tradition}-simple`);
  }
});

scene("the longest names", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open("/settings", { plan: "yearly", toneHz: "830.6", sound: "tone" });
  await page.getByRole("button", { name: t("settings.choices.noteNames.title") }).click();
  await page.getByRole("radio", { name: t("settings.choices.noteNames.solfege") }).click();
  await pressButton(t("common.back"));
  await page.getByText(`${t("tuner.direction.inTune")} ·`).waitFor();
  await captureScreen("names-solfege");

  await preview.setControls({ toneHz: "123.74" });
  await pressButton(t("advanced.modes.advanced"));
  await pressCell(page, t("scale.title"));
  await pressButton(t("scale.kinds.turkish"));
  await pressButton("Sultânîyegâh");
  await pressButton(t("common.close"));
  await leaveAdvancedMode(page, t);
  await captureScreen("names-perde");
});

scene("advanced tour without Pro", async ({ preview, captureTour, pressButton, t }) => {
  await preview.open();
  await pressButton(t("advanced.modes.advanced"));
  await pressButton(t("menu.title"));
  await captureTour("advanced", 3);
});

scene("scales without Pro", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open();
  await pressButton(t("advanced.modes.advanced"));
  await pressCell(page, t("scale.title"));
  await captureScreen("adjust-scale-locked");
});
