import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Tuning } from "@/data/instruments";
import { findOvertightStrings, STRING_MIDI_RANGE } from "@/data/instruments/pitchLimits";
import { useNoteNames } from "@/hooks/useNoteNames";
import { groupCourses } from "@/lib/music/courses";
import { parseNote } from "@/lib/music/note";
import { serializeNote } from "@/lib/music/serializeNote";

import { Button, ControlRow, RowGroup, Stepper } from "../ui";

interface NoteSteppersProps {
  /** Fixes the rows, so that they do not regroup while a note passes its neighbour's. */
  source: Tuning;
  notes: string[];
  onChange: (notes: string[]) => void;
}

/** A stepper for each string. Unison strings share one until the player separates them. */
export function NoteSteppers({ source, notes, onChange }: NoteSteppersProps): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const [areUnisonsSeparate, setAreUnisonsSeparate] = useState(false);
  const sourceNotes = source.notes.map(parseNote);
  const currentNotes = notes.map(parseNote);
  const overtightIndexes = findOvertightStrings(source, currentNotes);

  const rows = groupCourses(sourceNotes, source.courseSizes).flatMap((course) => {
    const indexGroups = areUnisonsSeparate
      ? course.stringIndexes.map((index) => [index])
      : course.unisons.map((unison) => unison.stringIndexes);
    return indexGroups.map((stringIndexes, position) => ({
      stringIndexes,
      title: t(
        indexGroups.length === 1 ? "instruments.custom.string" : "instruments.custom.courseString",
        { number: course.courseNumber, position: position + 1, total: indexGroups.length },
      ),
    }));
  });

  function setMidi(stringIndexes: number[], midi: number): void {
    const sourceNote = sourceNotes[stringIndexes[0]];
    const spelling = midi < sourceNote.midi ? "flat" : "sharp";
    const text = serializeNote(midi === sourceNote.midi ? sourceNote : { midi, spelling });
    onChange(notes.map((note, index) => (stringIndexes.includes(index) ? text : note)));
  }

  return (
    <>
      <RowGroup>
        {rows.map(({ title, stringIndexes }) => {
          const [firstIndex] = stringIndexes;
          const isOvertight = overtightIndexes.includes(firstIndex);
          return (
            <ControlRow
              key={firstIndex}
              title={title}
              subtitle={isOvertight ? t("instruments.tension.mayBreak") : undefined}
              icon={isOvertight ? TriangleAlertIcon : undefined}
              color={isOvertight ? "warning" : "label"}
            >
              <Stepper
                {...STRING_MIDI_RANGE}
                name={title}
                value={currentNotes[firstIndex].midi}
                valueLabel={formatNote(currentNotes[firstIndex])}
                onChange={(midi) => setMidi(stringIndexes, midi)}
              />
            </ControlRow>
          );
        })}
      </RowGroup>
      {rows.length < notes.length && (
        <Button
          variant="plain"
          isCompact
          label={t("instruments.custom.separateUnisons")}
          onPress={() => setAreUnisonsSeparate(true)}
        />
      )}
    </>
  );
}
