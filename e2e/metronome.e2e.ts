import { expect, type Locator, type Page } from "@playwright/test";

import { test } from "./preview";

const FRAMES_PER_MS = 48;

/** Drags through `points`, each given as fractions of the width and height of `target`. */
async function dragAcross(page: Page, target: Locator, points: [number, number][]) {
  const box = (await target.boundingBox())!;
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 6 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

test("ten minutes at 137 BPM, rendered offline, have every onset within 1 ms", async ({
  page,
  preview,
}) => {
  await preview.open("/metronome");

  // The two extra seconds cover the sequencer's start.
  const onsetFrames = await page.evaluate(() => window.renderMetronomeOnsets(137, 602));

  const errorsMs = onsetFrames.map((frame, index) =>
    Math.abs((frame - onsetFrames[0]) / FRAMES_PER_MS - (index * 60_000) / 137),
  );
  expect(onsetFrames.length).toBeGreaterThan(1370);
  expect(Math.max(...errorsMs)).toBeLessThan(1);
});

test("the beat display follows the browser's audio clock", async ({ page, preview }) => {
  await preview.open("/metronome");

  await page.getByRole("button", { name: "Start" }).click();

  await expect(page.getByTestId("sounding-beat")).toHaveText("3");
});

test("a quarter turn of the dial adds 90 BPM", async ({ page, preview }) => {
  await preview.open("/metronome");
  const dial = page.getByRole("slider", { name: "Tempo" });
  await dial.hover({ position: { x: 5, y: 5 } });

  await dragAcross(page, dial, [
    [0.5, 0.08],
    [0.8, 0.22],
    [0.94, 5 / 9],
  ]);

  await expect(dial).toHaveAttribute("aria-valuetext", "190 BPM");
});

test("a drag up a beat makes it strong, and does not also count as a tap", async ({
  page,
  preview,
}) => {
  await preview.open("/metronome", { plan: "yearly" });
  await expect(page.getByText("PRO", { exact: true })).toBeHidden();
  const beat = page.getByRole("button", { name: /^Beat 3/ });

  await dragAcross(page, beat, [
    [0.5, 0.6],
    [0.5, 0.1],
  ]);

  await expect(beat).toHaveAccessibleName("Beat 3, Strong");
});
