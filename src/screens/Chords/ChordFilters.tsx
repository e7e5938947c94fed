import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipStrip } from "@/components/ChipStrip";
import { NoteCapsule } from "@/components/chords/NoteCapsule";
import { Chip, ChipGroup, Section, Sheet, SheetBody } from "@/components/ui";
import type { ChordInstrument } from "@/data/chords/instruments";
import { hasChordType } from "@/data/chords/library";
import { useNoteNames } from "@/hooks/useNoteNames";
import {
  CHORD_FAMILIES,
  CHORD_FORMULAS,
  type ChordTypeId,
  TYPE_IDS_BY_FAMILY,
} from "@/lib/chords/chordTypes";
import { PITCH_CLASSES } from "@/lib/music/pitchSystem";

import type { ChordFilter } from "./useChordSections";

interface ChordFiltersProps {
  instrument: ChordInstrument;
  filter: ChordFilter;
  onChange: (filter: ChordFilter) => void;
}

export function ChordFilters({ instrument, filter, onChange }: ChordFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { formatPitchClass } = useNoteNames();
  const getTypeLabel = useTypeLabel();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectType(typeFilter: ChordFilter): void {
    onChange(typeFilter);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ChipStrip tourTargetName="filters">
        <Chip
          label={filter.typeId ? getTypeLabel(filter.typeId) : t("chords.type")}
          isSelected={filter.typeId !== undefined}
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
        {PITCH_CLASSES.map((rootPitchClass) => (
          <NoteCapsule
            key={rootPitchClass}
            label={formatPitchClass({ midi: rootPitchClass })}
            isSelected={rootPitchClass === filter.rootPitchClass}
            onPress={() => onChange({ rootPitchClass })}
          />
        ))}
      </ChipStrip>
      <Sheet
        isOpen={isPickerOpen}
        title={t("chords.typeTitle")}
        onClose={() => setIsPickerOpen(false)}
      >
        <TypePicker instrument={instrument} filter={filter} onChange={selectType} />
      </Sheet>
    </>
  );
}

function TypePicker({ instrument, filter, onChange }: ChordFiltersProps): ReactElement {
  const { t } = useTranslation();
  const getTypeLabel = useTypeLabel();

  return (
    <SheetBody>
      {CHORD_FAMILIES.map((family) => (
        <Section key={family} title={t(`chords.families.${family}`)}>
          <ChipGroup
            options={TYPE_IDS_BY_FAMILY[family]
              .filter((typeId) => hasChordType(instrument, typeId))
              .map((typeId) => ({ value: typeId, label: getTypeLabel(typeId) }))}
            value={filter.typeId}
            onChange={(typeId) => typeId && onChange({ typeId })}
          />
        </Section>
      ))}
    </SheetBody>
  );
}

/** Labels a type by its suffix, except the two whose suffix says too little without a root. */
function useTypeLabel(): (typeId: ChordTypeId) => string {
  const { t } = useTranslation();
  return (typeId) =>
    typeId === "major" || typeId === "minor"
      ? t(`chords.types.${typeId}`)
      : CHORD_FORMULAS[typeId].suffix;
}
