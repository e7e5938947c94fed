import type { ReactElement, ReactNode } from "react";

import { HStack, type Option, type SingleChoiceProps, Touchable } from "@/components/ui";
import { type ColorName, CORNERS, createStylesHook, MIN_TARGET_SIZE } from "@/themes";

interface NoteGridProps extends SingleChoiceProps<number> {
  renderLabel: (option: Option<number>, color: ColorName) => ReactNode;
}

/** One choice among the twelve notes of an octave, in two rows. */
export function NoteGrid({ options, value, onChange, renderLabel }: NoteGridProps): ReactElement {
  const styles = useStyles();

  return (
    <HStack gap="xs" isWrapping>
      {options.map((option) => (
        <Touchable
          key={option.value}
          accessibilityLabel={option.label}
          aria-selected={option.value === value}
          hasHaptic
          onPress={() => onChange(option.value)}
          style={[styles.note, option.value === value && styles.selected]}
        >
          {renderLabel(option, option.value === value ? "background" : "label")}
        </Touchable>
      ))}
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  note: {
    ...CORNERS.full,
    flexBasis: "15%",
    flexGrow: 1,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.label, backgroundColor: palette.label },
}));
