import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { getTuningInstrument, type Tuning } from "@/data/instruments";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { useNumberFormat } from "@/hooks/useNumberFormat";

import { CaptionedChip, Chip } from "../ui";

/** One line fits beside the mode switch within these limits, at the default text size. */
const SINGLE_LINE = { maxLength: 17, minWindowWidth: 375 };

interface TuningButtonProps {
  tuning: Tuning;
  transposition: number;
  onPress: () => void;
}

/** A chip that takes two lines where one would truncate the tuning or the transposition. */
export function TuningButton({ tuning, transposition, onPress }: TuningButtonProps): ReactElement {
  const { formatSigned } = useNumberFormat();
  const { formatInstrumentAndTuning, getInstrumentName, getTuningName } = useInstrumentNames();
  const name = formatInstrumentAndTuning(tuning);
  const isTransposed = transposition !== 0;
  const { width, fontScale } = useWindowDimensions();
  const fitsOneLine =
    name.length <= SINGLE_LINE.maxLength && width / fontScale >= SINGLE_LINE.minWindowWidth;

  if (!isTransposed && (fitsOneLine || tuning.notes.length === 0)) {
    return <Chip label={name} hasChevron onPress={onPress} />;
  }
  return (
    <CaptionedChip
      caption={getInstrumentName(getTuningInstrument(tuning))}
      label={getTuningName(tuning)}
      trailingText={isTransposed ? formatSigned(transposition) : undefined}
      accessibilityLabel={isTransposed ? `${name} ${formatSigned(transposition)}` : name}
      onPress={onPress}
    />
  );
}
