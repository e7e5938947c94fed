import CheckIcon from "lucide-react-native/icons/check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { GlossaryLinks } from "@/components/glossary/GlossaryLinks";
import { TuningPickerSheet } from "@/components/instruments/TuningPickerSheet";
import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import {
  Button,
  Chip,
  HStack,
  RowGroup,
  Sheet,
  Text,
  useShowToast,
  ValueRow,
} from "@/components/ui";
import { BreakWarning } from "@/components/workshop/BreakWarning";
import { GuitarGate } from "@/components/workshop/GuitarGate";
import { useSaveToolResult } from "@/components/workshop/useSaveToolResult";
import { filterGuitarTunings } from "@/data/guitarTunings";
import { createStringing } from "@/data/strings/unitWeights";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { useUnits } from "@/hooks/useUnits";
import { parseNote } from "@/lib/music/note";
import { formatGaugeRange, type GuitarString, packStrings } from "@/lib/strings/gauge";
import { formatGaugeSet } from "@/lib/strings/gaugeSet";
import { calculateTensions, calculateTotalTensionKg } from "@/lib/strings/tension";
import type { Guitar } from "@/store/profiles/selectors";
import { updateProfile } from "@/store/profiles/slice";
import { selectOfferedTunings, selectTuningById } from "@/store/tuning/selectors";

import { GaugeForm } from "./GaugeForm";
import { GaugeSuggestion, LoadNotice } from "./TensionAdvice";
import { TensionCard } from "./TensionCard";

export function StringTensionScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <GuitarGate title={t("tension.title")}>
      {(guitar) => <StringTension guitar={guitar} />}
    </GuitarGate>
  );
}

function StringTension({ guitar }: { guitar: Guitar }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { getTuningName } = useInstrumentNames();
  const { formatLength } = useUnits();
  const { saveLabel, saveResult } = useSaveToolResult(guitar.id, "stringTension");
  const current = createStringing(guitar);
  const [tuningId, setTuningId] = useState(guitar.tuning.id);
  const [strings, setStrings] = useState(current.strings);
  const [openSheet, setOpenSheet] = useState<"tuning" | "gauges" | null>(null);
  const offeredTunings = useAppSelector(selectOfferedTunings);
  const tuning = useAppSelector((state) => selectTuningById(state, tuningId)) ?? guitar.tuning;

  const trial = { ...current, strings, tuning, notes: tuning.notes.map(parseNote) };
  const gaugeText = formatGaugeSet(strings, trial);
  const hasChanges =
    tuningId !== guitar.tuning.id || gaugeText !== formatGaugeSet(current.strings, trial);
  const closeSheet = (): void => setOpenSheet(null);

  function tryStrings(nextStrings: GuitarString[]): void {
    setStrings(nextStrings);
    closeSheet();
  }

  function resetTrial(): void {
    setTuningId(guitar.tuning.id);
    setStrings(current.strings);
  }

  function applyTrial(): void {
    dispatch(updateProfile({ id: guitar.id, tuningId, ...packStrings(strings) }));
    showToast({ icon: CheckIcon, message: t("tension.applied", { name: guitar.name }) });
  }

  const footer = hasChanges ? (
    <HStack align="stretch">
      <Button isFlexible variant="secondary" label={t("tension.reset")} onPress={resetTrial} />
      <Button isFlexible label={t("tension.apply")} onPress={applyTrial} />
    </HStack>
  ) : (
    <Button
      label={saveLabel}
      onPress={() => saveResult({ totalTensionKg: calculateTotalTensionKg(current) })}
    />
  );

  return (
    <StackScreen
      title={t("tension.title")}
      tour={{ id: "StringTension", steps: t("tension.tour", { returnObjects: true }) }}
      footer={footer}
    >
      <TourTarget name="trial">
        <HStack isWrapping>
          <Chip
            label={t("tension.tuningChip", { name: getTuningName(tuning) })}
            hasChevron
            onPress={() => setOpenSheet("tuning")}
          />
          <Chip
            label={t("tension.setChip", { name: formatGaugeRange(packStrings(strings).gauges) })}
            hasChevron
            onPress={() => setOpenSheet("gauges")}
          />
        </HStack>
      </TourTarget>
      <BreakWarning tensions={calculateTensions(trial)} />
      <LoadNotice direction="higher" current={current} trial={trial} />
      <TensionCard stringing={trial} baseline={hasChanges ? current : undefined} />
      <GaugeSuggestion current={current} trial={trial} onTry={setStrings} />
      <LoadNotice direction="lower" current={current} trial={trial} />
      <RowGroup>
        <ValueRow title={t("guitars.instrument")} value={guitar.name} />
        <ValueRow
          title={t("guitars.scale.label")}
          value={formatLength(guitar.scaleLengthMm, "scale")}
        />
        <ValueRow
          title={t("guitars.material")}
          value={t(`guitars.materials.${guitar.stringMaterial}`)}
        />
      </RowGroup>
      <Text variant="caption" color="secondaryLabel" isCentered>
        {t("tension.estimate")}
      </Text>
      <GlossaryLinks termIds={["tension", "gauge", "scaleLength"]} />
      <TuningPickerSheet
        isOpen={openSheet === "tuning"}
        tunings={filterGuitarTunings(offeredTunings, guitar)}
        selectedId={tuningId}
        onSelect={({ id }) => setTuningId(id)}
        onClose={closeSheet}
      />
      <Sheet isOpen={openSheet === "gauges"} title={t("tension.trySet")} onClose={closeSheet}>
        <GaugeForm initialText={gaugeText} context={trial} onSubmit={tryStrings} />
      </Sheet>
    </StackScreen>
  );
}
