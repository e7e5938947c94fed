import { defineConfig } from "@playwright/test";

import baseConfig from "../playwright.config";
import type { SceneOptions } from "./scene";

/** Every scene is captured once per project, into `screenshots/<project>/`. */
export default defineConfig<SceneOptions>({
  ...baseConfig,
  testMatch: "*.scenes.ts",
  workers: "50%",
  use: { ...baseConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
  projects: [
    { name: "dark", use: { colorScheme: "dark" } },
    { name: "light", use: { colorScheme: "light" } },
    { name: "retro", use: { defaultControls: { theme: "retro" } } },
    {
      name: "small-turkish",
      use: {
        colorScheme: "light",
        locale: "tr-TR",
        viewport: { width: 320, height: 568 },
        safeAreaInsets: { top: 20, bottom: 0 },
      },
    },
    { name: "large-text", use: { colorScheme: "dark", fontScale: 2 } },
    {
      name: "tablet",
      use: {
        colorScheme: "light",
        viewport: { width: 820, height: 1180 },
        deviceScaleFactor: 1,
        safeAreaInsets: { top: 24, bottom: 20 },
      },
    },
  ],
});
