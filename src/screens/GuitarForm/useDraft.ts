import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";

import { GUITAR_PRESET_IDS, GUITAR_PRESETS, type GuitarPresetId } from "@/data/guitarPresets";
import { filterGuitarTunings } from "@/data/guitarTunings";
import { listGaugeSets } from "@/data/strings/gaugeSets";
import { useAppSelector } from "@/hooks/useAppStore";
import { useUnits } from "@/hooks/useUnits";
import { unpackStrings } from "@/lib/strings/gauge";
import { formatGaugeSet } from "@/lib/strings/gaugeSet";
import type { Guitar } from "@/store/profiles/selectors";
import { selectOfferedTunings } from "@/store/tuning/selectors";

import { type Draft, updateDraft } from "./draft";

const DEFAULT_STRING_LIFE_DAYS = 90;

interface DraftState {
  draft: Draft;
  hasChanges: boolean;
  presetId: GuitarPresetId | null;
  changeDraft: (changes: Partial<Draft>) => void;
  applyPreset: (presetId: GuitarPresetId) => void;
}

/** Holds the form's values, starting from `guitar` or else from the first preset. */
export function useDraft(guitar: Guitar | undefined): DraftState {
  const { t } = useTranslation();
  const { formatLengthValue } = useUnits();
  const offeredTunings = useAppSelector(selectOfferedTunings);

  function getScaleFields(lengthMm: number): Pick<Draft, "scaleText" | "exactScale"> {
    const text = formatLengthValue(lengthMm, "scale");
    return { scaleText: text, exactScale: { text, lengthMm } };
  }

  function getPresetFields(
    id: GuitarPresetId,
  ): Omit<Draft, "name" | "lastRestringAt" | "stringLifeDays"> {
    const preset = GUITAR_PRESETS[id];
    const tunings = filterGuitarTunings(offeredTunings, preset);
    return {
      ...preset,
      ...getScaleFields(preset.scaleLengthMm),
      gaugeText: listGaugeSets(preset)[0],
      tuning: tunings.find((tuning) => tuning.id === preset.tuningId) ?? tunings[0],
    };
  }

  function createInitialDraft(): Draft {
    if (!guitar) {
      return {
        ...getPresetFields(GUITAR_PRESET_IDS[0]),
        name: "",
        lastRestringAt: null,
        stringLifeDays: DEFAULT_STRING_LIFE_DAYS,
      };
    }
    return {
      ...guitar,
      ...getScaleFields(guitar.scaleLengthMm),
      gaugeText: formatGaugeSet(unpackStrings(guitar), guitar),
    };
  }

  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [presetId, setPresetId] = useState<GuitarPresetId | null>(null);

  function applyPreset(id: GuitarPresetId): void {
    const isNameTyped =
      draft.name !== "" && (presetId === null || draft.name !== t(`guitars.presets.${presetId}`));
    setDraft({
      ...draft,
      ...getPresetFields(id),
      name: isNameTyped ? draft.name : t(`guitars.presets.${id}`),
    });
    setPresetId(id);
  }

  return {
    draft,
    hasChanges: !shallowEqual(draft, initialDraft),
    presetId,
    changeDraft: (changes) =>
      setDraft((previous) => updateDraft(previous, changes, offeredTunings)),
    applyPreset,
  };
}
