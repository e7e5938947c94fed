import { parseNote } from "@/lib/music/note";

import type { Instrument, InstrumentFamily, InstrumentShape, LocalizedName, Tuning } from "./types";

/** `courses` run from the bass side, and `+` joins the strings of one course: `"E3+E2 A3+A2"`. */
type TuningDefinition = [courses: string, name?: string, turkishName?: string];

interface InstrumentDefinition extends LocalizedName {
  id: string;
  aliases?: string[];
  shape?: InstrumentShape;
  hasCapo?: boolean;
  writtenOffsetSemitones?: number;
  isFree?: boolean;
  /** A tuning's id is `<instrument id>-<key>`. A tuning without a name is the standard one. */
  tunings: Record<string, TuningDefinition>;
}

export const NO_STRINGS: Record<string, TuningDefinition> = {
  standard: ["", "All notes", "Tüm notalar"],
};

const STANDARD_NAME: LocalizedName = { name: "Standard", turkishName: "Standart" };

export function defineFamily(
  defaults: { family: InstrumentFamily; shape: InstrumentShape; hasCapo: boolean },
  definitions: InstrumentDefinition[],
): Instrument[] {
  return definitions.map(({ isFree, tunings: tuningDefinitions, ...definition }) => {
    const pro = !isFree;
    const tunings = Object.entries(tuningDefinitions).map(
      ([key, [courses, name, turkishName]]): Tuning => ({
        id: `${definition.id}-${key}`,
        instrumentId: definition.id,
        ...(name === undefined ? STANDARD_NAME : { name, turkishName }),
        ...parseCourses(courses),
        pro,
      }),
    );
    const strings = tunings[0].notes.map(parseNote);
    return { aliases: [], ...defaults, ...definition, strings, tunings, pro };
  });
}

function parseCourses(text: string): Pick<Tuning, "notes" | "courseSizes"> {
  const courses = (text.match(/\S+/g) ?? []).map((course) => course.split("+"));
  return { notes: courses.flat(), courseSizes: courses.map((course) => course.length) };
}
