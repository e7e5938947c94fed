import { dragSong } from "../setlists";
import { scene } from "./scene";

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
    await page.getByRole("button", { name: /^Scarborough/ }).click({ delay: 700 });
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
    await captureScreen("setlists");
  },
);

scene(
  "setlists, on stage",
  async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
    const { width, height } = page.viewportSize()!;

    async function pressKey(key: string, count = 1) {
      for (let index = 0; index < count; index++) await page.keyboard.press(key);
    }

    await preview.open("/setlists", { plan: "yearly", setlists: "sample", usb: "connected" });
    await pressButton(t("setlists.playLabel", { name: "Friday set" }));
    await captureScreen("stage-first-song");
    await pressButton(t("stage.pedal.title"));
    await captureScreen("stage-pedal-waiting");
    await pressKey("Space");
    await pressButton(t("stage.next"));
    await captureScreen("stage-pedal-learned");
    await captureTour("stage", 3);

    await pressKey("PageDown", 3);
    await preview.setControls({ toneHz: "82.41", sound: "tone" });
    await page.getByText(t("tuner.direction.inTune")).waitFor();
    await captureScreen("stage");
    await preview.setControls({ usb: "disconnected" });
    await page.getByRole("alert").waitFor();
    await captureScreen("stage-unplugged");
    await pressKey("PageDown", 7);
    await captureScreen("stage-long-title");
    await pressKey("PageDown");
    const session = await page.context().newCDPSession(page);
    await page.setViewportSize({ width: Math.min(height, 899), height: Math.min(width, 640) });
    const sideInset = width < 390 ? 0 : 47;
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: { top: 0, bottom: 21, left: sideInset, right: sideInset },
    });
    await pressKey("PageUp");
    await captureScreen("stage-landscape-long-title");
    await pressKey("PageUp", 7);
    await preview.setControls({ toneHz: "81.7", usb: "connected" });
    await page.getByText(t("tuner.direction.up")).last().waitFor();
    await captureScreen("stage-landscape");
    await pressKey("PageDown", 8);
    await preview.setControls({ microphone: "denied" });
    await page.getByRole("button", { name: t("common.openSettings") }).waitFor();
    await captureScreen("stage-last-song-denied");
  },
);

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
