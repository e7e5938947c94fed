import { scene } from "./scene";

scene("storage notices", async ({ page, preview, captureScreen, t }) => {
  await preview.open("/", { storage: "readsFail" });
  await page.getByText(t("storage.read.title")).waitFor();
  await captureScreen("storage-read-failed");

  await page.evaluate(() => localStorage.setItem("settings/v1/0", '{"refHz":"high"}'));
  await preview.open();
  await page.getByText(t("storage.invalid.title")).waitFor();
  await captureScreen("storage-invalid");

  await preview.setControls({ storage: "writesFail" });
  await page.getByLabel(t("common.close")).click();
  await page.getByText(t("storage.write.title")).waitFor();
  await captureScreen("storage-write-failed");
});

scene("a rejected edit", async ({ page, preview, captureScreen, t }) => {
  await preview.open("/", { invalidEdit: "on" });
  await page.getByText(t("storage.validation.title")).waitFor();
  await captureScreen("storage-edit-rejected");
});
