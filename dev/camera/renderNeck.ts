import { toRadians } from "@/lib/geometry";
import { clamp } from "@/lib/math";
import type { LumaImage, NeckInput } from "@/lib/neck";
import { getFretPosition } from "@/lib/neck/fretGeometry";
import { createRandomGenerator } from "@/lib/random";
import { MM_PER_INCH } from "@/lib/units/format";

export const DEFAULT_NECK_SCENE = {
  reliefMm: 0.2,
  actionMm12: 2.1,
  scaleLengthMm: 648,
  gaugeInch: 0.046,
  isNutAtRight: false,
  width: 4032,
  height: 320,
  elevationDeg: -6,
  yawDeg: 0,
  rollDeg: 0.3,
  /** The string's distance above the image centre. */
  stringOffsetMm: 0,
  blurMm: 0.25,
  backgroundLuma: 215,
  fretboardLuma: 30,
  noiseLuma: 3,
};

export type NeckScene = typeof DEFAULT_NECK_SCENE;

/** A phone's main camera: 3,030 px on a sensor of 4,032. */
const FOCAL_LENGTH_PER_WIDTH = 0.75;
/** The camera's distance and the point opposite it, as fractions of the scale length. */
const CAMERA_DISTANCE = 0.475;
const CAMERA_POSITION = 0.303;
/** The visible length of a crown, as a fraction of the camera's distance. */
const CROWN_PARALLAX = 0.01;
const FIRST_FRET_GAP_MM = 0.5;
const FRET = { heightMm: 1.2, halfWidthMm: 1.15, tangHalfWidthMm: 0.25, tangDepthMm: 1.6 };
const SIDE_DOT = { radiusMm: 1, depthMm: 3.4, frets: [2.5, 4.5, 6.5, 8.5, 11.4, 11.6, 14.5] };
const FRETBOARD_DEPTH_MM = 6;
const NECK_DEPTH_MM = 25;
/** The other strings, by their distance below the nearest string's top. */
const FAR_STRINGS = [
  { topMm: 0.8, gaugeMm: 0.8 },
  { topMm: 2.2, gaugeMm: 0.35 },
  { topMm: 3.5, gaugeMm: 0.25 },
];
/** Fractions of the background's luma. */
const REFLECTANCE = { string: 0.25, fret: 0.38, sideDot: 0.6, neck: 0.26 };

/** An opaque run of one column, in millimetres below the nearest string's top. */
interface Span {
  topMm: number;
  bottomMm: number;
  luma: number;
}

function getFocalLengthPx(scene: NeckScene): number {
  return FOCAL_LENGTH_PER_WIDTH * scene.width;
}

function getDepth(scene: NeckScene, position: number): number {
  return CAMERA_DISTANCE + (position - CAMERA_POSITION) * Math.sin(toRadians(scene.yawDeg));
}

function getColumnPx(scene: NeckScene, position: number): number {
  const lateral = (position - CAMERA_POSITION) * Math.cos(toRadians(scene.yawDeg));
  const offsetPx = (getFocalLengthPx(scene) * lateral) / getDepth(scene, position);
  return scene.width / 2 + (scene.isNutAtRight ? -offsetPx : offsetPx);
}

function getPosition(scene: NeckScene, columnPx: number): number {
  const offsetPx = columnPx - scene.width / 2;
  const slope = (scene.isNutAtRight ? -offsetPx : offsetPx) / getFocalLengthPx(scene);
  const yawRad = toRadians(scene.yawDeg);
  return (
    CAMERA_POSITION + (slope * CAMERA_DISTANCE) / (Math.cos(yawRad) - slope * Math.sin(yawRad))
  );
}

function getCrownGapMm({ reliefMm, actionMm12 }: NeckScene, position: number): number {
  const [first, seventh, twelfth, last] = [1, 7, 12, 14].map(getFretPosition);
  const getBowMm = (x: number): number =>
    (reliefMm * (x - first) * (x - last)) / ((seventh - first) * (seventh - last));
  const slopeMm = (actionMm12 - getBowMm(twelfth) - FIRST_FRET_GAP_MM) / (twelfth - first);
  return FIRST_FRET_GAP_MM + slopeMm * (position - first) + getBowMm(position);
}

/** Returns the height of a unit semicircle on `fret` at `position`, or 0 outside it. */
function getArcHeight(scene: NeckScene, position: number, fret: number, radiusMm: number): number {
  const distanceMm = (position - getFretPosition(fret)) * scene.scaleLengthMm;
  return Math.sqrt(Math.max(0, 1 - (distanceMm / radiusMm) ** 2));
}

