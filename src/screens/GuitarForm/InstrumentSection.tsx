import { type ReactElement, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  ControlRow,
  RowGroup,
  Section,
  SegmentedRow,
  Stepper,
  TextField,
  VStack,
  type TextFieldHandle,
} from "@/components/ui";
import { GUITAR_STYLES, GUITAR_TYPES } from "@/lib/setup/guitar";
import { SCALE_LENGTH_RANGE } from "@/lib/setup/parseScaleLength";
import { formatLengthValue, MM_PER_INCH } from "@/lib/units/format";
import { FRET_COUNT_RANGE } from "@/store/profiles/slice";

import { type DraftProps, parseDraftScale } from "./draft";

interface InstrumentSectionProps extends DraftProps {
  isSubmitted: boolean;
  scaleRef: Ref<TextFieldHandle>;
}

export function InstrumentSection(props: InstrumentSectionProps): ReactElement {
  const { draft, onChange } = props;
  const { t } = useTranslation();

  return (
    <Section title={t("guitars.instrument")}>
      <VStack gap="lg">
        <RowGroup>
          <SegmentedRow
            title={t("guitars.type")}
            options={GUITAR_TYPES.map((value) => ({ value, label: t(`guitars.types.${value}`) }))}
            value={draft.type}
            onChange={(type) => onChange({ type })}
          />
          <SegmentedRow
            title={t("guitars.style")}
            options={GUITAR_STYLES.map((value) => ({ value, label: t(`guitars.styles.${value}`) }))}
            value={draft.style}
            onChange={(style) => onChange({ style })}
          />
          <ControlRow title={t("guitars.frets")}>
            <Stepper
              name={t("guitars.frets")}
              value={draft.fretCount}
              {...FRET_COUNT_RANGE}
              onChange={(fretCount) => onChange({ fretCount })}
            />
          </ControlRow>
        </RowGroup>
        <ScaleField {...props} />
      </VStack>
    </Section>
  );
}

function ScaleField({
  draft,
  onChange,
  isSubmitted,
  scaleRef,
}: InstrumentSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const result = parseDraftScale(draft);

  function getHint(): string {
    if (result.status !== "parsed") return t("guitars.scale.hint");
    const separator = t("common.decimalSeparator");
    return t("guitars.scale.parsed", {
      millimetres: formatLengthValue(result.lengthMm, "scale", { system: "metric", separator }),
      inches: formatLengthValue(result.lengthMm, "scale", { system: "imperial", separator }),
    });
  }

  function getError(): string | undefined {
    switch (result.status) {
      case "parsed":
        return undefined;
      case "unknownUnit":
        return t("units.errors.unknownUnit", { unit: result.unit });
      case "outOfRange":
        return t("guitars.scale.errors.outOfRange", {
          ...SCALE_LENGTH_RANGE,
          minimumInches: Math.ceil(SCALE_LENGTH_RANGE.minimumMm / MM_PER_INCH),
          maximumInches: Math.floor(SCALE_LENGTH_RANGE.maximumMm / MM_PER_INCH),
        });
      default:
        return t("guitars.scale.errors.notALength");
    }
  }

  return (
    <TextField
      ref={scaleRef}
      label={t("guitars.scale.label")}
      hint={getHint()}
      error={isSubmitted || !isFocused ? getError() : undefined}
      value={draft.scaleText}
      onChangeText={(scaleText) => onChange({ scaleText })}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      keyboardType="decimal-pad"
    />
  );
}
