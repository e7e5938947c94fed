import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getTuningInstrument } from "@/data/instruments";
import { canBreakStrings, getTranspositionRange } from "@/data/instruments/pitchLimits";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { useTuningSummary } from "@/hooks/useTuningSummary";
import { setTransposition } from "@/store/tuning/operations";
import { selectActiveTuning, selectTransposition } from "@/store/tuning/selectors";
import { SPACING } from "@/themes";

import { ActionRow, ControlRow, Notice, RowGroup, Stepper, ValueRow, VStack } from "../ui";
import { OvertightSheet } from "./OvertightSheet";

/** The tuner's instrument, and the stepper that moves its tuning by semitones. */
export function ActiveTuningCard({
  onChangeInstrument,
}: {
  onChangeInstrument: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { getInstrumentName } = useInstrumentNames();
  const { formatSigned } = useNumberFormat();
  const summarizeTuning = useTuningSummary();
  const tuning = useAppSelector(selectActiveTuning);
  const transposition = useAppSelector(selectTransposition);
  const [isConfirmingRaise, setIsConfirmingRaise] = useState(false);
  const isOvertight = canBreakStrings(tuning, transposition);

  function handleStep(nextTransposition: number): void {
    if (!isOvertight && canBreakStrings(tuning, nextTransposition)) setIsConfirmingRaise(true);
    else dispatch(setTransposition(nextTransposition));
  }

  return (
    <VStack style={styles.card}>
      <RowGroup>
        <ActionRow
          title={t("instruments.instrument")}
          value={getInstrumentName(getTuningInstrument(tuning))}
          hasChevron
          onPress={onChangeInstrument}
        />
        <ControlRow title={t("instruments.transposition.title")}>
          <Stepper
            {...getTranspositionRange(tuning)}
            name={t("instruments.transposition.name")}
            value={transposition}
            valueLabel={formatSigned(transposition)}
            onChange={handleStep}
          />
        </ControlRow>
        <ValueRow
          title={t("instruments.transposition.notes")}
          value={summarizeTuning(tuning, transposition)}
        />
      </RowGroup>
      {isOvertight && (
        <Notice
          icon={TriangleAlertIcon}
          title={t("instruments.tension.title")}
          message={t("instruments.tension.message")}
        />
      )}
      <OvertightSheet
        isOpen={isConfirmingRaise}
        onConfirm={() => dispatch(setTransposition(transposition + 1))}
        onClose={() => setIsConfirmingRaise(false)}
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
});
