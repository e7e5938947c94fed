import { scene } from "./scene";

scene("menu", async ({ preview, captureScreen, captureTour, pressButton, t }) => {
  await preview.open();
  await pressButton(t("menu.title"));
  await captureScreen("menu");
  await captureTour("tuner", 5);
});

scene("settings", async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
  await preview.open("/settings");
  await captureScreen("settings");

  await preview.setControls({ plan: "yearly", display: "led" });
  await page.getByRole("radio", { name: t("tuner.displays.led"), checked: true }).waitFor();
  await captureScreen("settings-pro");
  await captureTour("settings", 3);
  await page.getByText(t("about.version", { version: "" })).scrollIntoViewIfNeeded();
  await captureScreen("settings-end");

  for (const name of ["noteNames", "spelling", "language", "units"] as const) {
    await page.getByRole("button", { name: t(`settings.choices.${name}.title`) }).click();
    await captureScreen(`settings-${name}`);
    await pressButton(t("common.close"));
  }

  await page.getByRole("button", { name: t("settings.resetTours.title") }).click();
  await page.getByText(t("settings.resetTours.confirmation")).waitFor();
  await captureScreen("settings-tours-reset");
});

for (const name of ["about", "privacy", "terms", "licenses"]) {
  scene(`${name} page`, async ({ preview, captureScreen, captureTour }) => {
    await preview.open(`/${name}`);
    await captureScreen(name);
    await captureTour(name, 2);
  });
}

scene("a licence", async ({ preview, captureScreen, pressButton, t }) => {
  await preview.open("/licenses");
  await pressButton("@babel/runtime, MIT");
  await captureScreen("license");
  await pressButton(t("common.close"));
  await pressButton("WebKit IIR filter and vector math, BSD-2-Clause");
  await captureScreen("license-native");
});

scene("render error", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open("/", { renderError: "on" });
  await pressButton(t("menu.title"));
  await pressButton(t("about.title"));
  await page.getByText(t("error.title")).waitFor();
  await captureScreen("error");
});
