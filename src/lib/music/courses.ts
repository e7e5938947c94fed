import { createRange } from "../math";
import { calculateSum } from "../statistics";
import type { Note } from "./note";

/** The strings of one course that sound the same note. */
export interface Unison {
  note: Note;
  stringIndexes: number[];
}

/** Strings that are played together. Most instruments have one string in each course. */
export interface Course {
  /** As players count: 1 is the treble side. */
  courseNumber: number;
  stringIndexes: number[];
  /** One for each distinct note, so an octave string has its own. */
  unisons: Unison[];
}

/** Groups one note for each physical string into courses, from the bass side. */
export function groupCourses(notes: Note[], courseSizes: number[]): Course[] {
  return courseSizes.map((courseSize, courseIndex) => {
    const firstIndex = calculateSum(courseSizes.slice(0, courseIndex));
    const stringIndexes = createRange(firstIndex, firstIndex + courseSize);
    const midiNumbers = new Set(stringIndexes.map((index) => notes[index].midi));
    const unisons = [...midiNumbers].map((midi) => {
      const unisonIndexes = stringIndexes.filter((index) => notes[index].midi === midi);
      return { note: notes[unisonIndexes[0]], stringIndexes: unisonIndexes };
    });
    return { courseNumber: courseSizes.length - courseIndex, stringIndexes, unisons };
  });
}
