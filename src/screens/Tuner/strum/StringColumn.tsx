import ArrowDownIcon from "lucide-react-native/icons/arrow-down";
import ArrowUpIcon from "lucide-react-native/icons/arrow-up";
import CheckIcon from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { NoteLabel } from "@/components/tuner/NoteLabel";
import { getDirectionColor } from "@/components/tuner/useTunerSelectors";
import { HStack, Text, VStack } from "@/components/ui";
import { useLiveAnimatedValue } from "@/hooks/useLiveAnimatedValue";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useObservableSelector } from "@/hooks/useObservable";
import { usePitchFormat } from "@/hooks/usePitchFormat";
import { getOffsetCents, type StrumReadings } from "@/lib/tuner/strumReadings";
import type { TuningDirection } from "@/lib/tuner/tunerState";
import { usePalette } from "@/themes";

import { calculateMeterPosition, StringMeter } from "./StringMeter";
import { getStringDirection, listUnclearStrings, type StrumProps } from "./strumSelectors";

interface StringColumnProps extends StrumProps {
  stringIndex: number;
  /** Smaller type, with the arrow above the offset. */
  isNarrow: boolean;
}

export function StringColumn({
  readings,
  strings,
  stringIndex,
  isNarrow,
}: StringColumnProps): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const { formatSigned } = useNumberFormat();
  const { formatCents } = usePitchFormat();
  const palette = usePalette();
  const target = strings[stringIndex];
  const selectCents = (state: StrumReadings): number | null =>
    getOffsetCents(state, stringIndex, target.frequencyHz);

  const direction = useObservableSelector(readings, (state) =>
    getStringDirection(selectCents(state)),
  );
  const cents = useObservableSelector(readings, (state) => Math.round(selectCents(state) ?? 0));
  const outline = useObservableSelector(readings, (state) => {
    if (state.pluckedStringIndex === stringIndex) return "solid";
    return listUnclearStrings(state, strings).includes(target) ? "dashed" : "none";
  });
  const position = useLiveAnimatedValue(readings, (state) =>
    calculateMeterPosition(selectCents(state) ?? 0),
  );

  const isUnclear = outline === "dashed";
  const placeholder = isUnclear ? "?" : "–";
  const name = t("tuner.string.label", {
    number: strings.length - stringIndex,
    note: formatNote(target.note),
  });
  const status = direction
    ? `${t(`tuner.direction.${direction}`)}, ${formatCents(cents)}`
    : t(isUnclear ? "strum.pluckAlone" : "strum.notHeard", { count: 1 });

  return (
    <VStack accessible accessibilityLabel={`${name}: ${status}`} gap="sm" align="center" isFlexible>
      <StringMeter
        position={position}
        markerColor={direction && palette[getDirectionColor(direction)]}
        outline={outline}
      />
      <VStack gap="xs" align="center">
        <VStack justify="flex-end" style={styles.note}>
          <NoteLabel note={target.note} fontSize={isNarrow ? 16 : 20} color="label" />
        </VStack>
        <OffsetLabel
          direction={direction}
          text={direction ? formatSigned(cents) : placeholder}
          isNarrow={isNarrow}
        />
      </VStack>
    </VStack>
  );
}

interface OffsetLabelProps extends Pick<StringColumnProps, "isNarrow"> {
  direction: TuningDirection | undefined;
  text: string;
}

function OffsetLabel({ direction, text, isNarrow }: OffsetLabelProps): ReactElement {
  const palette = usePalette();
  const color = getDirectionColor(direction);
  const iconProps = { size: 13, strokeWidth: 3, color: palette[color] };

  return (
    <HStack gap="xxs" style={isNarrow ? styles.narrowOffset : styles.offset}>
      {direction === "up" && <ArrowUpIcon {...iconProps} />}
      {direction === "down" && <ArrowDownIcon {...iconProps} />}
      {direction === "inTune" ? (
        <CheckIcon {...iconProps} size={17} />
      ) : (
        <Text
          variant={isNarrow ? "captionStrong" : "calloutStrong"}
          color={color}
          isTabular
          maxFontSizeMultiplier={1}
          style={styles.offsetText}
        >
          {text}
        </Text>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  offsetText: { flexShrink: 0 },
  // Fixed heights keep the meters of all columns equally long.
  note: { height: 25 },
  offset: { height: 21 },
  narrowOffset: { height: 31, flexDirection: "column" },
});
