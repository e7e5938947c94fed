import type { Page } from "@playwright/test";

import { FAKE_INPUTS } from "../../dev/audio-input-fake";
import { scene } from "./scene";

const STAGE_PATH = "/setlists/friday/stage";
const SAMPLE_CONTROLS = { plan: "yearly", setlists: "sample" };
/** A wider window shows the dev panel. */
const MAX_LANDSCAPE_SIZE = { width: 899, height: 640 };

async function pressKey(page: Page, key: string, count = 1) {
  for (let index = 0; index < count; index++) await page.keyboard.press(key);
}

async function rotateToLandscape(page: Page) {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({
    width: Math.min(height, MAX_LANDSCAPE_SIZE.width),
    height: Math.min(width, MAX_LANDSCAPE_SIZE.height),
  });
  const hasNotch = width >= 390;
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: hasNotch ? { top: 0, bottom: 21, left: 47, right: 47 } : { top: 0, bottom: 0 },
  });
}

scene(
  "stage mode, the pedal sheet and the tour",
  async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
    await preview.open(STAGE_PATH, SAMPLE_CONTROLS);
    await pressButton(t("stage.pedal.title"));
    await captureScreen("stage-pedal-waiting");
    await pressKey(page, "Space");
    await captureScreen("stage-pedal-unassigned");
    await pressButton(t("stage.next"));
    await captureScreen("stage-pedal-learned");
    await captureTour("stage", 3);

    await rotateToLandscape(page);
    await pressButton(t("stage.pedal.title"));
    await captureScreen("stage-landscape-pedal");
    await captureTour("stage-landscape", 3);
  },
);

scene(
  "stage mode, Bluetooth lost",
  async ({ page, preview, captureScreen, openTab, pressButton, t }) => {
    const { name } = FAKE_INPUTS.bluetooth;
    const inTuneLabel = page.getByTestId("stage").getByText(t("tuner.direction.inTune"));
    await preview.open("/", { ...SAMPLE_CONTROLS, bluetooth: "connected" });
    await page.getByRole("button", { name: t("microphone.inputs.phoneMic.name") }).click();
    await page.getByRole("radio", { name }).click();
    await page.getByRole("radio", { name, checked: true }).waitFor();
    await pressButton(t("common.close"));
    await openTab("Setlists");
    await pressButton(t("setlists.playLabel", { name: "Friday set" }));
    await preview.setControls({ sound: "tone", toneHz: "110" });
    await inTuneLabel.waitFor();

    await preview.setControls({ bluetooth: "disconnected", sound: "silence" });
    await page.getByText(t("stage.inputWarning.bluetooth")).waitFor();
    await inTuneLabel.waitFor({ state: "hidden" });
    await captureScreen("stage-portrait-bluetooth-lost");
  },
);

for (const orientation of ["portrait", "landscape"]) {
  const prefix = `stage-${orientation}`;

  async function applyOrientation(page: Page) {
    if (orientation === "landscape") await rotateToLandscape(page);
  }

  scene(`stage mode, a set in ${orientation}`, async ({ page, preview, captureScreen, t }) => {
    await preview.open(STAGE_PATH, { ...SAMPLE_CONTROLS, usb: "connected" });
    await applyOrientation(page);
    await captureScreen(`${prefix}-first-song`);

    await pressKey(page, "PageDown", 3);
    for (const [display, toneHz, direction] of [
      ["led", "81.7", "up"],
      ["wave", "83.1", "down"],
      ["needle", "82.41", "inTune"],
    ] as const) {
      await preview.setControls({ display, toneHz, sound: "tone" });
      await page
        .getByTestId("stage")
        .getByText(t(`tuner.direction.${direction}`))
        .waitFor();
      await captureScreen(`${prefix}-${display}`);
    }

    await preview.setControls({ sound: "silence" });
    await page.getByText(t("stage.capoPrompt")).waitFor();
    await pressKey(page, "PageDown", 3);
    await captureScreen(`${prefix}-long-changeover`);
    await pressKey(page, "PageDown", 4);
    await captureScreen(`${prefix}-long-title`);
    await pressKey(page, "PageDown");
    await preview.setControls({ usb: "disconnected" });
    await page.getByRole("alert").waitFor();
    await captureScreen(`${prefix}-last-song-unplugged`);
  });

  scene(`stage mode, a set of 200 in ${orientation}`, async ({ page, preview, captureScreen }) => {
    await preview.open("/setlists/marathon-1/stage", { plan: "yearly", setlists: "large" });
    await applyOrientation(page);
    await pressKey(page, "PageDown", 58);
    await captureScreen(`${prefix}-long-set`);
  });

  for (const microphone of ["undetermined", "denied", "busy"]) {
    scene(
      `stage mode, microphone ${microphone} in ${orientation}`,
      async ({ page, preview, captureScreen }) => {
        await preview.open(STAGE_PATH, { ...SAMPLE_CONTROLS, microphone });
        await applyOrientation(page);
        await captureScreen(`${prefix}-microphone-${microphone}`);
      },
    );
  }

  scene(
    `stage mode, other instruments at 432 Hz in ${orientation}`,
    async ({ page, preview, captureScreen, openTab, pressButton, t }) => {
      await preview.open("/", SAMPLE_CONTROLS);
      await pressButton(t("advanced.modes.advanced"));
      await page.getByRole("button", { name: /^A4,/ }).click();
      await pressButton("432");
      await pressButton(t("common.close"));
      await openTab("Setlists");
      await page.getByRole("button", { name: /^Open mic,/ }).click();
      for (const [title, query] of [
        ["Shady Grove", "chromatic"],
        ["Wildwood Flower", "12-string guitar"],
      ] as const) {
        await page.getByRole("button", { name: new RegExp(`^${title},`) }).click();
        await page.getByRole("button", { name: `${t("instruments.instrument")},` }).click();
        await page.getByRole("searchbox").fill(query);
        await page.getByRole("radio").first().click();
        await pressButton(t("common.save"));
      }

      await pressButton(t("setlists.play"));
      await applyOrientation(page);
      await captureScreen(`${prefix}-chromatic`);
      await pressKey(page, "PageDown");
      await captureScreen(`${prefix}-twelve-strings`);
    },
  );
}
