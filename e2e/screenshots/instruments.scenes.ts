import { scene } from "./scene";

/** A tuning of each layout, a tone on one of its strings, and the expected direction. */
const LAYOUTS = {
  "guitar-standard": ["110", "inTune"],
  "dan-bau-standard": ["130.2", "up"],
  "erhu-standard": ["440", "inTune"],
  "ukulele-standard": ["329.63", "inTune"],
  "bass-5-standard": ["73", "up"],
  "guitar-7-standard": ["146.83", "inTune"],
  "guitar-8-standard": ["197", "down"],
  "pedal-steel-e9": ["185", "inTune"],
  "guitar-12-standard": ["164.81", "inTune"],
  "mandolin-standard": ["437", "up"],
  "oud-arabic": ["146.83", "inTune"],
  "baglama-bozuk": ["220", "inTune"],
  "violin-standard": ["293.66", "inTune"],
  "bass-viol-standard": ["131.5", "down"],
  "pedal-harp-c": ["261.63", "inTune"],
  "kanun-turkish": ["442", "down"],
  "guqin-standard": ["110", "inTune"],
  "koto-hirajoshi": ["392", "inTune"],
  "theorbo-standard": ["196", "inTune"],
  "chromatic-standard": ["367.9", "up"],
  "alto-saxophone-standard": ["443", "down"],
};

scene("instrument layouts", async ({ page, preview, captureScreen, t }) => {
  scene.slow();
  await preview.open("/", { plan: "yearly" });
  const tunedString = page.getByLabel(
    new RegExp(t("tuner.string.tunedLabel", { number: ".+", note: ".+" })),
  );
  const directions = Object.values(t("tuner.direction", { returnObjects: true }));
  const reading = page.getByText(new RegExp(`^(${directions.join("|")}) ·`));

  for (const [tuningId, [toneHz, direction]] of Object.entries(LAYOUTS)) {
    await preview.setControls({ sound: "silence", tuningId });
    await reading.waitFor({ state: "hidden" });
    await preview.setControls({ toneHz, sound: "tone" });
    await reading.filter({ hasText: t(`tuner.direction.${direction}`) }).waitFor();
    if (direction === "inTune") await tunedString.first().waitFor();
    await captureScreen(`instrument-${tuningId}`);
  }
});

scene("instrument pickers", async ({ page, preview, captureScreen, pressButton, t }) => {
  const chip = page.getByRole("button", { name: /^(Guitar|Gitar)/ });
  const allStrings = { name: t("instruments.transposition.name") };
  const getString = (number: number) => ({ name: t("instruments.custom.string", { number }) });
  await preview.open("/", { tuningId: "baglama-bozuk" });
  await preview.setControls({ tuningId: "guitar-standard" });

  await chip.click();
  await captureScreen("picker-tunings");

  await pressButton(t("common.increase", allStrings));
  await pressButton(t("common.increase", allStrings));
  await captureScreen("picker-raise-question");
  await pressButton(t("instruments.tension.confirm"));
  await captureScreen("picker-raised");

  await pressButton(t("instruments.custom.new"));
  for (let step = 0; step < 2; step++) {
    await pressButton(t("common.decrease", getString(6)));
    await pressButton(t("common.increase", getString(1)));
  }
  await pressButton(t("common.save"));
  await captureScreen("picker-custom-new");
  await page.getByLabel(t("instruments.custom.name"), { exact: true }).fill("Rain song");
  await pressButton(t("common.save"));
  await pressButton(t("instruments.tension.confirm"));

  await chip.click();
  await captureScreen("picker-custom-list");
  await pressButton(t("instruments.custom.editLabel", { name: "Rain song" }));
  await captureScreen("picker-custom-edit");
  await pressButton(t("instruments.custom.delete"));
  await captureScreen("picker-custom-delete");
  await pressButton(t("common.delete"));

  await page.getByRole("button", { name: `${t("instruments.instrument")},` }).click();
  await captureScreen("picker-instruments");
  await page.getByRole("searchbox").fill("saz");
  await captureScreen("picker-search");
  await page.getByRole("searchbox").fill("theremin");
  await captureScreen("picker-search-empty");
});

scene("left-handed layouts", async ({ page, preview, captureScreen, pressButton, t }) => {
  scene.slow();
  await preview.open("/settings", { plan: "yearly" });
  await page.getByRole("switch", { name: t("settings.switches.isLeftHanded.title") }).click();
  await pressButton(t("common.back"));

  for (const mode of ["simple", "advanced"] as const) {
    if (mode === "advanced") await pressButton(t("advanced.modes.advanced"));
    for (const tuningId of [
      "guitar-12-standard",
      "baglama-bozuk",
      "lever-harp-e-flat",
      "chromatic-standard",
    ]) {
      await preview.setControls({ tuningId });
      await captureScreen(`left-handed-${mode}-${tuningId}`);
    }
  }
});
