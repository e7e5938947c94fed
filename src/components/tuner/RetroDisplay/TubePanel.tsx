import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui";
import { useSetting } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useTargetNames } from "@/hooks/useTargetNames";
import { CORNERS, SPACING, TUBE_COLORS } from "@/themes";

import { Accidental } from "../Accidental";
import type { ReadoutProps } from "../displayLayout";
import { FittedDrawing } from "../FittedDrawing";
import { PerdeName } from "../TargetLabel";
import { useTarget } from "../useTunerSelectors";
import { Tube, TUBE_SIZE } from "./Tube";
import { listLetterCharacters } from "./tubeGlyphs";

const SILENT_BRIGHTNESS = 0.45;
const MAX_NAME_FONT_SIZE = 26;

/** One tube for each letter of the name, one for the accidental and one for the octave. */
export function TubePanel({ tuner, lockedTarget }: ReadoutProps): ReactElement {
  const { getName } = useNoteNames();
  const { formatTarget } = useTargetNames();
  const [{ width }, handleLayout] = useLayoutSize(TUBE_SIZE);
  const soundingTarget = useTarget(tuner);
  const target = soundingTarget ?? lockedTarget;
  const degree = target?.degree;
  const name = target && getName(degree ? { midi: degree.naturalMidi } : target.note);
  const letters = listLetterCharacters(name?.base ?? "", useSetting("noteNames"));
  const brightness = soundingTarget ? 1 : SILENT_BRIGHTNESS;
  // A perde's name gives its octave, and the written octave is not the sounding one.
  const isPerde = degree?.tradition === "turkish";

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
        <Tube character={name && !isPerde ? String(name.octave) : ""} {...tubeProps} />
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
      <FittedDrawing size={{ ...TUBE_SIZE, width: (letters.length + 2) * TUBE_SIZE.width }}>
        {renderTubes}
      </FittedDrawing>
      {isPerde && (
        <View style={styles.nameplate}>
          <PerdeName
            step={degree.step}
            fontSize={Math.min(MAX_NAME_FONT_SIZE, 0.09 * width)}
            color="label"
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, padding: SPACING.md, backgroundColor: TUBE_COLORS.recess },
  tubes: { flexDirection: "row" },
  accidental: { color: TUBE_COLORS.core, textShadowColor: TUBE_COLORS.glow, textShadowRadius: 8 },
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
