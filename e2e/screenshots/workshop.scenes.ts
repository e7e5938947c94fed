import type { LogSource } from "../../src/store/setupLog/schema";
import { LONG_PRESS_MS, scene } from "./scene";

const PRO_WITH_HISTORY = { plan: "yearly", setupHistory: "log" };

scene(
  "workshop hub",
  async ({ page, preview, captureScreen, captureTour, openTab, pressButton, t }) => {
    await preview.open("/guitars");
    await captureScreen("guitars-empty");
    await pressButton(t("common.back"));
    await openTab("Workshop");
    await captureScreen("workshop-empty");
    for (const guitar of ["bass", "classical", "steelString"])
      await preview.setControls({ guitar });
    await captureScreen("workshop-free");
    await preview.setControls(PRO_WITH_HISTORY);
    await captureScreen("workshop");
    await pressButton(t("menu.title"));
    await captureTour("workshop", 4);

    await page.getByRole("button", { name: /^Sunburst Strat/ }).click();
    await captureScreen("workshop-guitar-sheet");

    await preview.setControls({ collection: "sample" });
    await page.getByRole("radio", { name: /^Goldtop/ }).click();
    await captureScreen("workshop-strings-due");
  },
);

scene("my guitars", async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
  await preview.open("/guitars", PRO_WITH_HISTORY);
  await captureScreen("guitars-one");
  await preview.setControls({ guitar: "bass" });
  await captureScreen("guitars-two");
  await preview.setControls({ collection: "sample" });
  await captureScreen("guitars");
  await captureTour("guitars", 2);

  const card = page.getByRole("button", { name: /^Cedar classical/ });
  await card.click({ delay: LONG_PRESS_MS });
  await captureScreen("guitars-menu");
  await pressButton(t("common.delete"));
  await captureScreen("guitar-delete");
  await pressButton(t("common.cancel"));

  await card.hover({ position: { x: 220, y: 110 } });
  await page.mouse.down();
  await page.mouse.move(40, 200, { steps: 10 });
  await page.mouse.up();
  await captureScreen("guitars-swiped");
  // A tap closes the swiped card.
  await page.mouse.click(160, 200);
  await page.mouse.wheel(0, 2000);
  await captureScreen("guitars-end");
});

scene("guitar form", async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
  await preview.open("/guitars/edit");
  await captureTour("guitar-form", 3);
  await page.getByRole("radio", { name: t("guitars.presets.steelString") }).click();
  await captureScreen("guitar-form");
  await page.getByLabel(t("guitars.gauges.label")).scrollIntoViewIfNeeded();
  await captureScreen("guitar-form-strings");
  await pressButton(`${t("guitars.bridge")}, ${t("guitars.bridges.acoustic.name")}`);
  await captureScreen("guitar-form-bridge");
  await pressButton(t("common.close"));
  await page.getByText(t("guitars.pickups"), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen("guitar-form-hardware");

  await page.getByLabel(t("guitars.gauges.label")).fill("12 16 24 32 42 .53");
  await page.getByLabel(t("guitars.scale.label")).fill("255");
  await pressButton(t("common.save"));
  await captureScreen("guitar-form-errors");
  await pressButton(t("common.back"));
  await captureScreen("guitar-form-discard");
});

scene(
  "restringing",
  async ({ page, preview, captureScreen, captureTour, openTab, pressButton, t }) => {
    scene.slow();
    const remainingSteps = new Map(
      Object.entries(t("restring.steps", { returnObjects: true })).map(([step, { title }]) => [
        title,
        step,
      ]),
    );
    await preview.open("/restring", { guitar: "electric" });
    await captureTour("restring", 3);
    await pressButton(t("restring.next"));
    await page.getByText(t("restring.finishNow")).scrollIntoViewIfNeeded();
    await captureScreen("restring-checklist");
    await pressButton(t("common.back"));
    await openTab("Workshop");

    for (const preset of [
      "lesPaul",
      "lockingTremolo",
      "steelString",
      "classical",
      "bass",
    ] as const) {
      await pressButton(t("workshop.addGuitar"));
      await page.getByRole("radio", { name: t(`guitars.presets.${preset}`), exact: true }).click();
      await pressButton(t("common.save"));
      await pressButton(t("restring.title"));
      await page.getByRole("checkbox").first().waitFor();
      const titles = await page
        .getByRole("checkbox")
        .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
      for (const [index, title] of titles.entries()) {
        if (index > 0) await pressButton(t("restring.next"));
        if (!remainingSteps.has(title)) continue;
        await captureScreen(`restring-${remainingSteps.get(title)}`);
        remainingSteps.delete(title);
      }
      await pressButton(t("restring.finish"));
      if (preset === "bass") await captureScreen("restring-finished");
      await page.getByRole("alert").click();
    }
  },
);

