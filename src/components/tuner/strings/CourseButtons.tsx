import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSetting } from "@/hooks/useAppStore";
import { useObservableSelector } from "@/hooks/useObservable";
import type { Course, Unison } from "@/lib/music/courses";
import { CORNERS, createStylesHook } from "@/themes";

import { StringButton } from "../StringButton";
import type { StringSelectorProps } from "./types";
import { useTunedMidiNumbers } from "./useStringState";

interface CourseButtonsProps extends StringSelectorProps {
  course: Course;
  buttonSize: number;
}

/** One button for each distinct note of a course, joined by a capsule. A tap locks the note. */
export function CourseButtons(props: CourseButtonsProps): ReactElement {
  const styles = useStyles();
  const isMirrored = useSetting("isLeftHanded");
  const { unisons } = props.course;

  return (
    <View
      style={[styles.course, unisons.length > 1 && styles.capsule, isMirrored && styles.mirrored]}
    >
      {unisons.map((unison) => (
        <UnisonButton key={unison.stringIndexes[0]} {...props} unison={unison} />
      ))}
    </View>
  );
}

function UnisonButton({
  unison: { note, stringIndexes },
  ...props
}: CourseButtonsProps & { unison: Unison }): ReactElement {
  const { t } = useTranslation();
  const { tuner, course, buttonSize, lockedStringIndex, onLockChange } = props;
  const isSounding = useObservableSelector(
    tuner,
    ({ reading }) => reading?.target.note.midi === note.midi && reading.target.stringIndex !== null,
  );
  const isTuned = useTunedMidiNumbers(props).includes(note.midi);
  const isLocked = stringIndexes.some((stringIndex) => stringIndex === lockedStringIndex);

  return (
    <StringButton
      note={note}
      stringNumber={course.courseNumber}
      unisonCount={stringIndexes.length}
      size={buttonSize}
      isSelected={lockedStringIndex === null ? isSounding : isLocked}
      isTuned={isTuned}
      isLocked={isLocked}
      accessibilityHint={t(isLocked ? "tuner.string.unlockHint" : "tuner.string.lockHint")}
      onPress={() => onLockChange(isLocked ? null : stringIndexes[0])}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  course: { ...CORNERS.full, flexDirection: "row" },
  capsule: { backgroundColor: palette.highlight },
  mirrored: { flexDirection: "row-reverse" },
}));
