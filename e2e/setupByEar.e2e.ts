import { expect } from "@playwright/test";

import { test } from "./preview";

/** The simulated player needs 1.4 s for each pluck, and a quick scan has about 36. */
const SCAN_TIMEOUT_MS = 120_000;
const SADDLE_CHECK_TIMEOUT_MS = 20_000;

test("a faulty simulated guitar is diagnosed, and its saddle is set", async ({ page, preview }) => {
  test.setTimeout(2 * SCAN_TIMEOUT_MS);
  await preview.open("/workshop", { plan: "yearly", guitar: "electric", player: "faulty" });

  await page.getByRole("button", { name: /^Intonation map/ }).click();
  await page.getByText("Quick scan").click();
  await expect(page.getByText("Quick scan complete")).toBeVisible({ timeout: SCAN_TIMEOUT_MS });
  await expect(page.getByText("G nut slot · low E saddle", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Save to log" }).click();

  await page.getByRole("button", { name: /^Saddles/ }).click();
  await expect(page.getByText("away from neck")).toBeVisible({ timeout: SADDLE_CHECK_TIMEOUT_MS });
  const advisedMm = parseFloat(await page.getByText(/^\d\.\d\smm$/).innerText());

  await preview.setControls({ moveSaddle: `6, ${advisedMm}` });
  await page.getByRole("button", { name: "Check again" }).click();
  await expect(page.getByText("no move needed")).toBeVisible({ timeout: SADDLE_CHECK_TIMEOUT_MS });
});

test("the map keeps the requested cell in view", async ({ page, preview }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await preview.open("/intonation-map", {
    plan: "yearly",
    guitar: "electric",
    drafts: "partial",
    player: "healthy",
  });

  await page.getByText("Play the B string, fret 10").waitFor();

  await expect(page.getByLabel(/^Fret 10, B string/)).toBeInViewport({ ratio: 1 });
});
