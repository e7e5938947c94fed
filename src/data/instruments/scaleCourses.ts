import { createRange } from "@/lib/math";
import { parseNote } from "@/lib/music/note";

const OCTAVES = createRange(0, 9);

/** Returns the courses of a harp or zither. `scale` lists one octave's note names upward from C. */
export function createScaleCourses(
  scale: string,
  lowestNote: string,
  highestNote: string,
  courseSize = 1,
): string {
  const lowestMidi = parseNote(lowestNote).midi;
  const highestMidi = parseNote(highestNote).midi;

  return OCTAVES.flatMap((octave) => scale.split(" ").map((name) => name + octave))
    .filter((note) => parseNote(note).midi >= lowestMidi && parseNote(note).midi <= highestMidi)
    .map((note) =>
      createRange(0, courseSize)
        .map(() => note)
        .join("+"),
    )
    .join(" ");
}
