import { dragSong } from "../setlists";
import { LONG_PRESS_MS, scene } from "./scene";

scene(
  "setlists, editing",
  async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
    await preview.open("/setlists", { plan: "yearly" });
    await page.getByText(t("setlists.empty.title")).waitFor();
    await captureScreen("setlists-empty");
    await pressButton(t("setlists.create"));
    await pressButton(t("common.save"));
    await captureScreen("setlists-name-error");
    await page.getByRole("textbox").fill("Harbour festival");
    await pressButton(t("common.save"));
    await page.getByRole("textbox").waitFor({ state: "detached" });
    await captureScreen("setlist-empty");

    await preview.setControls({ setlists: "sample" });
    await pressButton(t("setlists.song.add"));
    await captureScreen("setlist-new-song");
    await pressButton(t("setlists.library.title"));
    await page.getByRole("button", { name: /^House of/ }).click();
    await captureScreen("setlist-library");
    await page.getByRole("searchbox").fill("zzz");
    await captureScreen("setlist-library-empty");
    await pressButton(t("common.close"));
    await pressButton(t("common.back"));

    await page.getByRole("button", { name: /^Friday set/ }).click();
    await captureScreen("setlist-songs");
    await captureTour("setlist", 2);
    await dragSong(page, 0, 330);
    await captureScreen("setlist-dragging");
    await page.mouse.up();
    await page.getByRole("button", { name: /^Scarborough/ }).click({ delay: LONG_PRESS_MS });
    await captureScreen("setlist-song-menu");
    await pressButton(t("common.edit"));
    await page.getByRole("textbox").hover();
    await captureScreen("setlist-edit-song");
    await pressButton(t("common.close"));

    await pressButton(t("setlists.play"));
    await page.getByRole("button", { name: t("stage.next") }).click();
    await pressButton(t("stage.leave"));
    await captureScreen("setlist-resume");
    await pressButton(t("common.back"));
    await captureScreen("setlists-stopped");
  },
);

scene(
  "setlists, a setlist's actions",
  async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
    const row = page.getByRole("button", { name: /^Garden wedding,/ });
    await preview.open("/setlists", { plan: "yearly", setlists: "sample" });
    await pressButton(t("menu.title"));
    await captureTour("setlists", 2);

    await row.click({ delay: LONG_PRESS_MS });
    await captureScreen("setlists-menu");
    await pressButton(t("setlists.rename"));
    await page.getByRole("textbox").hover();
    await captureScreen("setlists-rename");
    await pressButton(t("common.close"));
    await row.click({ delay: LONG_PRESS_MS });
    await pressButton(t("common.duplicate"));
    await page.getByRole("textbox").hover();
    await captureScreen("setlists-duplicate");
    await pressButton(t("common.close"));
    await row.click({ delay: LONG_PRESS_MS });
    await pressButton(t("common.delete"));
    await captureScreen("setlists-deleted");
  },
);

scene("setlists, the tab", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open("/setlists", { plan: "yearly", setlists: "sample" });
  await captureScreen("setlists");

  for (const name of [/^Garden wedding,/, /^Open mic,/]) {
    await page.getByRole("button", { name }).click({ delay: LONG_PRESS_MS });
    await pressButton(t("common.delete"));
  }
  await page.getByRole("button", { name: t("common.undo") }).waitFor({ state: "detached" });
  await captureScreen("setlists-single");

  await pressButton(t("setlists.create"));
  await page.getByRole("textbox").fill("Harbour festival, the late set on the main stage");
  await pressButton(t("common.save"));
  await pressButton(t("common.back"));
  await preview.setControls({ setlists: "large" });
  await captureScreen("setlists-empty-and-long");
});

scene("setlists, the song form", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open("/setlists/wedding", { plan: "yearly", setlists: "sample" });
  await pressButton(t("setlists.song.add"));
  await page.getByRole("button", { name: new RegExp(`^${t("instruments.tuning")},`) }).click();
  await captureScreen("setlist-song-tuning");
  await page.getByRole("radio", { name: /^DADGAD/ }).click();
  await page
    .getByRole("textbox")
    .fill("Medley: Morning Has Broken, Simple Gifts, The Ash Grove and Down by the Salley Gardens");
  await captureScreen("setlist-song-title-error");
  await pressButton(t("common.close"));
  await page.getByText(t("common.discard.title")).waitFor();
  await captureScreen("setlist-song-discard");
});

scene("setlists, removing a song", async ({ page, preview, captureScreen, t }) => {
  await preview.open("/setlists/open-mic", { plan: "yearly", setlists: "sample" });
  const handle = page.getByTestId("drag-handle-1");
  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x - 100, y + 10, { steps: 8 });
  await page.mouse.up();
  await captureScreen("setlist-song-swiped");
  await page.mouse.click(x, y);
  await page.getByRole("button", { name: t("common.undo") }).waitFor();
  await captureScreen("setlist-song-removed");
});

scene(
  "setlists, a restart during a set",
  async ({ page, preview, captureScreen, pressButton, t }) => {
    await preview.open("/setlists", { plan: "yearly", setlists: "sample" });
    await pressButton(t("setlists.playLabel", { name: "Friday set" }));
    for (let count = 0; count < 3; count++)
      await page.getByRole("button", { name: t("stage.next") }).click();
    await page.waitForFunction(() =>
      Object.values(localStorage).join().includes('"currentIndex":3'),
    );

    await preview.open("/", { plan: "yearly" });
    await page.getByRole("button", { name: t("setlists.resume.action") }).hover();
    await captureScreen("setlists-resume-at-launch");
  },
);

scene("setlists, a link to a deleted set", async ({ page, preview, captureScreen, t }) => {
  await preview.open("/setlists/deleted/stage", { plan: "yearly" });
  await page.getByText(t("setlists.missing.title")).waitFor();
  await captureScreen("setlist-missing");
});
