import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Tuning } from "@/data/instruments";
import { useAppSelector } from "@/hooks/useAppStore";
import { normalizeName } from "@/lib/text/normalize";
import { MAX_TUNING_NAME_LENGTH } from "@/store/customTunings/slice";
import { findTuningNameError } from "@/store/customTunings/tuningName";
import { selectInstrumentTunings } from "@/store/tuning/selectors";
import { SPACING } from "@/themes";

import { Button, SheetBody, Text, TextField, useDiscardGuard } from "../ui";
import { NoteSteppers } from "./NoteSteppers";

interface CustomTuningFormProps {
  source: Tuning;
  isNew: boolean;
  onSubmit: (values: Pick<Tuning, "name" | "notes">) => void;
}

export function CustomTuningForm({ source, isNew, onSubmit }: CustomTuningFormProps): ReactElement {
  const { t } = useTranslation();
  const tunings = useAppSelector((state) => selectInstrumentTunings(state, source.instrumentId));
  const initialName = isNew ? "" : source.name;
  const [name, setName] = useState(initialName);
  const [notes, setNotes] = useState(source.notes);
  const [nameError, setNameError] = useState<string>();
  useDiscardGuard(name !== initialName || notes.join() !== source.notes.join());

  function handleNameChange(text: string): void {
    setName(text);
    setNameError(undefined);
  }

  function handleSave(): void {
    const error = findTuningNameError(
      name,
      tunings.filter(({ id }) => isNew || id !== source.id),
    );
    if (error)
      setNameError(
        t(`instruments.custom.nameErrors.${error}`, { maximum: MAX_TUNING_NAME_LENGTH }),
      );
    else onSubmit({ name: normalizeName(name), notes });
  }

  return (
    <>
      {/* Outside the scrolling body, so that its error shows beside a long list of strings too. */}
      <View style={styles.name}>
        <TextField
          label={t("instruments.custom.name")}
          placeholder={t("instruments.custom.namePlaceholder")}
          value={name}
          error={nameError}
          onChangeText={handleNameChange}
        />
      </View>
      <SheetBody footer={<Button label={t("common.save")} onPress={handleSave} />}>
        <NoteSteppers source={source} notes={notes} onChange={setNotes} />
        {!isNew && (
          <Text variant="callout" color="secondaryLabel" isCentered>
            {t("instruments.custom.editEffect")}
          </Text>
        )}
      </SheetBody>
    </>
  );
}

const styles = StyleSheet.create({
  name: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
});
