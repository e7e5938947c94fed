import { expect, type Page } from "@playwright/test";

import { createTranslator } from "../src/locales";
import { createNeckCamera } from "./neckRelief";
import { test } from "./preview";

const { t } = createTranslator("en");

test.use({ defaultControls: { plan: "yearly", guitar: "electric" } });

async function dragMarker(page: Page, fret: number, distance: number) {
  const { x, y, width, height } = (await page.getByLabel(`Marker for fret ${fret}`).boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

for (const [shape, guitar, reliefMm, expectedRelief, expectedAdvice] of [
  ["concave", "electric", "0.4", "0.40 mm", "Tighten ¼ turn"],
  ["convex", "bass", "-0.2", "−0.20 mm", "Loosen ¼ turn"],
  ["straight", "steelString", "0", "0.00 mm", "Leave it as it is"],
]) {
  test(`the camera measures a ${shape} neck`, async ({ page, preview }) => {
    await preview.open("/neck-relief", { guitar, reliefMm });
    const camera = createNeckCamera(page, t);

    await camera.openCamera();
    await camera.measurePicture();
    await camera.measurePicture();
    await camera.restorePortrait();

    await expect(page.getByText(`${shape} ·`)).toBeVisible();
    await expect(page.getByTestId("relief-value")).toHaveText(expectedRelief);
    await expect(page.getByText(expectedAdvice)).toBeVisible();
  });
}

test("dragging a marker back onto its fret recovers a rejected picture", async ({
  page,
  preview,
}) => {
  await preview.open("/neck-relief");
  const camera = createNeckCamera(page, t);
  await camera.openCamera();
  await camera.takePicture();
  await dragMarker(page, 12, -40);
  await page.getByRole("button", { name: "Measure" }).click();

  await page.getByRole("button", { name: "Move the markers" }).click();
  await dragMarker(page, 12, 40);
  await page.getByRole("button", { name: "Measure" }).click();

  await expect(page.getByText("Picture 2 of 2")).toBeVisible();
});