scene(
  "left-handed restringing",
  async ({ page, preview, captureScreen, openTab, pressButton, t }) => {
    await preview.open("/settings", { guitar: "electric" });
    await page.getByRole("switch", { name: t("settings.switches.isLeftHanded.title") }).click();
    await pressButton(t("common.back"));
    await openTab("Workshop");
    await pressButton(t("restring.title"));
    await pressButton(t("restring.next"));
    await captureScreen("restring-left-handed");
  },
);

scene("reminder of a deleted guitar", async ({ preview, captureScreen }) => {
  await preview.open("/restring", { guitar: "electric", profileId: "deleted" });
  await captureScreen("restring-deleted-guitar");
});

scene("string tension", async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
  async function selectTuning(name: RegExp) {
    await page.getByRole("button", { name: t("tension.tuningChip", { name: "" }) }).click();
    await page.getByRole("radio", { name }).click();
  }

  await preview.open("/tension", PRO_WITH_HISTORY);
  await captureScreen("tension");
  await captureTour("tension", 2);
  await selectTuning(/^DADGAD/);
  await captureScreen("tension-lower");

  await preview.setControls({ guitar: "steelString" });
  await selectTuning(/^(Open A|Açık La)/);
  await pressButton(t("tension.setChip", { name: "12–53" }));
  await pressButton("13–56");
  await captureScreen("tension-set");
  await pressButton(t("tension.compare"));
  await captureScreen("tension-may-break");
});

scene("setup log", async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
  async function openEntry(source: LogSource) {
    await page
      .getByRole("button", { name: `${t(`setupLog.sources.${source}`)},` })
      .first()
      .click();
  }

  await preview.open("/setup-log", { plan: "yearly", guitar: "electric" });
  await captureScreen("log-empty");
  await preview.setControls({ setupHistory: "log" });
  await captureScreen("log");
  await captureTour("log", 2);
  await page.getByText(t("workshop.measurements.action"), { exact: true }).click();
  await captureScreen("log-heights");
  for (const source of [
    "neckRelief",
    "intonationMap",
    "restring",
    "stringTension",
    "pickupBalance",
    "fullSetup",
    "manual",
  ] as const) {
    await openEntry(source);
    await captureScreen(`log-entry-${source}`);
    await pressButton(t("common.close"));
  }
  await openEntry("saddles");
  await captureScreen("log-entry-saddles");
  await pressButton(t("common.delete"));
  await captureScreen("log-deleted");
  await pressButton(t("common.undo"));
  await pressButton(t("setupLog.add"));
  await page.getByRole("textbox", { name: t("workshop.measurements.relief") }).fill("25");
  await pressButton(t("common.save"));
  await captureScreen("log-form");
});

scene("full setup", async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
  await preview.open("/full-setup", PRO_WITH_HISTORY);
  await captureScreen("full-setup");
  await captureTour("full-setup", 2);
  await pressButton(t("fullSetup.steps.tune.action"));
  await preview.setControls({ sound: "tone", toneHz: "110" });
  await captureTour("guitar-tuner", 2);
  await captureScreen("guitar-tuner");
  await preview.setControls({ sound: "silence", guitar: "steelString" });
  await pressButton(t("common.done"));
  await pressButton(t("fullSetup.skip"));
  await captureScreen("full-setup-acoustic");
  await preview.setControls({ setupHistory: "fullSetup" });
  await captureScreen("full-setup-finished");
  await page.getByText(t("pluck.summary.map.none")).first().scrollIntoViewIfNeeded();
  await captureScreen("full-setup-results");
  await pressButton(t("fullSetup.restart.action"));
  await captureScreen("full-setup-restart");
});