/** A fret recedes from its end, so an oblique view stretches its crown toward the optical axis. */
function getFretHeightMm(scene: NeckScene, position: number, fret: number): number {
  const endPosition = getFretPosition(fret);
  const stretch = CROWN_PARALLAX * (CAMERA_POSITION - endPosition);
  const offset = clamp(position - endPosition, Math.min(0, stretch), Math.max(0, stretch));
  return FRET.heightMm * getArcHeight(scene, position - offset, fret, FRET.halfWidthMm);
}

/** Returns the spans at `position` from far to near. */
function createSpans(scene: NeckScene, position: number): Span[] {
  const gaugeMm = scene.gaugeInch * MM_PER_INCH;
  // Seen from below, the fret ends stand in front of the crowns under the string.
  const parallaxMm = 2.7 * Math.sin(toRadians(Math.max(0, -scene.elevationDeg - 4.5)));
  const edgeMm = gaugeMm + getCrownGapMm(scene, position) - parallaxMm + FRET.heightMm;
  const nearestFret = Math.max(1, Math.round(-12 * Math.log2(1 - position)));
  const fretMm = getFretHeightMm(scene, position, nearestFret);
  const hasTang = getArcHeight(scene, position, nearestFret, FRET.tangHalfWidthMm) > 0;
  const dotMm =
    SIDE_DOT.radiusMm *
    Math.max(
      ...SIDE_DOT.frets.map((fret) => getArcHeight(scene, position, fret, SIDE_DOT.radiusMm)),
    );

  function createSpan(topMm: number, heightMm: number, part: keyof typeof REFLECTANCE): Span {
    return { topMm, bottomMm: topMm + heightMm, luma: REFLECTANCE[part] * scene.backgroundLuma };
  }

  return [
    ...FAR_STRINGS.map((string) => createSpan(string.topMm, string.gaugeMm, "string")),
    createSpan(0, gaugeMm, "string"),
    createSpan(0, position < 0 ? edgeMm : 0, "fret"),
    createSpan(edgeMm - fretMm, 2 * fretMm, "fret"),
    createSpan(edgeMm + 1, NECK_DEPTH_MM, "neck"),
    { topMm: edgeMm, bottomMm: edgeMm + FRETBOARD_DEPTH_MM, luma: scene.fretboardLuma },
    createSpan(edgeMm, hasTang ? FRET.tangDepthMm : 0, "fret"),
    createSpan(edgeMm + SIDE_DOT.depthMm - dotMm, 2 * dotMm, "sideDot"),
  ];
}

/** Renders a side-on silhouette through a pinhole camera, with a vertical blur and noise. */
export function renderNeck(scene: NeckScene): LumaImage {
  const { width, height } = scene;
  const pixels = new Uint8ClampedArray(width * height).fill(scene.backgroundLuma);

  for (let column = 0; column < width; column += 1) {
    const position = getPosition(scene, column);
    const pxPerMm = getFocalLengthPx(scene) / (getDepth(scene, position) * scene.scaleLengthMm);
    const blurPx = scene.blurMm * pxPerMm;
    const stringTopPx =
      height / 2 -
      scene.stringOffsetMm * pxPerMm +
      (column - width / 2) * Math.tan(toRadians(scene.rollDeg));

    for (const { topMm, bottomMm, luma } of createSpans(scene, position)) {
      const topPx = stringTopPx + topMm * pxPerMm;
      const bottomPx = stringTopPx + bottomMm * pxPerMm;
      const endRow = Math.min(height, bottomPx + blurPx);
      for (let row = Math.max(0, Math.floor(topPx - blurPx)); row < endRow; row += 1) {
        const coverage =
          clamp((row - topPx) / blurPx, -0.5, 0.5) - clamp((row - bottomPx) / blurPx, -0.5, 0.5);
        pixels[row * width + column] += coverage * (luma - pixels[row * width + column]);
      }
    }
  }

  const getRandom = createRandomGenerator(width);
  const noisyPixels = pixels.map((luma) => luma + (2 * getRandom() - 1) * scene.noiseLuma);
  return { pixels: new Uint8Array(noisyPixels.buffer), width, height };
}

/** Returns the exact input of `measureNeck` for `scene`. */
export function getNeckInput(scene: NeckScene): NeckInput {
  return {
    fret1ColumnPx: getColumnPx(scene, getFretPosition(1)),
    fret12ColumnPx: getColumnPx(scene, getFretPosition(12)),
    focalLengthPx: getFocalLengthPx(scene),
    sensorElevationDeg: scene.elevationDeg,
    scaleLengthMm: scene.scaleLengthMm,
    gaugeInch: scene.gaugeInch,
  };
}
