import { useTranslation } from "react-i18next";

import { getPerde } from "@/data/makams";
import type { MakamDegree } from "@/lib/music/makam";
import type { Target } from "@/lib/tuner/targets";

import { useNoteNames } from "./useNoteNames";

/** The index of the natural in `scale.quarterToneAccidentals`. */
const NATURAL_INDEX = 4;

interface TargetNames {
  /** `segâh`, or `E half-flat`. */
  formatDegree: (degree: MakamDegree) => string;
  /** The degree's name in makam mode, and otherwise the note's: `F♯2`. */
  formatTarget: (target: Target) => string;
}

export function useTargetNames(): TargetNames {
  const { t } = useTranslation();
  const { formatNote, formatPitchClass } = useNoteNames();

  function formatDegree({ tradition, step, naturalMidi, accidentalSteps }: MakamDegree): string {
    if (tradition === "turkish") return getPerde(step).name;
    const accidentals = t("scale.quarterToneAccidentals", { returnObjects: true });
    return `${formatPitchClass({ midi: naturalMidi })} ${accidentals[NATURAL_INDEX + accidentalSteps]}`.trim();
  }

  return {
    formatDegree,
    formatTarget: ({ degree, note }) => (degree ? formatDegree(degree) : formatNote(note)),
  };
}
