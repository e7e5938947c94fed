import { PRO_FEATURES } from "../../src/types/proFeatures";
import { scene } from "./scene";

scene("paywall states", async ({ page, preview, captureScreen, captureTour, t }) => {
  const pressButton = (name) => page.getByRole("button", { name }).click();
  const pressPurchase = () => pressButton("$19.99");

  await preview.open("/setlists", { billing: "unreachable" });
  await captureScreen("setlists-locked");
  await pressButton(t("menu.title"));
  await captureTour("setlists-locked", 2);

  await pressButton(t("pro.unlock"));
  await captureScreen("paywall-unreachable");

  await preview.setControls({ billing: "slow" });
  await pressButton(t("common.tryAgain"));
  await captureScreen("paywall-loading");
  await page.getByText("$2.99").waitFor();
  await captureScreen("paywall");

  for (const mode of ["cancelled", "declined", "pending"]) {
    await preview.setControls({ billing: mode });
    await pressPurchase();
    await captureScreen(`paywall-${mode}`);
  }

  await pressButton(t("billing.restore"));
  await captureScreen("paywall-nothing-to-restore");

  await captureTour("paywall", 2);

  await preview.setControls({ billing: "slow" });
  await pressPurchase();
  await page.getByText(t("billing.privacy")).scrollIntoViewIfNeeded();
  await captureScreen("paywall-purchasing");
  await page.getByText(t("billing.outcomes.purchased")).waitFor();
  await captureScreen("paywall-success");
});

scene("paywall pictures", async ({ page, preview, captureScreen, t }) => {
  await preview.open("/setlists");

  for (const feature of PRO_FEATURES) {
    await page.evaluate((path) => {
      history.pushState(null, "", path);
      dispatchEvent(new PopStateEvent("popstate"));
    }, `/pro/${feature}`);
    await page.getByText(t(`pro.headlines.${feature}`)).waitFor();
    await captureScreen(`paywall-feature-${feature}`);
  }
});

scene("subscription states", async ({ page, preview, captureScreen, captureTour, t }) => {
  const pressButton = (name) => page.getByRole("button", { name }).click();

  await preview.open("/subscription", { time: "2027-03-01T12:00" });
  await captureScreen("subscription-free");
  await captureTour("subscription", 2);

  await page.getByLabel(t("common.back"), { exact: true }).click();
  await pressButton(t("menu.title"));
  await captureScreen("subscription-menu-free");
  await preview.setControls({ plan: "monthly" });
  await captureScreen("subscription-menu-monthly");

  await pressButton(t("subscription.title"));
  await captureScreen("subscription-monthly");

  await preview.setControls({ plan: "yearly" });
  await captureScreen("subscription-yearly");

  await page.getByRole("button", { name: t("subscription.buy"), exact: true }).click();
  await page.getByText(t("billing.outcomes.purchased")).click();
  await captureScreen("subscription-lifetime-renewing");

  for (const [name, controls] of Object.entries({
    lifetime: { plan: "lifetime" },
    cancelled: { plan: "yearly", billingEvent: "cancelRenewal" },
    offline: { time: "2027-03-03T18:00", billing: "unreachable" },
    locked: { time: "2027-03-09T12:00", billing: "unreachable" },
    lapsed: { billing: "succeed", plan: "free" },
  })) {
    await preview.setControls(controls);
    await captureScreen(`subscription-${name}`);
  }
});
