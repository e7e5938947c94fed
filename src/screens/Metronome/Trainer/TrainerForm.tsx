import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, HStack, SheetBody, TextField, useDiscardGuard } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useMetronomeBpm } from "@/hooks/useMetronomeTempo";
import type { Trainer } from "@/lib/metronome/trainer";
import { setBpm, setTrainer } from "@/store/metronome/slice";

import { useStartMetronome } from "../useStartMetronome";
import { TrainerChart } from "./TrainerChart";
import { type FieldTexts, parseTrainerEdits, TRAINER_FIELDS } from "./trainerFields";

export function TrainerForm({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const startMetronome = useStartMetronome();
  const currentBpm = useMetronomeBpm();
  const { pattern, lastTrainer } = useAppSelector((state) => state.metronome);
  const initialTrainer = pattern.trainer ?? lastTrainer;
  const [edits, setEdits] = useState<FieldTexts>({});
  const [lastValidTrainer, setLastValidTrainer] = useState(initialTrainer);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { trainer, errors } = parseTrainerEdits(t, initialTrainer, edits);
  useDiscardGuard(Object.keys(edits).length > 0);

  function editField(field: keyof Trainer, text: string): void {
    const nextEdits = { ...edits, [field]: text };
    setEdits(nextEdits);
    setLastValidTrainer(
      parseTrainerEdits(t, initialTrainer, nextEdits).trainer ?? lastValidTrainer,
    );
  }

  function startTrainer(): void {
    setIsSubmitted(true);
    if (trainer === null) return;
    dispatch(setTrainer(trainer));
    startMetronome();
    onDone();
  }

  function disableTrainer(): void {
    dispatch(setBpm(currentBpm));
    onDone();
  }

  return (
    <SheetBody footer={<Button label={t("metronome.trainer.start")} onPress={startTrainer} />}>
      <HStack gap="md" align="flex-start" isWrapping>
        {TRAINER_FIELDS.map((field) => (
          <View key={field} style={styles.field}>
            <TextField
              label={t(`metronome.trainer.fields.${field}`)}
              unit={field === "bars" ? undefined : t("metronome.bpm")}
              error={isSubmitted ? errors[field] : undefined}
              value={edits[field] ?? String(initialTrainer[field])}
              onChangeText={(text) => editField(field, text)}
              inputMode="numeric"
              selectTextOnFocus
            />
          </View>
        ))}
      </HStack>
      <TrainerChart
        trainer={lastValidTrainer}
        beatsPerBar={pattern.beats}
        isStale={trainer === null}
      />
      {pattern.trainer && (
        <Button
          variant="secondary"
          label={t("metronome.trainer.turnOff")}
          onPress={disableTrainer}
        />
      )}
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: "45%" },
});
