import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Chip, HStack, Section, Text, VStack } from "@/components/ui";
import { TEMPERAMENT_IDS, type TemperamentId } from "@/data/temperaments";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useProGate } from "@/hooks/useProGate";
import { PITCH_CLASSES } from "@/lib/music/pitchSystem";
import { selectMakamScale, selectPitchSystem, selectTemperamentId } from "@/store/scale/selectors";
import { setTemperament, updateScale } from "@/store/scale/slice";
import { MAX_FONT_SCALE } from "@/themes";

import { NoteGrid } from "./NoteGrid";
import { OffsetChart } from "./OffsetChart";

export function TemperamentPicker(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runWithPro } = useProGate();
  const temperamentId = useAppSelector(selectTemperamentId);
  const isMakamMode = useAppSelector(selectMakamScale) !== null;

  function chooseTemperament(id: TemperamentId): void {
    if (id === "equal") dispatch(setTemperament(id));
    else runWithPro("temperaments", () => dispatch(setTemperament(id)));
  }

  return (
    <>
      <HStack isWrapping>
        {TEMPERAMENT_IDS.map((id) => (
          <Chip
            key={id}
            label={t(`scale.temperaments.${id}.shortName`)}
            isSelected={!isMakamMode && id === temperamentId}
            onPress={() => chooseTemperament(id)}
          />
        ))}
      </HStack>
      {!isMakamMode && (
        <Card>
          <VStack gap="xxs">
            <Text variant="bodyStrong">{t(`scale.temperaments.${temperamentId}.name`)}</Text>
            <Text variant="callout" color="secondaryLabel">
              {t(`scale.temperaments.${temperamentId}.detail`)}
            </Text>
          </VStack>
          <OffsetChart />
        </Card>
      )}
      {temperamentId !== "equal" && <RootPicker />}
    </>
  );
}

function RootPicker(): ReactElement {
  const { t } = useTranslation();
  const { formatPitchClass } = useNoteNames();
  const dispatch = useAppDispatch();
  const { rootPitchClass } = useAppSelector(selectPitchSystem);

  return (
    <Section title={t("scale.root")}>
      <NoteGrid
        options={PITCH_CLASSES.map((value) => ({
          value,
          label: formatPitchClass({ midi: value }),
        }))}
        value={rootPitchClass}
        onChange={(value) => dispatch(updateScale({ rootPitchClass: value }))}
        renderLabel={({ label }, color) => (
          <Text
            variant="calloutStrong"
            color={color}
            maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
          >
            {label}
          </Text>
        )}
      />
    </Section>
  );
}
