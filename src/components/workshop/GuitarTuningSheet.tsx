import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getTuningInstrument, type Tuning } from "@/data/instruments";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { useNoteNames } from "@/hooks/useNoteNames";
import { parseNote } from "@/lib/music/note";

import { OptionRow, RowGroup, Section, Sheet, SheetBody } from "../ui";

interface GuitarTuningSheetProps {
  isOpen: boolean;
  tunings: Tuning[];
  tuningId: string | undefined;
  onChange: (tuning: Tuning) => void;
  onClose: () => void;
}

/** Offers `tunings` under the names of their instruments. */
export function GuitarTuningSheet({
  isOpen,
  tunings,
  tuningId,
  onChange,
  onClose,
}: GuitarTuningSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getInstrumentName, getTuningName } = useInstrumentNames();
  const { formatPitchClass } = useNoteNames();
  const instruments = [...new Set(tunings.map(getTuningInstrument))];

  function selectTuning(tuning: Tuning): void {
    onChange(tuning);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t("guitars.tuning")} onClose={onClose}>
      <SheetBody>
        {instruments.map((instrument) => (
          <Section key={instrument.id} title={getInstrumentName(instrument)}>
            <RowGroup>
              {tunings
                .filter((tuning) => tuning.instrumentId === instrument.id)
                .map((tuning) => (
                  <OptionRow
                    key={tuning.id}
                    title={getTuningName(tuning)}
                    subtitle={tuning.notes
                      .map((note) => formatPitchClass(parseNote(note)))
                      .join(" ")}
                    isSelected={tuning.id === tuningId}
                    onPress={() => selectTuning(tuning)}
                  />
                ))}
            </RowGroup>
          </Section>
        ))}
      </SheetBody>
    </Sheet>
  );
}
