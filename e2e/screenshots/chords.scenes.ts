import { scene } from "./scene";

scene("chords", async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
  const openChord = (typeName: string) =>
    page
      .getByRole("button", { name: new RegExp(` ${typeName}$`) })
      .last()
      .click();
  const scrollToChord = (typeName: string) =>
    page
      .getByRole("button", { name: typeName })
      .first()
      .evaluate((card) => card.scrollIntoView());

  await preview.open("/practice", { time: "2027-01-08T17:00" });
  await scrollToChord(t("chords.types.major"));
  await captureScreen("chords-first");
  await pressButton(`${t("chords.title")}, ${t("chords.summary")}`);
  await captureScreen("chords-by-root");
  await captureTour("chords", 3);

  await pressButton(t("chords.type"));
  await captureScreen("chords-types");
  await pressButton("m7");
  await captureScreen("chords-by-type");

  // The empty list unmounts the cards. A recycled one would keep its emulated font scale.
  await page.getByRole("searchbox").fill("xyz");
  await captureScreen("chords-no-results");
  await page.getByRole("searchbox").fill("Bbm");
  await captureScreen("chords-search");
  await openChord(t("chords.types.m7"));
  await captureScreen("chords-sheet");
  await pressButton(t("common.close"));
  await page.getByRole("searchbox").fill("C13");
  await openChord(t("chords.types.13"));
  await page.getByRole("radio").last().click();
  await captureScreen("chords-sheet-extended");
  await pressButton(t("common.close"));
  await page.getByRole("searchbox").fill("G7");
  await openChord(t("chords.types.7"));
  await pressButton(t("common.close"));

  await pressButton(t("common.back"));
  await scrollToChord(t("chords.types.13"));
  await captureScreen("chords-recent");
});

scene(
  "left-handed chords in solfège",
  async ({ page, preview, captureScreen, openTab, pressButton, t }) => {
    await preview.open("/settings");
    await page.getByRole("switch", { name: t("settings.switches.isLeftHanded.title") }).click();
    await page.getByRole("button", { name: t("settings.choices.noteNames.title") }).click();
    await page.getByRole("radio", { name: t("settings.choices.noteNames.solfege") }).click();
    await pressButton(t("common.back"));
    await openTab("Practice");
    await pressButton(`${t("chords.title")}, ${t("chords.summary")}`);
    await page.getByText(t("chords.instruments.ukulele"), { exact: true }).click();
    await captureScreen("chords-ukulele");
    await pressButton(`Do ${t("chords.types.minor")}`);
    await captureScreen("chords-ukulele-sheet");
    await pressButton(t("common.close"));

    await page.getByText(t("chords.instruments.guitar"), { exact: true }).last().click();
    await page.getByRole("searchbox").fill("sol#m");
    await captureScreen("chords-longest-symbols");
    await pressButton(`Sol♯ ${t("chords.types.minor")}`);
    await preview.setControls({ missingVoice: "guitar" });
    await pressButton(t("tones.play"));
    await captureScreen("chords-sample-missing");
  },
);
