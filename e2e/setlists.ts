import type { Page } from "@playwright/test";

/** Presses the handle of the row at `index` and moves the pointer to `targetY`, without releasing it. */
export async function dragSong(page: Page, index: number, targetY: number) {
  const handle = page.getByTestId(`drag-handle-${index}`);
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + 5);
  await page.mouse.move(x + width / 2, targetY, { steps: 8 });
}
