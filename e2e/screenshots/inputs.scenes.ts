import { FAKE_INPUTS } from "../../dev/audio-input-fake";
import { scene } from "./scene";

scene("inputs", async ({ page, preview, captureScreen, t }) => {
  const getBadge = (name: string) => page.getByLabel(t("microphone.inputLabel", { name }));
  const closeSheet = () =>
    page
      .getByRole("button", { name: t("common.close") })
      .last()
      .click();

  await preview.open("/", { toneHz: "110", sound: "tone" });
  await getBadge(t("microphone.inputs.phoneMic.name")).click();
  await captureScreen("input-picker-phone-mic");

  await preview.setControls({ bluetooth: "connected", usb: "connected" });
  await captureScreen("input-picker");

  await preview.setControls({ cable: "connected", receiver: "connected" });
  await captureScreen("input-picker-all");

  await closeSheet();
  await getBadge(FAKE_INPUTS.receiver.name).waitFor();
  await captureScreen("input-badge-long-name");

  await preview.setControls({ cable: "disconnected", receiver: "disconnected" });
  await getBadge(FAKE_INPUTS.usb.name).waitFor();
  await preview.setControls({ usb: "disconnected" });
  await page.getByText(t("microphone.removal.usingPhoneMic")).waitFor();
  await captureScreen("input-removed");
});

scene("inputs that fail", async ({ page, preview, captureScreen, t }) => {
  const fallbackToast = page.getByText(t("microphone.removal.usingPhoneMic"));
  const phoneMic = { name: t("microphone.inputs.phoneMic.name") };

  await preview.open("/", { bluetooth: "failing" });
  await page.getByLabel(t("microphone.inputLabel", phoneMic)).click();
  await preview.setControls({ inputStart: "slow" });
  await page.getByRole("radio", { name: FAKE_INPUTS.bluetooth.name }).click();
  await page.getByText(t("microphone.picker.connecting")).waitFor();
  await captureScreen("input-connecting");

  await preview.setControls({ inputStart: "instant" });
  await fallbackToast.waitFor();
  await captureScreen("input-bluetooth-unavailable");

  await fallbackToast.waitFor({ state: "hidden" });
  await preview.setControls({ usb: "failing" });
  await page.getByText(t("microphone.picker.failed")).waitFor();
  await captureScreen("input-failed");
});

scene("input preference", async ({ page, preview, captureScreen, t }) => {
  await preview.open("/settings");
  await page.getByRole("switch", { name: t("microphone.preference.title") }).click();
  await captureScreen("input-preference");
});
