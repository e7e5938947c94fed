import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { Resvg } from "@resvg/resvg-js";

interface IconVariant {
  fileName: string;
  sizePx: number;
  /** CSS rules that override the attributes of icon.svg. */
  styles: string[];
}

const ICON_DIRECTORY = join(__dirname, "../assets/icons");

const NO_BACKGROUND = "#background { display: none }";

/** Android shows the central 72 of an adaptive icon's 108 dp, and masks the corners of that. */
const ADAPTIVE_SAFE_ZONE =
  "#mark { transform: translate(512, 512) scale(0.62) translate(-512, -512) }";

function createColorStyle(foregroundColor: string, needleColor: string): string {
  return `svg { color: ${foregroundColor} } #needle { fill: ${needleColor} }`;
}

const VARIANTS: IconVariant[] = [
  { fileName: "icon.png", sizePx: 1024, styles: [] },
  { fileName: "favicon.png", sizePx: 96, styles: [] },
  {
    fileName: "adaptive-foreground.png",
    sizePx: 1024,
    styles: [NO_BACKGROUND, ADAPTIVE_SAFE_ZONE],
  },
  {
    fileName: "adaptive-monochrome.png",
    sizePx: 1024,
    styles: [NO_BACKGROUND, ADAPTIVE_SAFE_ZONE, createColorStyle("#ffffff", "#ffffff")],
  },
  {
    fileName: "notification.png",
    sizePx: 96,
    styles: [NO_BACKGROUND, createColorStyle("#ffffff", "#ffffff")],
  },
  { fileName: "splash-dark.png", sizePx: 1024, styles: [NO_BACKGROUND] },
  {
    fileName: "splash-light.png",
    sizePx: 1024,
    styles: [NO_BACKGROUND, createColorStyle("#1c1917", "#09786e")],
  },
];

const sourceSvg = readFileSync(join(ICON_DIRECTORY, "icon.svg"), "utf8");

for (const { fileName, sizePx, styles } of VARIANTS) {
  const svg = sourceSvg.replace("</svg>", `<style>${styles.join(" ")}</style></svg>`);
  const image = new Resvg(svg, { fitTo: { mode: "width", value: sizePx } }).render();
  writeFileSync(join(ICON_DIRECTORY, fileName), image.asPng());
}
