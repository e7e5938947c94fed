import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getPerde } from "@/data/makams";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import type { MakamDegree } from "@/lib/music/makam";
import type { Target } from "@/lib/tuner/targets";
import type { ColorName } from "@/themes";

import { HStack, Text } from "../ui";
import { DegreeLabel } from "./DegreeLabel";
import { NoteLabel } from "./NoteLabel";

const OCTAVE_SCALE = 0.28;

interface LabelStyle {
  fontSize: number;
  color: ColorName;
}

/** The large name of a target: a note, a perde or a maqam's note. */
export function TargetLabel({
  target: { note, degree },
  ...style
}: LabelStyle & { target: Target }): ReactElement {
  if (degree?.tradition === "turkish") return <PerdeLabel degree={degree} {...style} />;
  if (degree) return <QuarterToneLabel degree={degree} {...style} />;
  return (
    <NoteLabel note={note} octaveColor="secondaryLabel" octaveScale={OCTAVE_SCALE} {...style} />
  );
}

function PerdeLabel({
  degree,
  fontSize,
  color,
}: LabelStyle & { degree: MakamDegree }): ReactElement {
  return (
    <View style={styles.perde}>
      <DegreeLabel degree={degree} fontSize={0.52 * fontSize} color={color} />
      <PerdeName step={degree.step} fontSize={0.29 * fontSize} color={color} />
    </View>
  );
}

/** Outside the named octaves, the name is followed by its distance: "rast −1 oct". */
export function PerdeName({
  step,
  fontSize,
  color,
  maxLineCount = 1,
}: LabelStyle & { step: number; maxLineCount?: number }): ReactElement {
  const { t } = useTranslation();
  const { formatSigned } = useNumberFormat();
  const { name, octaveOffset } = getPerde(step);

  return (
    <Text
      color={color}
      isCentered
      numberOfLines={maxLineCount}
      maxFontSizeMultiplier={1}
      style={[styles.name, { fontSize }]}
    >
      {name}
      {octaveOffset !== 0 && (
        <Text
          color="secondaryLabel"
          maxFontSizeMultiplier={1}
          style={[styles.name, { fontSize: 0.55 * fontSize }]}
        >
          {` ${t("scale.octaveOffset", { value: formatSigned(octaveOffset) })}`}
        </Text>
      )}
    </Text>
  );
}

function QuarterToneLabel({
  degree,
  fontSize,
  color,
}: LabelStyle & { degree: MakamDegree }): ReactElement {
  const { octave } = useNoteNames().getName({ midi: degree.naturalMidi });
  const letterFontSize = 0.8 * fontSize;
  const octaveStyle = { fontSize: OCTAVE_SCALE * fontSize, marginTop: 0.47 * letterFontSize };

  return (
    <HStack gap="xxs">
      <DegreeLabel degree={degree} fontSize={letterFontSize} color={color} />
      <Text color="secondaryLabel" maxFontSizeMultiplier={1} style={[styles.name, octaveStyle]}>
        {octave}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  perde: { alignItems: "center" },
  name: { fontWeight: "600" },
});
