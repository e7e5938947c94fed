import { scene } from "./scene";

const CONTROLS = { plan: "yearly", guitar: "electric" };

scene(
  "intonation map",
  async ({ page, preview, captureScreen, captureTour, openTab, pressButton, t }) => {
    await preview.open("/intonation-map", CONTROLS);
    await captureScreen("map-start");
    await captureTour("map", 3);

    await preview.setControls({ toneHz: "83", sound: "tone" });
    await page.getByText(t("intonation.feedback.tuneDown", { cents: 12 })).waitFor();
    await captureScreen("map-tuning");

    await preview.setControls({ drafts: "partial", player: "faulty" });
    await page.getByText(t("pluck.prompt.fretted", { string: "B", fret: 8 })).waitFor();
    await preview.setControls({ player: "off" });
    await captureScreen("map-scanning");

    await page
      .getByLabel(t("intonation.cell.title", { string: "D", fret: 6 }))
      .first()
      .click();
    await captureScreen("map-cell");
    await pressButton(t("common.close"));

    await preview.setControls({ drafts: "complete" });
    await captureScreen("map-complete");
    await page.getByText(t("pluck.summary.map.faults", { count: 3 })).click();
    await captureScreen("map-fixes");

    await pressButton(t("common.close"));
    await pressButton(t("workshop.saveToLog"));
    await page.getByText(t("workshop.savedToLog")).click();
    await openTab("Workshop");
    for (const name of [t("workshop.tools.SetupLog"), t("workshop.tools.IntonationMap")])
      await page.getByRole("button", { name }).first().click();
    await captureScreen("map-log-entry");
    await pressButton(t("setupLog.openMap"));
    await captureScreen("map-saved");
  },
);

scene(
  "more than six strings",
  async ({ page, preview, captureScreen, openTab, pressButton, t }) => {
    async function openTool(tool: "Saddles" | "PickupBalance") {
      await pressButton(t("common.back"));
      await openTab("Workshop");
      await page.getByRole("button", { name: t(`workshop.tools.${tool}`) }).click();
    }

    await preview.open("/intonation-map", CONTROLS);
    for (const guitar of ["sevenString", "eightString", "twelveString"]) {
      await preview.setControls({ guitar, drafts: "partial" });
      await captureScreen(`map-${guitar}`);
    }
    await openTool("Saddles");
    await captureScreen("saddles-twelveString");
    await preview.setControls({ guitar: "eightString", drafts: "complete" });
    await captureScreen("saddles-eightString");
    await openTool("PickupBalance");
    await captureScreen("pickups-eightString");
  },
);

scene("left-handed tools", async ({ page, preview, captureScreen, openTab, pressButton, t }) => {
  await preview.open("/settings", CONTROLS);
  await preview.setControls({ drafts: "partial" });
  await page.getByRole("switch", { name: t("settings.switches.isLeftHanded.title") }).click();
  await pressButton(t("common.back"));
  await openTab("Workshop");
  await page.getByRole("button", { name: t("workshop.tools.IntonationMap") }).click();
  await captureScreen("map-left-handed");
  await pressButton(t("common.back"));
  await page.getByRole("button", { name: t("workshop.tools.Saddles") }).click();
  await captureScreen("saddles-left-handed");
});

scene("tool states", async ({ preview, captureScreen, pressButton, t }) => {
  await preview.open("/intonation-map", { plan: "yearly" });
  await captureScreen("map-no-guitar");
  await preview.setControls({ guitar: "electric", drafts: "partial" });
  await pressButton(t("pluck.moreActions"));
  await captureScreen("map-menu");
  await pressButton(t("pluck.startOver.action"));
  await captureScreen("map-start-over");

  await preview.open("/intonation-map", { ...CONTROLS, logEntryId: "deleted" });
  await captureScreen("map-deleted");
  await preview.open("/intonation-map", { ...CONTROLS, microphone: "denied" });
  await captureScreen("map-microphone-denied");
});

scene("saddles", async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
  await preview.open("/saddles", CONTROLS);
  await captureScreen("saddles-start");

  await preview.setControls({ drafts: "partial" });
  await captureScreen("saddles-move");

  await page.getByText(t("saddles.height.add"), { exact: true }).click();
  await page.getByRole("textbox").fill("2,4");
  await captureScreen("saddles-height-sheet");
  await pressButton(t("common.save"));
  await page.getByText(t("saddles.heightAdvice.tremolo")).scrollIntoViewIfNeeded();
  await captureScreen("saddles-height");

  await pressButton(t("tuner.string.tunedLabel", { number: 4, note: "D3" }));
  await captureScreen("saddles-fine");

  await preview.setControls({ guitar: "steelString", drafts: "complete" });
  await captureScreen("saddles-acoustic");

  await preview.setControls({ guitar: "bass", drafts: "complete" });
  await pressButton(t("tuner.string.label", { number: 3, note: "A1" }));
  await captureScreen("saddles-bass");
  await captureTour("saddles", 3);
});

scene("string heights", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open("/saddles", { ...CONTROLS, setupStep: "action" });
  await page.getByText(t("saddles.height.add"), { exact: true }).first().click();
  await page.getByRole("textbox").fill("2.6");
  await pressButton(t("common.save"));
  await captureScreen("saddles-heights-step");
});

scene("pickup balance", async ({ page, preview, captureScreen, captureTour, t }) => {
  await preview.open("/pickup-balance", CONTROLS);
  await captureScreen("pickups-start");
  await captureTour("pickups", 2);

  await preview.setControls({ drafts: "partial" });
  await captureScreen("pickups-measuring");

  await preview.setControls({ drafts: "complete" });
  await captureScreen("pickups-tilted");
  await page.getByText(t("pickups.positions.bridge"), { exact: true }).click();
  await captureScreen("pickups-even");

  await preview.setControls({ guitar: "classical" });
  await captureScreen("pickups-none");
});
