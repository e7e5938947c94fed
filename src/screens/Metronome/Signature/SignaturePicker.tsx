import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, HStack, Section, SheetBody, TextField, useDiscardGuard } from "@/components/ui";
import { parseTimeSignature } from "@/lib/metronome/parseTimeSignature";
import {
  createPlainSignature,
  createTimeSignature,
  formatTimeSignature,
  MAX_BEAT_COUNT,
  type TimeSignature,
} from "@/lib/metronome/timeSignature";

import { SignatureTile } from "./SignatureTile";

const ADDITIVE_GROUPS = [
  [2, 3],
  [3, 2],
  [2, 2, 3],
  [3, 2, 2],
  [2, 2, 2, 3],
  [3, 2, 2, 3],
];

const SECTIONS = [
  {
    name: "common",
    flexBasis: "22%",
    signatures: [
      ...[2, 3, 4, 5].map((beats) => createPlainSignature(beats, 4)),
      createPlainSignature(2, 2),
      ...[6, 9, 12].map((beats) => createPlainSignature(beats, 8)),
    ],
  },
  {
    name: "additive",
    flexBasis: "30%",
    signatures: ADDITIVE_GROUPS.map((groups) => createTimeSignature(groups, 8)),
  },
] as const;

interface SignaturePickerProps {
  value: TimeSignature;
  onChange: (signature: TimeSignature) => void;
}

export function SignaturePicker({ value, onChange }: SignaturePickerProps): ReactElement {
  const { t } = useTranslation();
  const valueText = formatTimeSignature(value);
  const [text, setText] = useState(valueText);
  const [error, setError] = useState<string>();
  const isEdited = text !== valueText;
  useDiscardGuard(isEdited);

  function editText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function submitText(): void {
    const result = parseTimeSignature(text);
    if (result.status === "parsed") onChange(result.signature);
    else setError(t(`metronome.signature.errors.${result.status}`, { maximum: MAX_BEAT_COUNT }));
  }

  return (
    <SheetBody
      footer={isEdited && <Button label={t("metronome.signature.apply")} onPress={submitText} />}
    >
      <TextField
        label={t("metronome.signature.field")}
        hint={t("metronome.signature.hint")}
        error={error}
        value={text}
        onChangeText={editText}
        onSubmitEditing={submitText}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
      />
      {SECTIONS.map(({ name, flexBasis, signatures }) => (
        <Section key={name} title={t(`metronome.signature.${name}`)}>
          <HStack align="stretch" isWrapping>
            {signatures.map((signature) => (
              <SignatureTile
                key={formatTimeSignature(signature)}
                signature={signature}
                flexBasis={flexBasis}
                isSelected={formatTimeSignature(signature) === valueText}
                onPress={() => onChange(signature)}
              />
            ))}
          </HStack>
        </Section>
      ))}
    </SheetBody>
  );
}
