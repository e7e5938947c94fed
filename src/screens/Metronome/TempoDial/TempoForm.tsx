import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, SheetBody, TextField, useDiscardGuard } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { parseInteger } from "@/lib/metronome/parseInteger";
import { BPM_RANGE } from "@/lib/metronome/tempo";
import { setBpm } from "@/store/metronome/slice";

import { getIntegerError } from "../labels";

interface TempoFormProps {
  initialBpm: number;
  onDone: () => void;
}

export function TempoForm({ initialBpm, onDone }: TempoFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [initialText] = useState(String(initialBpm));
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseInteger(text, BPM_RANGE);
  useDiscardGuard(text !== initialText);

  function submitTempo(): void {
    setIsSubmitted(true);
    if (result.status !== "parsed") return;
    dispatch(setBpm(result.value));
    onDone();
  }

  return (
    <SheetBody footer={<Button label={t("metronome.tempo.apply")} onPress={submitTempo} />}>
      <TextField
        label={t("metronome.tempo.field")}
        unit={t("metronome.bpm")}
        hint={t("metronome.tempo.hint", BPM_RANGE)}
        error={isSubmitted ? getIntegerError(t, result, BPM_RANGE) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitTempo}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
    </SheetBody>
  );
}
