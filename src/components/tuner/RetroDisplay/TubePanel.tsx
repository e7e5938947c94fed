import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FittedDrawing } from "@/components/drawing/FittedDrawing";
import { Card } from "@/components/ui";
import { useSetting } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useTargetNames } from "@/hooks/useTargetNames";
import { CORNERS, SPACING, TUBE_COLORS } from "@/themes";

import { Accidental } from "../Accidental";
import type { ReadoutProps } from "../displayLayout";
import { PerdeName } from "../TargetLabel";
import { useTarget } from "../useTunerSelectors";
import { Tube, TUBE_SIZE } from "./Tube";
import { listLetterCharacters } from "./tubeGlyphs";

const SILENT_BRIGHTNESS = 0.45;
const MAX_NAME_FONT_SIZE = 26;

/** A panel that is wider than this has room for a perde's name beside the tubes. */
const MIN_ROW_ASPECT_RATIO = 1.8;

/** One tube for each letter of the name, one for the accidental and one for the octave. */
export function TubePanel({ tuner, lockedTarget }: ReadoutProps): ReactElement {
  const { getName } = useNoteNames();
  const { formatTarget } = useTargetNames();
  const [{ width, height }, handleLayout] = useLayoutSize(TUBE_SIZE);
  const soundingTarget = useTarget(tuner);
  const target = soundingTarget ?? lockedTarget;
  const degree = target?.degree;
  const name = target && getName(degree ? { midi: degree.naturalMidi } : target.note);
  const letters = listLetterCharacters(name?.base ?? "", useSetting("noteNames"));
  const brightness = soundingTarget ? 1 : SILENT_BRIGHTNESS;
  // A perde's name gives its octave, and the written octave is not the sounding one.
  const isPerde = degree?.tradition === "turkish";
  const tubeCount = letters.length + (isPerde ? 1 : 2);
  const isRow = width > MIN_ROW_ASPECT_RATIO * height;

  function renderTubes(scale: number): ReactElement {
    const tubeProps = { scale, brightness };
    return (
      <View style={styles.tubes}>
        {letters.map((letter, tubeIndex) => (
          <Tube key={tubeIndex} character={letter} {...tubeProps} />
        ))}
        <Tube character={name?.accidental ?? ""} {...tubeProps}>
          {degree && degree.accidentalSteps !== 0 && (
            <Accidental degree={degree} fontSize={140 * scale} style={styles.accidental} />
          )}
        </Tube>
        {!isPerde && <Tube character={name ? String(name.octave) : ""} {...tubeProps} />}
      </View>
    );
  }

  return (
    <Card
      testID="tuner-note"
      accessible={target !== undefined}
      aria-label={target && formatTarget(target)}
      onLayout={handleLayout}
      style={styles.panel}
    >
      <FittedDrawing size={{ ...TUBE_SIZE, width: tubeCount * TUBE_SIZE.width }}>
        {renderTubes}
      </FittedDrawing>
      {isPerde && (
        <View style={isRow ? styles.nameColumn : styles.nameplate}>
          <PerdeName
            step={degree.step}
            fontSize={Math.min(MAX_NAME_FONT_SIZE, (isRow ? 0.055 : 0.09) * width)}
            color="label"
            maxLineCount={isRow ? 3 : 1}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: "center",
    flex: 1,
    flexDirection: "row",
    padding: SPACING.sm,
    backgroundColor: TUBE_COLORS.recess,
  },
  tubes: { flexDirection: "row" },
  accidental: { color: TUBE_COLORS.core, textShadowColor: TUBE_COLORS.glow, textShadowRadius: 8 },
  nameColumn: { width: "42%", alignItems: "center", justifyContent: "center" },
  nameplate: {
    ...CORNERS.sm,
    position: "absolute",
    bottom: SPACING.xs,
    alignSelf: "center",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderWidth: 1,
    borderColor: TUBE_COLORS.glassEdge,
    backgroundColor: TUBE_COLORS.recess,
  },
});
