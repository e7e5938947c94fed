import { expect } from "@playwright/test";

import { test } from "./preview";

test.use({ viewport: { width: 320, height: 568 } });

test("a long input name leaves the menu button on a 320-point screen", async ({
  page,
  preview,
}) => {
  await preview.open("/", { receiver: "connected" });

  await expect(page.getByRole("button", { name: "Input: Wireless" })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Menu" })).toBeInViewport({ ratio: 1 });
});

test("the input badge is a 44-point target", async ({ page, preview }) => {
  await preview.open();

  const bounds = await page.getByRole("button", { name: "Input: Phone mic" }).boundingBox();

  expect(bounds?.height).toBeGreaterThanOrEqual(44);
});

test("the tuner reads a note from an interface's second channel", async ({ page, preview }) => {
  await preview.open();

  await preview.setControls({ usb: "connected", toneHz: "110", sound: "tone" });

  await expect(page.getByTestId("tuner-note")).toHaveText("A2");
});
