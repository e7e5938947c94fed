import { scene } from "./scene";

scene("menu", async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
  await preview.open();
  await pressButton(t("menu.title"));
  await captureScreen("menu");
  await captureTour("tuner", 4);

  await pressButton(t("menu.title"));
  await pressButton(t("settings.title"));
  await captureScreen("settings");
  await captureTour("settings", 3);
  await pressButton(t("common.back"));

  await pressButton(t("menu.title"));
  await pressButton(t("about.title"));
  await captureScreen("about");
  for (const name of ["privacy", "terms"] as const) {
    await pressButton(t(`legal.${name}.title`));
    await captureScreen(name);
    await pressButton(t("common.back"));
  }

  await pressButton(t("about.licenses.title"));
  await captureScreen("licenses");
  await pressButton("@babel/runtime, MIT");
  await captureScreen("license");
  for (const name of [t("common.close"), t("common.back"), t("common.back")])
    await pressButton(name);

  await preview.setControls({ renderError: "on" });
  await pressButton(t("menu.title"));
  await pressButton(t("about.title"));
  await page.getByText(t("error.title")).waitFor();
  await captureScreen("error");
});
