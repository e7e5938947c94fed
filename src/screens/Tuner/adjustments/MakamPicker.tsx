import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NoteGrid } from "@/components/pitchSystem/NoteGrid";
import { DegreeLabel } from "@/components/tuner/DegreeLabel";
import { Card, Chip, ChipGroup, HStack, Section, Text } from "@/components/ui";
import { AHENK_IDS, AHENKS, MAKAMS, PERDE_STEPS } from "@/data/makams";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch, useAppSelector, useSetting } from "@/hooks/useAppStore";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useProGate } from "@/hooks/useProGate";
import { useTargetNames } from "@/hooks/useTargetNames";
import { createRange } from "@/lib/math";
import {
  calculateStepHz,
  listDegrees,
  type MakamDegree,
  type MakamScale,
  type Tradition,
  transposeMaqam,
} from "@/lib/music/makam";
import { calculateNearestMidi } from "@/lib/music/note";
import { selectMakamScale } from "@/store/scale/selectors";
import { MAQAM_SHIFT_RANGE_SEMITONES, setMakam, updateScale } from "@/store/scale/slice";

const SHIFTS_SEMITONES = createRange(
  MAQAM_SHIFT_RANGE_SEMITONES.minimum,
  MAQAM_SHIFT_RANGE_SEMITONES.maximum + 1,
);

export function MakamPicker({ tradition }: { tradition: Tradition }): ReactElement {
  const dispatch = useAppDispatch();
  const { runWithPro } = useProGate();
  const scale = useAppSelector(selectMakamScale);
  const PitchPicker = tradition === "turkish" ? AhenkPicker : TonicPicker;

  return (
    <>
      <HStack isWrapping>
        {MAKAMS.filter((makam) => makam.tradition === tradition).map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === scale?.makam.id}
            onPress={() => runWithPro("makam", () => dispatch(setMakam(id)))}
          />
        ))}
      </HStack>
      {scale?.makam.tradition === tradition && <PitchPicker scale={scale} />}
    </>
  );
}

function AhenkPicker({ scale }: { scale: MakamScale }): ReactElement {
  const { t } = useTranslation();
  const { formatPitchClass } = useNoteNames();
  const dispatch = useAppDispatch();
  const ahenkId = useAppSelector((state) => state.scale.ahenkId);
  const rastMidi = calculateNearestMidi(
    calculateStepHz(PERDE_STEPS.rast, scale),
    scale.referenceHz,
  );
  const detail = t("scale.ahenkDetail", { note: formatPitchClass({ midi: rastMidi }) });
  useChangeAnnouncement(detail);

  return (
    <Section title={t("scale.ahenk")}>
      <ChipGroup
        options={AHENK_IDS.map((value) => ({ value, label: AHENKS[value].name }))}
        value={ahenkId}
        onChange={(value) => dispatch(updateScale({ ahenkId: value }))}
      />
      <Text variant="callout" color="secondaryLabel" isCentered>
        {detail}
      </Text>
    </Section>
  );
}

function TonicPicker({ scale }: { scale: MakamScale }): ReactElement {
  const { t } = useTranslation();
  const { formatDegree } = useTargetNames();
  const dispatch = useAppDispatch();
  const previewFontSize = useSetting("noteNames") === "solfege" ? 14 : 22;
  const activeShiftSemitones = useAppSelector((state) => state.scale.maqamShiftSemitones);

  function getTonic(shiftSemitones: number): MakamDegree {
    return listDegrees(transposeMaqam(scale.makam, shiftSemitones - activeShiftSemitones))[0];
  }

  return (
    <>
      <Section title={t("scale.arabic.tonic")}>
        <NoteGrid
          options={SHIFTS_SEMITONES.map((value) => ({
            value,
            label: formatDegree(getTonic(value)),
          }))}
          value={activeShiftSemitones}
          onChange={(value) => dispatch(updateScale({ maqamShiftSemitones: value }))}
          renderLabel={({ value }, color) => (
            <DegreeLabel degree={getTonic(value)} fontSize={14} color={color} />
          )}
        />
      </Section>
      <Card>
        <HStack gap="xxs" justify="space-between">
          {listDegrees(scale.makam).map((degree) => (
            <View key={degree.step} accessible aria-label={formatDegree(degree)}>
              <DegreeLabel degree={degree} fontSize={previewFontSize} color="label" />
            </View>
          ))}
        </HStack>
        <Text variant="callout" color="secondaryLabel" isCentered>
          {t("scale.usualTonic", { name: scale.makam.name, note: formatDegree(getTonic(0)) })}
        </Text>
      </Card>
    </>
  );
}
