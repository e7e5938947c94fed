import { type ReactElement, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";

import { TuningPickerSheet } from "@/components/instruments/TuningPickerSheet";
import { TourTarget } from "@/components/tour";
import {
  ActionRow,
  ControlRow,
  RowGroup,
  Section,
  SegmentedRow,
  Stepper,
  ValueRow,
  VStack,
  type TextFieldHandle,
} from "@/components/ui";
import { BreakWarning } from "@/components/workshop/BreakWarning";
import { GaugeField } from "@/components/workshop/GaugeField";
import { filterGuitarTunings } from "@/data/guitarTunings";
import { createStringing } from "@/data/strings/unitWeights";
import { useAppSelector } from "@/hooks/useAppStore";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { STRING_MATERIALS } from "@/lib/setup/guitar";
import { packStrings } from "@/lib/strings/gauge";
import { parseGaugeSet } from "@/lib/strings/gaugeSet";
import { calculateTensions, type StringTension } from "@/lib/strings/tension";
import { STRING_COUNT_RANGE } from "@/store/profiles/slice";
import { selectOfferedTunings } from "@/store/tuning/selectors";

import { type Draft, type DraftProps, getGaugeContext, parseDraftScale } from "./draft";

/** Returns no tensions while the scale or the gauges are invalid. */
function calculateDraftTensions(draft: Draft): StringTension[] {
  const context = getGaugeContext(draft);
  const scale = parseDraftScale(draft);
  const set = parseGaugeSet(draft.gaugeText, context);
  if (scale.status !== "parsed" || set.status !== "parsed") return [];
  return calculateTensions(
    createStringing({ ...context, ...packStrings(set.strings), scaleLengthMm: scale.lengthMm }),
  );
}

interface StringsSectionProps extends DraftProps {
  isSubmitted: boolean;
  gaugesRef: Ref<TextFieldHandle>;
}

export function StringsSection({
  draft,
  onChange,
  isSubmitted,
  gaugesRef,
}: StringsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstrumentAndTuning } = useInstrumentNames();
  const offeredTunings = useAppSelector(selectOfferedTunings);
  const [isTuningOpen, setIsTuningOpen] = useState(false);

  return (
    <Section title={t("guitars.strings")}>
      <VStack gap="lg">
        <RowGroup>
          <ControlRow title={t("guitars.stringCount")}>
            <Stepper
              name={t("guitars.stringCount")}
              value={draft.stringCount}
              {...STRING_COUNT_RANGE}
              onChange={(stringCount) => onChange({ stringCount })}
            />
          </ControlRow>
          <ActionRow
            title={t("guitars.tuning")}
            value={formatInstrumentAndTuning(draft.tuning)}
            hasChevron
            onPress={() => setIsTuningOpen(true)}
          />
          {draft.style === "classical" ? (
            <ValueRow title={t("guitars.material")} value={t("guitars.nylonOnly")} />
          ) : (
            <SegmentedRow
              title={t("guitars.material")}
              options={STRING_MATERIALS.map((value) => ({
                value,
                label: t(`guitars.materials.${value}`),
              }))}
              value={draft.stringMaterial}
              onChange={(stringMaterial) => onChange({ stringMaterial })}
            />
          )}
        </RowGroup>
        <TourTarget name="gauges">
          <GaugeField
            ref={gaugesRef}
            text={draft.gaugeText}
            onChangeText={(gaugeText) => onChange({ gaugeText })}
            context={getGaugeContext(draft)}
            isSubmitted={isSubmitted}
          />
        </TourTarget>
        <BreakWarning tensions={calculateDraftTensions(draft)} />
      </VStack>
      <TuningPickerSheet
        isOpen={isTuningOpen}
        tunings={filterGuitarTunings(offeredTunings, draft)}
        selectedId={draft.tuning.id}
        onSelect={(tuning) => onChange({ tuning })}
        onClose={() => setIsTuningOpen(false)}
      />
    </Section>
  );
}
