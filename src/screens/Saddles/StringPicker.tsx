import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StringButton } from "@/components/tuner/StringButton";
import { StringOrderRow } from "@/components/workshop/StringOrderRow";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { clamp } from "@/lib/math";
import type { Note } from "@/lib/music/note";
import { CORNERS, createStylesHook, MIN_TARGET_SIZE, SPACING } from "@/themes";

import type { SaddleChecks } from "./useSaddleChecks";

const MAX_BUTTON_SIZE = 52;
const TYPICAL_SIZE = { width: 358, height: MAX_BUTTON_SIZE };

/** A button per string, in as few equal rows as fit. */
export function StringPicker({
  notes,
  checks,
}: {
  notes: Note[];
  checks: SaddleChecks;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ width }, handleLayout] = useLayoutSize(TYPICAL_SIZE);
  const rowCount = Math.ceil((notes.length * (MIN_TARGET_SIZE + SPACING.xs)) / width);
  const columnWidth = Math.floor(width / Math.ceil(notes.length / rowCount));
  const size = clamp(columnWidth - SPACING.sm, MIN_TARGET_SIZE, MAX_BUTTON_SIZE);

  return (
    <StringOrderRow isWrapping justify="center" onLayout={handleLayout} style={styles.picker}>
      {checks.movesMm.map((moveMm, stringIndex) => {
        const needsMove = moveMm !== null && moveMm !== 0;
        return (
          <View key={stringIndex} style={[styles.column, { width: columnWidth }]}>
            <View>
              <StringButton
                note={notes[stringIndex]}
                stringNumber={notes.length - stringIndex}
                size={size}
                isSelected={stringIndex === checks.stringIndex}
                isTuned={moveMm === 0}
                accessibilityHint={needsMove ? t("saddles.needsMove") : undefined}
                onPress={() => checks.selectString(stringIndex)}
              />
              {needsMove && <View style={styles.badge} />}
            </View>
          </View>
        );
      })}
    </StringOrderRow>
  );
}

const useStyles = createStylesHook((palette) => ({
  picker: { gap: 0, marginVertical: -SPACING.xs },
  column: { alignItems: "center", paddingVertical: SPACING.xs },
  badge: {
    ...CORNERS.full,
    position: "absolute",
    top: 0,
    right: 0,
    width: 15,
    height: 15,
    borderWidth: 2,
    borderColor: palette.background,
    backgroundColor: palette.outOfTune,
    pointerEvents: "none",
  },
}));
