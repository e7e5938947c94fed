import ListPlusIcon from "lucide-react-native/icons/list-plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { InstrumentPickerSheet } from "@/components/instruments/InstrumentPickerSheet";
import { TuningPickerSheet } from "@/components/instruments/TuningPickerSheet";
import { useTitleField } from "@/components/setlists/useTitleField";
import {
  ActionRow,
  Button,
  ControlRow,
  RowGroup,
  SheetBody,
  Stepper,
  TextField,
  useDiscardGuard,
} from "@/components/ui";
import { getTuningInstrument, type Instrument, type Tuning } from "@/data/instruments";
import { MAX_CAPO_FRET } from "@/data/instruments/soundingNotes";
import { useAppSelector } from "@/hooks/useAppStore";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { useTuningSummary } from "@/hooks/useTuningSummary";
import type { Song } from "@/store/setlists/schema";
import { selectInstrumentTunings, selectTuningById } from "@/store/tuning/selectors";

interface SongFormProps {
  initialValues: { title: string; tuning: Tuning; capo: number };
  hint?: string;
  /** Disabled once a field has changed, because it closes the form. */
  onOpenLibrary?: () => void;
  onSubmit: (fields: Omit<Song, "id">) => void;
}

export function SongForm({
  initialValues,
  hint,
  onOpenLibrary,
  onSubmit,
}: SongFormProps): ReactElement {
  const { t } = useTranslation();
  const { getInstrumentName, getTuningName } = useInstrumentNames();
  const summarizeTuning = useTuningSummary();
  const titleField = useTitleField(initialValues.title, t("setlists.errors.emptyTitle"));
  const [tuningId, setTuningId] = useState(initialValues.tuning.id);
  const [capo, setCapo] = useState(initialValues.capo);
  const [openPicker, setOpenPicker] = useState<"instrument" | "tuning" | null>(null);
  const tuning =
    useAppSelector((state) => selectTuningById(state, tuningId)) ?? initialValues.tuning;
  const instrument = getTuningInstrument(tuning);
  const tunings = useAppSelector((state) => selectInstrumentTunings(state, instrument.id));
  const isChanged =
    titleField.isChanged || tuningId !== initialValues.tuning.id || capo !== initialValues.capo;
  useDiscardGuard(isChanged);

  function selectInstrument(selection: Instrument): void {
    if (selection.id !== instrument.id) setTuningId(selection.tunings[0].id);
  }

  function submitForm(): void {
    const title = titleField.submitTitle();
    if (title === undefined) return;
    onSubmit({ title, instrumentId: instrument.id, tuningId, capo: instrument.hasCapo ? capo : 0 });
  }

  return (
    <>
      <SheetBody footer={<Button label={t("common.save")} onPress={submitForm} />}>
        <TextField
          {...titleField.fieldProps}
          label={t("setlists.song.title")}
          hint={hint}
          autoCapitalize="words"
        />
        <RowGroup>
          <ActionRow
            title={t("instruments.instrument")}
            value={getInstrumentName(instrument)}
            hasChevron
            onPress={() => setOpenPicker("instrument")}
          />
          {tuning.notes.length > 0 && (
            <ActionRow
              title={t("instruments.tuning")}
              subtitle={summarizeTuning(tuning)}
              value={getTuningName(tuning)}
              hasChevron
              onPress={() => setOpenPicker("tuning")}
            />
          )}
          {instrument.hasCapo && (
            <ControlRow title={t("setlists.song.capo")}>
              <Stepper
                name={t("setlists.song.capo")}
                value={capo}
                valueLabel={capo === 0 ? t("setlists.song.noCapo") : undefined}
                minimum={0}
                maximum={MAX_CAPO_FRET}
                onChange={setCapo}
              />
            </ControlRow>
          )}
        </RowGroup>
        {onOpenLibrary && (
          <Button
            variant="outline"
            icon={ListPlusIcon}
            label={t("setlists.library.title")}
            isDisabled={isChanged}
            onPress={onOpenLibrary}
          />
        )}
      </SheetBody>
      <InstrumentPickerSheet
        isOpen={openPicker === "instrument"}
        selectedId={instrument.id}
        onSelect={selectInstrument}
        onClose={() => setOpenPicker(null)}
      />
      <TuningPickerSheet
        isOpen={openPicker === "tuning"}
        tunings={tunings}
        selectedId={tuningId}
        onSelect={(selection) => setTuningId(selection.id)}
        onClose={() => setOpenPicker(null)}
      />
    </>
  );
}
