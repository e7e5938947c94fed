import { scene } from "./scene";

scene("menu, settings and about", async ({ page, preview, captureScreen, t }) => {
  const pressButton = (name: string) => page.getByRole("button", { name, exact: true }).click();

  async function captureTour(name: string, steps: object) {
    const total = Object.keys(steps).length;
    await pressButton(t("tour.replay"));
    for (let number = 1; number <= total; number++) {
      await page.getByText(t("tour.progress", { number, total })).waitFor();
      await captureScreen(`tour-${name}-${number}`);
      await pressButton(number < total ? t("tour.next") : t("tour.finish"));
    }
  }

  await preview.open();
  await pressButton(t("menu.title"));
  await captureScreen("menu");
  await captureTour("tuner", t("tuner.tour", { returnObjects: true }));

  await pressButton(t("menu.title"));
  await pressButton(t("settings.title"));
  await captureScreen("settings");
  await captureTour("settings", t("settings.tour", { returnObjects: true }));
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
