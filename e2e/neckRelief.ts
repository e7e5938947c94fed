import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

/** From this width on, the preview shows the app in a portrait frame beside the dev panel. */
const DEV_PANEL_MIN_WIDTH = 900;

/** Drives the camera steps. A browser cannot lock its orientation, so this turns the viewport. */
export function createNeckCamera(page: Page, t: TFunction) {
  const portrait = page.viewportSize()!;
  const pressButton = (name: string) => page.getByRole("button", { name, exact: true }).click();

  async function openCamera() {
    await pressButton(t("neck.guide.openCamera"));
    const width = Math.min(portrait.height, DEV_PANEL_MIN_WIDTH - 1);
    await page.setViewportSize({
      width,
      height: Math.round((portrait.width * width) / portrait.height),
    });
  }

  async function takePicture() {
    await pressButton(t("neck.camera.takePicture"));
    await page.getByText(t("neck.markers.title")).waitFor();
  }

  async function measurePicture() {
    await takePicture();
    await pressButton(t("neck.markers.measure"));
  }

  return {
    openCamera,
    takePicture,
    measurePicture,
    restorePortrait: () => page.setViewportSize(portrait),
  };
}
