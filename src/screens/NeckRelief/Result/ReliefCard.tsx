import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Path } from "react-native-svg";

import { HandedCanvas } from "@/components/HandedCanvas";
import { Card, HStack, SectionLabel, Text, VStack } from "@/components/ui";
import { useUnits } from "@/hooks/useUnits";
import { clamp } from "@/lib/math";
import {
  getNeckShape,
  getReliefVerdict,
  type Relief,
  RELIEF_TOLERANCE_MM,
  type ReliefVerdict,
} from "@/lib/neck/relief";
import type { LengthRange } from "@/lib/units/parseLength";
import { type ColorName, usePalette } from "@/themes";

import { getFretX, NeckProfile, STRING_Y } from "../NeckProfile";
import { TargetBar } from "./TargetBar";

const VERDICT_COLORS: Record<ReliefVerdict, ColorName> = {
  onTarget: "inTune",
  nearTarget: "label",
  aboveTarget: "outOfTune",
  belowTarget: "outOfTune",
};

/** The drawing exaggerates the bow, in canvas units. */
const BOW = { perMm: 54, minimum: -16, maximum: 25 };

function ReliefDrawing({ reliefMm, color }: { reliefMm: number; color: ColorName }): ReactElement {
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

export function ReliefCard({
  reading,
  target,
}: {
  reading: Relief;
  target: LengthRange;
}): ReactElement {
  const { t } = useTranslation();
  const { formatLength, formatLengthValue } = useUnits();
  const verdict = getReliefVerdict(reading, target);
  const color = VERDICT_COLORS[verdict];

  return (
    <Card>
      <View>
        <VStack accessible gap="xxs">
          <SectionLabel>{`${t(`neck.result.shapes.${getNeckShape(reading)}`)} · ${t(`neck.result.verdicts.${verdict}`)}`}</SectionLabel>
          <HStack align="baseline" isWrapping>
            <Text testID="relief-value" variant="display" color={color}>
              {formatLength(reading.reliefMm)}
            </Text>
            {reading.method === "camera" && (
              <Text color="secondaryLabel">
                ± {formatLengthValue(RELIEF_TOLERANCE_MM.camera, "scale")}
              </Text>
            )}
          </HStack>
        </VStack>
        <ReliefDrawing reliefMm={reading.reliefMm} color={color} />
      </View>
      <TargetBar reliefMm={reading.reliefMm} target={target} color={color} />
    </Card>
  );
}
