import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, DateRow, RowGroup, SheetBody, TextField, useDiscardGuard } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useLocalDate } from "@/hooks/useLocalDate";
import { useUnits } from "@/hooks/useUnits";
import { STRING_HEIGHT_RANGE } from "@/lib/setup/stringHeight";
import type { LengthRange } from "@/lib/units/parseLength";
import { addLogEntry } from "@/store/setupLog/addLogEntry";
import { MAX_NOTE_LENGTH, type SetupLogEntry } from "@/store/setupLog/schema";
import { editLogEntry } from "@/store/setupLog/slice";

const RELIEF_RANGE: LengthRange = { minimumMm: -2, maximumMm: 3 };

interface LengthField {
  text: string;
  setText: (text: string) => void;
  hasChanged: boolean;
  lengthMm: number | null;
  error?: string;
}

/** An optional length. While its text is unchanged, it keeps `initialMm` unrounded. */
function useLengthField(initialMm: number | null, range: LengthRange): LengthField {
  const { formatLengthValue, parseLengthInput } = useUnits();
  const initialText = initialMm === null ? "" : formatLengthValue(initialMm);
  const [text, setText] = useState(initialText);
  const field = { text, setText, hasChanged: text !== initialText };
  if (!field.hasChanged) return { ...field, lengthMm: initialMm };
  if (text.trim() === "") return { ...field, lengthMm: null };

  const { lengthMm = null, error } = parseLengthInput(text, range);
  return { ...field, lengthMm, error };
}

interface EntryFormProps {
  profileId: string;
  /** Undefined for a new entry. */
  entry: SetupLogEntry | undefined;
  onSaved: () => void;
}

export function EntryForm({ profileId, entry, onSaved }: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useLocalDate();
  const { lengthUnit } = useUnits();
  const initialDate = entry?.date ?? today;
  const initialNote = entry?.note ?? "";
  const [date, setDate] = useState(initialDate);
  const [noteText, setNoteText] = useState(initialNote);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const relief = useLengthField(entry?.reliefMm ?? null, RELIEF_RANGE);
  const action = useLengthField(entry?.actionMm12 ?? null, STRING_HEIGHT_RANGE);
  const note = noteText.normalize("NFC").trim();
  const excessLength = note.length - MAX_NOTE_LENGTH;
  const isBlank =
    (entry?.source ?? "manual") === "manual" && `${relief.text}${action.text}${note}`.trim() === "";
  useDiscardGuard(
    date !== initialDate || note !== initialNote || relief.hasChanged || action.hasChanged,
  );

  function submitForm(): void {
    setIsSubmitted(true);
    if (isBlank || excessLength > 0 || relief.error || action.error) return;

    const fields = { date, note, reliefMm: relief.lengthMm, actionMm12: action.lengthMm };
    if (entry) dispatch(editLogEntry({ ...fields, id: entry.id }));
    else dispatch(addLogEntry({ ...fields, profileId, source: "manual" }));
    onSaved();
  }

  function getNoteError(): string | undefined {
    if (excessLength > 0)
      return t("setupLog.form.noteTooLong", { count: excessLength, maximum: MAX_NOTE_LENGTH });
    return isSubmitted && isBlank ? t("setupLog.form.blank") : undefined;
  }

  function renderLengthField(name: "relief" | "action", field: LengthField): ReactElement {
    return (
      <TextField
        label={t(`workshop.measurements.${name}`)}
        hint={t(`setupLog.form.${name}Hint`)}
        unit={lengthUnit}
        error={isSubmitted ? field.error : undefined}
        value={field.text}
        onChangeText={field.setText}
        keyboardType="numbers-and-punctuation"
      />
    );
  }

  return (
    <SheetBody footer={<Button label={t("common.save")} onPress={submitForm} />}>
      <RowGroup>
        <DateRow title={t("setupLog.date")} value={date} isFutureDisabled onChange={setDate} />
      </RowGroup>
      {renderLengthField("relief", relief)}
      {renderLengthField("action", action)}
      <TextField
        label={t("setupLog.note")}
        placeholder={t("setupLog.form.notePlaceholder")}
        hint={`${note.length} / ${MAX_NOTE_LENGTH}`}
        error={getNoteError()}
        value={noteText}
        onChangeText={setNoteText}
        multiline
      />
    </SheetBody>
  );
}
