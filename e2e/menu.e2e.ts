import { expect } from "@playwright/test";

import { test } from "./preview";

test("Back leads from a deep-linked screen to the tuner", async ({ page, preview }) => {
  await preview.open("/privacy");

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("heading", { name: "Tuner" })).toBeVisible();
});

test("a tour keeps its target in view after a rotation", async ({ page, preview }) => {
  await preview.open("/settings", { tours: "unchanged" });
  for (const progress of ["2 of 3", "3 of 3"]) {
    await page.getByRole("button", { name: "Next" }).click();
    await page.getByText(progress).waitFor();
  }

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByText("Replay tours")).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Got it" })).toBeInViewport({ ratio: 1 });
});
