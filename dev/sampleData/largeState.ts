import { createRange } from "@/lib/math";
import { getLocalDate, shiftDate } from "@/lib/practice/localDate";
import type { RootState } from "@/store/rootReducer";
import type { Song } from "@/store/setlists/schema";
import { MAX_NOTE_LENGTH } from "@/store/setupLog/schema";

import { SAMPLE_GUITARS } from "./guitars";
import { createLargeLibrary, SAMPLE_LIBRARY } from "./setlists";
import { createSampleLog } from "./setupLog";

type LargeState = Pick<RootState, "practiceDays" | "profiles" | "setlists" | "setupLog" | "songs">;

const COUNTS = { guitars: 50, logEntries: 2000, songs: 1000, practiceDays: 3653 };

const UUID_LENGTH = 36;
const LONGEST_NOTE = "".padEnd(MAX_NOTE_LENGTH, "Lowered the bass side a little. ");

function createSampleId(prefix: string, index: number): string {
  return prefix + String(index).padStart(UUID_LENGTH - prefix.length, "0");
}

function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

/** The cost of a search depends on the length of the titles. */
function addSampleTitle(song: Song, index: number): Song {
  const { title } = SAMPLE_LIBRARY.songs[index % SAMPLE_LIBRARY.songs.length];
  return { ...song, title };
}

/** Returns the most data that storage is specified for, with every count multiplied by `scale`. */
export function createLargeState(nowMs: number, scale = 1): LargeState {
  const createIndexes = (count: number): number[] => createRange(0, Math.round(count * scale));
  const sampleGuitars = Object.values(SAMPLE_GUITARS).filter(({ type }) => type === "guitar");
  const sampleLog = createSampleLog("", nowMs);
  const today = getLocalDate(nowMs);

  const guitars = createIndexes(COUNTS.guitars).map((index) => ({
    ...sampleGuitars[index % sampleGuitars.length],
    id: createSampleId("guitar-", index),
    name: `Guitar ${index + 1}`,
    lastRestringAt: shiftDate(today, -index),
  }));
  const logEntries = createIndexes(COUNTS.logEntries).map((index) => ({
    ...sampleLog[index % sampleLog.length],
    id: createSampleId("entry-", index),
    profileId: guitars[Math.floor(index / sampleLog.length) % guitars.length].id,
    note: LONGEST_NOTE,
  }));
  const { songs, setlists } = createLargeLibrary(Math.round(COUNTS.songs * scale));
  const dates = createIndexes(COUNTS.practiceDays).map((index) => shiftDate(today, -index));

  return {
    practiceDays: Object.fromEntries(
      dates.map((date) => [date, { date, minutes: 25, seconds: 30 }]),
    ),
    profiles: indexById(guitars),
    setlists: indexById(setlists),
    setupLog: indexById(logEntries),
    songs: indexById(songs.map(addSampleTitle)),
  };
}
