import { expect } from "@playwright/test";

import { test } from "./preview";
import { dragSong } from "./setlists";

test("a set is built, reordered by dragging and played by keyboard", async ({ page, preview }) => {
  const pressButton = (name) => page.getByRole("button", { name }).click();
  await preview.open("/setlists", { plan: "yearly" });
  await pressButton("Create a setlist");
  await page.getByRole("textbox").fill("Friday set");
  await pressButton("Save");
  for (const [title, tuning, capo] of [
    ["Shady Grove", "Standard", 3],
    ["John Henry", "Open G", 0],
    ["Wayfaring Stranger", "Drop D", 0],
  ] as const) {
    await pressButton("Add song");
    await page.getByRole("textbox").fill(title);
    await pressButton(/^Tuning/);
    await page.getByRole("radio", { name: new RegExp(`^${tuning},`) }).click();
    for (let fret = 1; fret <= capo; fret++) await pressButton("Increase Capo");
    await pressButton("Save");
  }

  await dragSong(page, 2, 70);
  await page.mouse.up();
  await pressButton("Play set");
  await expect(page.getByRole("heading", { name: "Wayfaring Stranger" })).toBeVisible();
  await expect(page.getByRole("button", { name: "String 6, D2" })).toBeVisible();

  // Every keydown after the first is an auto-repeat.
  for (let count = 0; count <= 10; count++) await page.keyboard.down("PageDown");
  await page.keyboard.up("PageDown");
  await expect(page.getByRole("heading", { name: "Shady Grove" })).toBeVisible();
  await expect(page.getByRole("button", { name: "String 6, G2" })).toBeVisible();

  await page.keyboard.press("ArrowRight");
  await page.keyboard.press("ArrowRight");
  await expect(page.getByRole("heading", { name: "John Henry" })).toBeVisible();
});

test("a song held at the edge scrolls through a set of 200", async ({ page, preview }) => {
  await preview.open("/setlists/marathon-1", { plan: "yearly", setlists: "large" });

  await dragSong(page, 0, page.viewportSize()!.height - 10);
  await page
    .getByTestId(/^drag-handle-[4-9]\d$/)
    .first()
    .waitFor({ state: "attached" });
  await page.mouse.move(350, 400);
  await page.mouse.up();

  const movedRow = page.getByRole("button", { name: /^Galway Moon Blues,/ });
  await expect(movedRow).toBeInViewport();
  expect(parseInt(await movedRow.innerText())).toBeGreaterThan(20);
});
