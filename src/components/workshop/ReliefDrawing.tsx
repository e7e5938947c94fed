import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Path } from "react-native-svg";

import { HandedCanvas } from "@/components/drawing/HandedCanvas";
import { clamp } from "@/lib/math";
import { type ColorName, usePalette } from "@/themes";

import { getFretX, NeckProfile, STRING_Y } from "./NeckProfile";

/** The drawing exaggerates the bow, in canvas units. */
const BOW = { perMm: 54, minimum: -16, maximum: 25 };

export function ReliefDrawing({
  reliefMm,
  color,
}: {
  reliefMm: number;
  color: ColorName;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const bow = clamp(BOW.perMm * reliefMm, BOW.minimum, BOW.maximum);
  const x = getFretX(7);

  return (
    <HandedCanvas
      height={90}
      labels={[
        {
          text: t("neck.fret", { fret: 7 }),
          x,
          y: STRING_Y - 15 + Math.min(0, bow),
          fontSize: 12,
          color,
        },
      ]}
    >
      <NeckProfile bow={bow} />
      <Path
        d={`M ${x - 6} ${STRING_Y + 1} h 12 m -6 0 v ${bow} m -6 0 h 12`}
        stroke={palette[color]}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </HandedCanvas>
  );
}
