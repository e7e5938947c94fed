import { execSync } from "node:child_process";
import path from "node:path";

import { defineConfig } from "@playwright/test";

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const projectRoot = path.dirname(__dirname);

export default defineConfig({
  testMatch: "*.e2e.ts",
  outputDir: path.join(projectRoot, "test-results"),
  reporter: "list",
  // The first page waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 1,
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 30_000,
    navigationTimeout: 200_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync("command -v chromium").toString().trim(),
    },
  },
  webServer: {
    command: `npx expo start dev --dev-client --no-dev --localhost --port ${port}`,
    cwd: projectRoot,
    port,
    reuseExistingServer: true,
  },
});
