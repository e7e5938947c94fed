import path from "node:path";

import type { TFunction } from "i18next";

import { createTranslator } from "../../src/locales";
import { test } from "../preview";

const ANIMATION_TIMEOUT_MS = 200;
export const LONG_PRESS_MS = 800;

export interface SceneOptions {
  defaultControls: Record<string, string>;
  safeAreaInsets: { top: number; bottom: number };
  fontScale: number;
}

/**
 * Runs in the page. A browser has no system text size, so each text is scaled as React Native
 * would scale it, up to the `maxFontSizeMultiplier` of the component that rendered it.
 */
function emulateFontScale(fontScale: number) {
  const scaledElements = new WeakSet();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      "[dir=auto], [dir=auto] span, input, textarea",
    )) {
      const fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1];
      if (!fiber || scaledElements.has(element)) continue;
      scaledElements.add(element);

      let owner = fiber.return;
      while (typeof owner.type !== "string" && !owner.memoizedProps?.maxFontSizeMultiplier)
        owner = owner.return;
      const scale = Math.min(fontScale, owner.memoizedProps.maxFontSizeMultiplier ?? 1);
      if (scale === 1) continue;

      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== "normal") element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** A Playwright test that drives the app in the project's language (`t`) and captures its states. */
export const scene = test.extend<
  SceneOptions & {
    t: TFunction;
    pressButton: (name: string) => Promise<void>;
    openTab: (routeName: string) => Promise<void>;
    captureScreen: (name: string) => Promise<void>;
    /** Replays the tour from the help button or the open menu, and captures each step. */
    captureTour: (name: string, stepCount: number) => Promise<void>;
  }
>({
  safeAreaInsets: [{ top: 50, bottom: 24 }, { option: true }],
  fontScale: [1, { option: true }],
  t: ({ locale }, runTest) => runTest(createTranslator(locale === "tr-TR" ? "tr" : "en").t),
  async captureScreen({ page, safeAreaInsets, fontScale }, runTest, { project }) {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
    if (fontScale > 1) await page.addInitScript(emulateFontScale, fontScale);

    await runTest(async (name) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        path: path.join(__dirname, "../../screenshots", project.name, `${name}.png`),
      });
    });
  },
  pressButton: ({ page }, runTest) =>
    runTest((name) => page.getByRole("button", { name, exact: true }).click()),
  openTab: ({ page, t }, runTest) =>
    runTest((routeName) => page.getByRole("tab", { name: t(`tabs.${routeName}`) }).click()),

  async captureTour({ page, captureScreen, pressButton, t }, runTest) {
    await runTest(async (name, stepCount) => {
      await pressButton(t("tour.replay"));
      for (let number = 1; number <= stepCount; number++) {
        await page.getByText(t("tour.progress", { number, total: stepCount })).waitFor();
        await captureScreen(`tour-${name}-${number}`);
        await pressButton(number < stepCount ? t("tour.next") : t("tour.finish"));
      }
    });
  },
});
