import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, SheetBody, TextField, useDiscardGuard } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { normalizeName } from "@/lib/text/normalize";
import {
  MAX_PRESET_NAME_LENGTH,
  type MetronomePreset,
  savePreset,
} from "@/store/metronome/presetsSlice";
import { selectPresets } from "@/store/metronome/selectors";

import { formatPattern } from "../labels";

function findNameError(
  { id, name }: MetronomePreset,
  presets: MetronomePreset[],
): "empty" | "tooLong" | "duplicate" | null {
  if (name === "") return "empty";
  if (name.length > MAX_PRESET_NAME_LENGTH) return "tooLong";
  return presets.some((other) => other.id !== id && other.name === name) ? "duplicate" : null;
}

interface PresetNameFormProps {
  preset: MetronomePreset;
  onDone: () => void;
}

export function PresetNameForm({ preset, onDone }: PresetNameFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const presets = useAppSelector(selectPresets);
  const [text, setText] = useState(preset.name);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const namedPreset = { ...preset, name: normalizeName(text) };
  const error = findNameError(namedPreset, presets);
  useDiscardGuard(text !== preset.name);

  function submitName(): void {
    setIsSubmitted(true);
    if (error !== null) return;
    dispatch(savePreset(namedPreset));
    onDone();
  }

  return (
    <SheetBody footer={<Button label={t("common.save")} onPress={submitName} />}>
      <TextField
        label={t("metronome.presets.name")}
        hint={formatPattern(t, preset.pattern)}
        error={
          isSubmitted && error !== null
            ? t(`metronome.presets.errors.${error}`, { maximum: MAX_PRESET_NAME_LENGTH })
            : undefined
        }
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        autoFocus
      />
    </SheetBody>
  );
}
