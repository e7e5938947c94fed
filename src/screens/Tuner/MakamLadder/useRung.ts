import { useTranslation } from "react-i18next";
import type { AccessibilityProps } from "react-native";

import { getDirectionColor, type TunerProps } from "@/components/tuner/useTunerSelectors";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useObservableSelector } from "@/hooks/useObservable";
import { useTargetNames } from "@/hooks/useTargetNames";
import {
  calculateStepHz,
  findLadderIndex,
  type MakamDegree,
  type MakamScale,
} from "@/lib/music/makam";
import { applyOpacity, type ColorName, TINT_OPACITY, usePalette } from "@/themes";

export interface LadderProps extends TunerProps {
  scale: MakamScale;
}

export interface RungProps extends LadderProps {
  degree: MakamDegree;
}

interface RungState {
  /** Names the tonic or the dominant. */
  role?: string;
  frequency: string;
  isSounding: boolean;
  color: ColorName;
  lineColor: string;
  backgroundColor?: string;
  accessibilityProps: AccessibilityProps;
}

export function useRung({ tuner, scale, degree }: RungProps): RungState {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const { formatDegree } = useTargetNames();
  const palette = usePalette();
  const { makam } = scale;
  const direction = useObservableSelector(tuner, ({ reading }) =>
    reading?.target.degree && findLadderIndex(makam, reading.target.degree) === degree.degreeIndex
      ? reading.direction
      : undefined,
  );

  const roles: Partial<Record<number, string>> = {
    0: t(`scale.${makam.tradition}.tonic`),
    [makam.dominantDegreeIndex]: t(`scale.${makam.tradition}.dominant`),
  };
  const role = roles[degree.degreeIndex];
  const frequency = formatNumber(calculateStepHz(degree.step, scale), 1);
  const isSounding = direction !== undefined;
  const color = isSounding ? getDirectionColor(direction) : "label";
  const label = [formatDegree(degree), role, t("tuner.frequency", { value: frequency })]
    .filter(Boolean)
    .join(", ");

  return {
    role,
    frequency,
    isSounding,
    color,
    lineColor: isSounding || role ? palette[color] : palette.track,
    backgroundColor: isSounding ? applyOpacity(palette[color], TINT_OPACITY) : undefined,
    accessibilityProps: { accessible: true, "aria-label": label, "aria-selected": isSounding },
  };
}
