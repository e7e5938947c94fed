import { createNeckCamera } from "../neckRelief";
import { scene as baseScene } from "./scene";

const CONTROLS = { plan: "yearly", guitar: "electric" };

const scene = baseScene.extend<{ camera: ReturnType<typeof createNeckCamera> }>({
  async camera({ page, t, safeAreaInsets }, runTest) {
    const session = await page.context().newCDPSession(page);
    const camera = createNeckCamera(page, t);
    // In landscape the status bar hides, and a phone's notch moves to the side.
    const sideInset = safeAreaInsets.top > 24 ? safeAreaInsets.top : 0;
    const insets = { ...safeAreaInsets, top: 0, left: sideInset, right: sideInset };

    await runTest({
      ...camera,
      async openCamera() {
        await camera.openCamera();
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
      },
      async restorePortrait() {
        await camera.restorePortrait();
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
      },
    });
  },
});

scene(
  "neck camera",
  async ({ page, preview, camera, captureScreen, captureTour, pressButton, t }) => {
    await preview.open("/neck-relief", { ...CONTROLS, phoneTilt: "upright" });
    await page.getByText(t("neck.guide.openCamera")).waitFor();
    await captureScreen("neck-guide");
    await captureTour("neck-guide", 3);

    await camera.openCamera();
    await captureScreen("neck-camera-tilted");
    await preview.setControls({ phoneTilt: "flat" });
    await captureScreen("neck-camera-flat");
    await preview.setControls({ phoneTilt: "level" });
    await captureScreen("neck-camera-level");
    await captureTour("neck-camera", 3);
    await pressButton(t("neck.camera.takePicture"));
    await captureScreen("neck-camera-timer");

    await page.getByText(t("neck.markers.title")).waitFor();
    await captureScreen("neck-markers");
    await captureTour("neck-markers", 2);
    await pressButton(t("neck.markers.measure"));
    await captureScreen("neck-camera-second");
    await camera.measurePicture();

    await camera.restorePortrait();
    await captureScreen("neck-result-concave");
    await captureTour("neck-result", 2);
    await page.getByText(t("neck.result.noPictureSaved")).scrollIntoViewIfNeeded();
    await captureScreen("neck-result-fit");
    await pressButton(t("neck.fit.correct"));
    await captureScreen("neck-result-correction");
    await pressButton(t("common.done"));
    await pressButton(t("common.back"));
    await captureScreen("neck-discard");
  },
);

scene("neck problems", async ({ preview, camera, captureScreen, pressButton, t }) => {
  await preview.open("/neck-relief", { ...CONTROLS, camera: "busy" });
  await camera.openCamera();
  await captureScreen("neck-problem-camera");
  await preview.setControls({ camera: "granted", neckView: "dark" });
  await pressButton(t("common.tryAgain"));

  await camera.measurePicture();
  await captureScreen("neck-problem-dark");
  await preview.setControls({ neckView: "normal" });
  await pressButton(t("neck.takeAnother"));

  await camera.measurePicture();
  await preview.setControls({ reliefMm: "-0.2" });
  await camera.measurePicture();
  await captureScreen("neck-problem-disagreement");
  await pressButton(t("neck.takeAnother"));

  await camera.measurePicture();
  await camera.restorePortrait();
  await captureScreen("neck-result-convex");
});

scene("neck feeler gauge", async ({ page, preview, captureScreen, pressButton, t }) => {
  async function submitRelief(text: string) {
    await page.getByLabel(t("neck.feelerGauge.relief")).fill(text);
    await pressButton(t("neck.feelerGauge.submit"));
  }

  async function typeReading(text: string) {
    await pressButton(t("neck.guide.typeValue"));
    await submitRelief(text);
  }

  await preview.open("/neck-relief", { ...CONTROLS, camera: "denied" });
  await page.getByText(t("neck.guide.denied.title")).waitFor();
  await captureScreen("neck-denied");
  await pressButton(t("neck.guide.typeValue"));
  await captureScreen("neck-feeler-gauge");
  await submitRelief("25");
  await captureScreen("neck-feeler-gauge-error");
  await submitRelief("1.8");
  await captureScreen("neck-result-out-of-range");
  await pressButton(t("neck.result.measureAgain"));
  await typeReading("0");
  await captureScreen("neck-result-zero");

  await pressButton(t("neck.trussRod.confirmTurn"));
  await captureScreen("neck-retune");
  await typeReading("0.15");
  await captureScreen("neck-result-on-target");

  for (const name of ["result.measureAgain", "trussRod.confirmTurn", "trussRod.confirmTurn"]) {
    await pressButton(t(`neck.${name}`));
    await typeReading("0.5");
  }
  await captureScreen("neck-result-technician");

  await preview.setControls({ guitar: "classical" });
  await typeReading("0.35");
  await captureScreen("neck-result-no-rod");
  await page.getByText(t("neck.target.title")).click();
  await captureScreen("neck-target");
});
