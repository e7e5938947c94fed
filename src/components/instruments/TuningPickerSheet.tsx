import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { GroupedList, type ListGroup } from "@/components/GroupedList";
import { getTuningInstrument, type Tuning } from "@/data/instruments";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { useProGate } from "@/hooks/useProGate";

import { IconButton, Sheet } from "../ui";
import { CustomTuningSheet, type TuningDraft } from "./CustomTuningSheet";
import { TuningRow } from "./TuningRow";

interface TuningPickerSheetProps {
  isOpen: boolean;
  /** From `selectInstrumentTunings`, or a non-empty part of `selectOfferedTunings`. */
  tunings: Tuning[];
  selectedId: string;
  /** Also reports a custom tuning that the player has just created. `onClose` follows. */
  onSelect: (tuning: Tuning) => void;
  onClose: () => void;
  header?: ReactElement;
}

/** Chooses among `tunings`, and creates, edits and deletes custom ones. */
export function TuningPickerSheet({
  tunings,
  selectedId,
  onSelect,
  header,
  ...sheetProps
}: TuningPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { runWithPro } = useProGate();
  const groups = useTuningGroups(tunings);
  const [draft, setDraft] = useState<TuningDraft | null>(null);

  function selectTuning(tuning: Tuning): void {
    onSelect(tuning);
    sheetProps.onClose();
  }

  function handleSelect(tuning: Tuning): void {
    if (tuning.pro) runWithPro("instruments", () => selectTuning(tuning));
    else selectTuning(tuning);
  }

  function startNewTuning(): void {
    setDraft({ source: tunings.find(({ id }) => id === selectedId) ?? tunings[0], isNew: true });
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        title={t("instruments.tuning")}
        isFullHeight
        headerAction={
          <IconButton
            icon={PlusIcon}
            accessibilityLabel={t("instruments.custom.new")}
            onPress={startNewTuning}
          />
        }
      >
        <GroupedList
          groups={groups}
          header={header}
          renderRow={(tuning) => (
            <TuningRow
              tuning={tuning}
              isSelected={tuning.id === selectedId}
              onPress={() => handleSelect(tuning)}
              onEdit={() => setDraft({ source: tuning, isNew: false })}
            />
          )}
        />
      </Sheet>
      <CustomTuningSheet draft={draft} onCreated={handleSelect} onClose={() => setDraft(null)} />
    </>
  );
}

function useTuningGroups(tunings: Tuning[]): ListGroup<Tuning>[] {
  const { t } = useTranslation();
  const { getInstrumentName } = useInstrumentNames();
  const instruments = [...new Set(tunings.map(getTuningInstrument))];

  return [
    { title: t("instruments.custom.title"), items: tunings.filter((tuning) => tuning.isCustom) },
    ...instruments.map((instrument) => ({
      title: instruments.length === 1 ? t("instruments.tunings") : getInstrumentName(instrument),
      items: tunings.filter((tuning) => !tuning.isCustom && tuning.instrumentId === instrument.id),
    })),
  ];
}
