import { useTranslation } from "react-i18next";

import { AHENKS } from "@/data/makams";
import { useAppSelector, useSetting } from "@/hooks/useAppStore";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useTargetNames } from "@/hooks/useTargetNames";
import { listDegrees } from "@/lib/music/makam";
import { parseNote, STANDARD_REFERENCE_HZ } from "@/lib/music/note";
import { selectMakamScale, selectTemperamentId } from "@/store/scale/selectors";
import { selectActiveInstrument, selectCapo } from "@/store/tuning/selectors";

export type AdjustmentId = "capo" | "reference" | "scale";

/** A setting that moves the tuner's targets. */
interface Adjustment {
  id: AdjustmentId;
  title: string;
  value: string;
  /** Shown without `title`: "Capo 2". */
  summary: string;
  isActive: boolean;
}

export interface AdjustmentListProps {
  onOpen: (adjustmentId: AdjustmentId) => void;
}

function useCapoAdjustment(): Adjustment {
  const { t } = useTranslation();
  const fret = useAppSelector(selectCapo);

  return {
    id: "capo",
    title: t("advanced.capo.title"),
    value: fret === 0 ? t("advanced.capo.none") : t("advanced.capo.fret", { fret }),
    summary: t("advanced.capo.chip", { fret }),
    isActive: fret !== 0,
  };
}

function useReferenceAdjustment(): Adjustment {
  const { t } = useTranslation();
  const referenceHz = useSetting("refHz");
  const title = useNoteNames().formatNote(parseNote("A4"));
  const value = useNumberFormat().formatNumber(referenceHz, 1);

  return {
    id: "reference",
    title,
    value,
    summary: t("tuner.frequency", { value }),
    isActive: referenceHz !== STANDARD_REFERENCE_HZ,
  };
}

function useScaleAdjustment(): Adjustment {
  const { t } = useTranslation();
  const { formatPitchClass } = useNoteNames();
  const { formatDegree } = useTargetNames();
  const { ahenkId, rootPitchClass } = useAppSelector((state) => state.scale);
  const temperamentId = useAppSelector(selectTemperamentId);
  const makam = useAppSelector(selectMakamScale)?.makam;

  if (makam) {
    const { name, tradition } = makam;
    const summary =
      tradition === "turkish"
        ? `${name} · ${AHENKS[ahenkId].name}`
        : t("scale.onRoot", { name, root: formatDegree(listDegrees(makam)[0]) });
    return {
      id: "scale",
      title: t(`scale.${tradition}.title`),
      value: name,
      summary,
      isActive: true,
    };
  }

  const name = t(`scale.temperaments.${temperamentId}.shortName`);
  return {
    id: "scale",
    title: t("scale.title"),
    value: name,
    summary: t("scale.onRoot", { name, root: formatPitchClass({ midi: rootPitchClass }) }),
    isActive: temperamentId !== "equal",
  };
}

export function useAdjustments(): Adjustment[] {
  const { hasCapo } = useAppSelector(selectActiveInstrument);
  const adjustments = [useCapoAdjustment(), useReferenceAdjustment(), useScaleAdjustment()];
  return adjustments.filter(({ id }) => id !== "capo" || hasCapo);
}
