import type { TFunction } from "i18next";
import { type ReactElement, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";

import { listGaugeSets } from "@/data/strings/gaugeSets";
import { useNoteNames } from "@/hooks/useNoteNames";
import { convertThousandthsToInch, formatGaugeRange, formatString } from "@/lib/strings/gauge";
import { type GaugeSetContext, type GaugeSetError, parseGaugeSet } from "@/lib/strings/gaugeSet";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

import { ChipGroup, HStack, Text, TextField, type TextFieldHandle, VStack } from "../ui";

function formatSetName(set: string): string {
  return formatGaugeRange(set.split(" ").map(Number).map(convertThousandthsToInch).reverse());
}

function formatError(error: GaugeSetError, stringCount: number, t: TFunction): string {
  switch (error.status) {
    case "wrongCount":
      return t("guitars.gauges.errors.wrongCount", { typedCount: error.count, stringCount });
    case "outOfRange":
      return t("guitars.gauges.errors.outOfRange", error);
    default:
      return t(`guitars.gauges.errors.${error.status}`, { text: error.text });
  }
}

interface GaugeFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  context: GaugeSetContext;
  /** Until the form is submitted, an error shows only after the field has lost the focus. */
  isSubmitted: boolean;
  ref?: Ref<TextFieldHandle>;
}

/** Common sets, a field for any other, and how each typed gauge was understood. */
export function GaugeField({
  text,
  onChangeText,
  context,
  isSubmitted,
  ref,
}: GaugeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNote } = useNoteNames();
  const [isFocused, setIsFocused] = useState(false);
  const stringCount = context.notes.length;
  const sets = listGaugeSets({ ...context, stringCount });
  const result = parseGaugeSet(text, context);
  const isErrorShown = result.status !== "parsed" && (isSubmitted || !isFocused);
  const strings = result.status === "parsed" ? result.strings : [];

  const cells = strings.map((string, stringIndex) => (
    <VStack key={stringIndex} accessible gap="xxs" align="center" style={styles.cell}>
      <Text
        variant="caption"
        color="secondaryLabel"
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
      >
        {formatNote(context.notes[stringIndex])}
      </Text>
      <Text variant="calloutStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}>
        {formatString(string)}
      </Text>
    </VStack>
  ));

  return (
    <VStack gap="sm">
      <TextField
        ref={ref}
        label={t("guitars.gauges.label")}
        hint={t("guitars.gauges.hint")}
        error={isErrorShown ? formatError(result, stringCount, t) : undefined}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {cells.length > 0 && (
        <HStack gap="xxs" isWrapping style={styles.cells}>
          {cells.reverse()}
        </HStack>
      )}
      {sets.length > 0 && (
        <ChipGroup
          options={sets.map((set) => ({ value: set, label: formatSetName(set) }))}
          value={text}
          onChange={onChangeText}
        />
      )}
    </VStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  cells: { ...CORNERS.md, backgroundColor: palette.fill },
  cell: { flexGrow: 1, minWidth: 36, paddingVertical: SPACING.sm },
}));
