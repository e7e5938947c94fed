import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { Resvg } from "@resvg/resvg-js";

const SCREENSHOT_DIRECTORY = join(__dirname, "../screenshots");
const OUTPUT_DIRECTORY = join(__dirname, "../docs/images");

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const CORNER_RADIUS = 44;
const MARGIN = 10;

/** The outputs of `npm run screenshots` that each image shows, from left to right. */
const SCREENSHOTS_BY_FILE_NAME: Record<string, string[]> = {
  "tuner.png": [
    "dark/tuner-in-tune",
    "light/advanced-in-tune",
    "dark/strum-partial",
    "retro/tuner-flat",
    "dark/stage-portrait-needle",
  ],
  "tools.png": [
    "light/workshop",
    "dark/neck-result-concave",
    "light/saddles-move",
    "dark/metronome-playing",
    "light/practice",
  ],
};

function drawScreenshot(screenshotName: string, index: number): string {
  const base64 = readFileSync(join(SCREENSHOT_DIRECTORY, `${screenshotName}.png`), "base64");
  const left = MARGIN + index * (SCREEN_WIDTH + 2 * MARGIN);
  return `
    <g transform="translate(${left}, ${MARGIN})">
      <image href="data:image/png;base64,${base64}" width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}" clip-path="url(#screenClip)" />
      <use href="#screen" fill="none" stroke="gray" stroke-width="2" />
    </g>`;
}

for (const [fileName, screenshotNames] of Object.entries(SCREENSHOTS_BY_FILE_NAME)) {
  const width = screenshotNames.length * (SCREEN_WIDTH + 2 * MARGIN);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${SCREEN_HEIGHT + 2 * MARGIN}">
      <clipPath id="screenClip">
        <rect id="screen" width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}" rx="${CORNER_RADIUS}" />
      </clipPath>
      ${screenshotNames.map(drawScreenshot).join("")}
    </svg>`;
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), new Resvg(svg).render().asPng());
}
