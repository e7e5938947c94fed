import { expect } from "@playwright/test";

import { test } from "./preview";

test("the simulated guitar's low string comes into tune", async ({ page, preview }) => {
  await preview.open("/", { sound: "guitar" });

  await expect(page.getByRole("button", { name: "String 6, E2, in tune" })).toBeVisible();
});

for (const [toneHz, expectedSide] of [
  ["108", -1],
  ["110", 0],
  ["112", 1],
] as const) {
  test(`the needle is on side ${expectedSide} of the centre for ${toneHz} Hz`, async ({
    page,
    preview,
  }) => {
    await preview.open("/", { sound: "tone", toneHz });
    await expect(page.getByTestId("tuner-note")).toHaveText("A2");

    async function getNeedleSide() {
      const { x, width } = (await page.getByTestId("needle").boundingBox())!;
      const offsetPx = x + width / 2 - page.viewportSize()!.width / 2;
      return Math.abs(offsetPx) < 2 ? 0 : Math.sign(offsetPx);
    }
    await expect.poll(getNeedleSide).toBe(expectedSide);
  });
}

test("the low string stays above the now-playing bar on a small phone", async ({
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 320, height: 548 });
  await preview.open("/metronome");
  await page.getByRole("button", { name: "Start", exact: true }).click();

  await page.getByRole("tab", { name: "Tuner" }).click();

  async function getClearancePx() {
    const string = (await page.getByRole("button", { name: "String 6, E2" }).boundingBox())!;
    const bar = (await page.getByRole("button", { name: /^Stop/ }).boundingBox())!;
    return bar.y - (string.y + string.height);
  }
  await expect.poll(getClearancePx).toBeGreaterThan(0);
});

test("a one-string instrument keeps one layout when no height is free", async ({
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await preview.open("/", { plan: "yearly", tuningId: "dan-bau-standard" });
  await page.getByRole("button", { name: /^String 1, C/ }).waitFor();

  async function isButtonRetained() {
    const button = await page.getByRole("button", { name: /^String 1/ }).elementHandle();
    await page.waitForTimeout(1000);
    return button!.evaluate((element) => element.isConnected);
  }
  await expect.poll(isButtonRetained).toBe(true);
});

test("the dev panel stands beside the app in a wide window", async ({ page, preview }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await preview.open();

  const app = (await page.locator("#root").boundingBox())!;
  const panel = (await page.locator("#dev-panel").boundingBox())!;
  expect(panel.x).toBeGreaterThanOrEqual(app.x + app.width);
});
