import { groupCourses } from "../music/courses";
import { type Note, parseNote } from "../music/note";

interface StringTuning {
  instrumentId: string;
  notes: string[];
  courseSizes: number[];
}

interface SongSetup {
  tuning: StringTuning;
  capo: number;
}

interface CourseShift {
  from: Note;
  to: Note;
  /** Positive is up, and 0 is unchanged. */
  semitones: number;
}

export type Retune =
  | { type: "none" }
  | { type: "uniform"; semitones: number }
  /** One shift for each course, from the bass side. */
  | { type: "courses"; shifts: CourseShift[] }
  | { type: "full" };

/** What the player does to the instrument between two songs. */
interface Changeover {
  hasInstrumentChange: boolean;
  retune: Retune;
  hasCapoChange: boolean;
}

/** More instructions than this take longer to read than the whole tuning. */
const MAX_LISTED_COURSE_COUNT = 3;

function calculateRetune(from: StringTuning, to: StringTuning): Retune {
  if (from === to) return { type: "none" };
  if (from.courseSizes.join() !== to.courseSizes.join()) return { type: "full" };

  const fromNotes = from.notes.map(parseNote);
  const toNotes = to.notes.map(parseNote);
  const intervals = toNotes.map((note, stringIndex) => note.midi - fromNotes[stringIndex].midi);
  if (intervals.every((semitones) => semitones === 0)) return { type: "none" };
  if (new Set(intervals).size === 1) return { type: "uniform", semitones: intervals[0] };

  const courses = groupCourses(toNotes, to.courseSizes).map((course) => course.stringIndexes);
  const hasSplitCourse = courses.some((stringIndexes) =>
    stringIndexes.some((stringIndex) => intervals[stringIndex] !== intervals[stringIndexes[0]]),
  );
  const shifts = courses.map(([stringIndex]) => ({
    from: fromNotes[stringIndex],
    to: toNotes[stringIndex],
    semitones: intervals[stringIndex],
  }));
  const changedCount = shifts.filter((shift) => shift.semitones !== 0).length;
  return hasSplitCourse || changedCount > MAX_LISTED_COURSE_COUNT
    ? { type: "full" }
    : { type: "courses", shifts };
}

/** An instrument keeps the tuning and capo of its own last song in `earlierSetups`. */
export function calculateChangeover(earlierSetups: SongSetup[], setup: SongSetup): Changeover {
  const lastSetup = earlierSetups.findLast(
    ({ tuning }) => tuning.instrumentId === setup.tuning.instrumentId,
  );
  return {
    hasInstrumentChange: lastSetup !== earlierSetups.at(-1),
    retune: lastSetup ? calculateRetune(lastSetup.tuning, setup.tuning) : { type: "none" },
    hasCapoChange: setup.capo !== (lastSetup?.capo ?? 0),
  };
}

/** Returns the index of each song whose instrument was last played in another tuning. */
export function findRetuneIndexes(setups: SongSetup[]): Set<number> {
  const lastTunings = new Map<string, StringTuning>();
  const indexes = new Set<number>();
  setups.forEach(({ tuning }, index) => {
    const lastTuning = lastTunings.get(tuning.instrumentId) ?? tuning;
    if (calculateRetune(lastTuning, tuning).type !== "none") indexes.add(index);
    lastTunings.set(tuning.instrumentId, tuning);
  });
  return indexes;
}
