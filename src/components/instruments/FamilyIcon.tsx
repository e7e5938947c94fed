import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import type { Instrument, InstrumentFamily } from "@/data/instruments";
import { usePalette } from "@/themes";

const ICON_SIZE = 40;

const NECK = "M0 3V-12M-1.5 -16h3v4h-3z";
const GUITAR_BODY =
  "M0 -2C-6 -2 -5 3 -4.5 4.5S-7 7 -7 10.5S-4 15 0 15S7 14 7 10.5S4 6 4.5 4.5S6 -2 0 -2Z";
const PEAR_BODY = "M0 -4C-3 -3 -7 3 -7 8.5S-3 15 0 15S7 14 7 8.5S3 -3 0 -4Z";
const HOLE_AND_BRIDGE = "M-2 5a2 2 0 1 0 4 0a2 2 0 1 0 -4 0M-2.5 11h5";

/** Upright outlines around the origin. */
const FAMILY_PATHS: Record<InstrumentFamily, string> = {
  chromatic: "M-4 -14V0a4 4 0 0 0 8 0V-14M0 4V14",
  guitar: NECK + GUITAR_BODY + HOLE_AND_BRIDGE,
  bass: `${NECK}M0 3Q-3 3 -4.5 -2Q-7 1 -4.5 6C-9 13 -5 15 0 15S9 13 4.5 7Q6.5 3 5 1Q3 4 0 3M-2 8h4M-2 11.5h4`,
  ukulele:
    "M0 3V-8M-1.5 -12h3v4h-3zM0 -1C-5 -1 -4 3 -3.5 4C-7 8 -5 12 0 12S7 8 3.5 4C4 3 5 -1 0 -1M-1.5 8h3",
  bowed:
    "M0 5V-13a1.5 1.5 0 1 0 -0.1 0M0 -4C-6 -4 -6 0 -5 2Q-2 4.5 -5.5 7C-8 12 -4 15 0 15S8 12 5.5 7Q2 4.5 5 2C6 0 6 -4 0 -4M-2 8.5h4M0 11.5V15",
  middleEast: `M0 -4V-11l4 -4${PEAR_BODY}${HOLE_AND_BRIDGE}`,
  mandolin: NECK + PEAR_BODY + HOLE_AND_BRIDGE,
  banjo: `${NECK}M-7 8a7 7 0 1 0 14 0a7 7 0 1 0 -14 0M-2.5 10h5`,
  europe: NECK + PEAR_BODY + HOLE_AND_BRIDGE,
  latin: NECK + GUITAR_BODY + HOLE_AND_BRIDGE,
  asia: "M0 5V-16M-3 -14h6M-3 -11h6M-4 5h8q2.5 5 0 10h-8q-2.5 -5 0 -10M-1.5 11h3",
  harp: "M-9 -12V12H-4L11 -6C2 0 0 -13 -9 -12M-4.5 -10.5V11M0 -7V7M4.5 -4.5V1.5",
  wind: "M-2 -15h4V9l3 6H-5l3 -6zM-2 -10h4M0 -4v0.1M0 0v0.1M0 4v0.1",
};

const ZITHER_PATH = "M-12 -11L12 0V10H-12zM-7 -8.5V10M-2.5 -6.5V10M2.5 -4V10M7 -2V10";

export function FamilyIcon({
  instrument: { family, shape },
}: {
  instrument: Instrument;
}): ReactElement {
  const palette = usePalette();
  const isZither = shape === "zither" || (family === "harp" && shape !== "harp");
  const angleDeg = isZither || shape === "harp" ? 0 : 45;

  return (
    <Svg width={ICON_SIZE} height={ICON_SIZE}>
      <Rect width={ICON_SIZE} height={ICON_SIZE} rx={12} fill={palette.fill} />
      <Path
        d={isZither ? ZITHER_PATH : FAMILY_PATHS[family]}
        transform={`translate(${ICON_SIZE / 2} ${ICON_SIZE / 2}) rotate(${angleDeg})`}
        fill="none"
        stroke={palette.label}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
