import { createSelector } from "@reduxjs/toolkit";
import { millisecondsInHour } from "date-fns/constants";

import { CHROMATIC, type Tuning } from "@/data/instruments";

import { selectIsPro } from "../entitlement/selectors";
import type { RootState } from "../rootReducer";
import { selectTuningsById } from "../tuning/selectors";
import type { Setlist, Song } from "./schema";

/** Covers an interval or a recharge, and ends before the next day's practice. */
const MAX_INTERRUPTION_MS = 6 * millisecondsInHour;

/** One occurrence of a song in a setlist. */
export interface SetlistEntry {
  /** Unique in the setlist, also for a song that occurs twice. */
  id: string;
  /** The index in `songIds`. */
  storedIndex: number;
  song: Song;
  tuning: Tuning;
  capo: number;
}

/** Newest first. */
export const selectSetlists = createSelector([(state: RootState) => state.setlists], (setlists) =>
  Object.values(setlists).sort((first, second) => second.createdAtMs - first.createdAtMs),
);

export function selectSetlist(state: RootState, setlistId: string): Setlist | undefined {
  return selectSetlists(state).find(({ id }) => id === setlistId);
}

/** Returns the songs of `songIds` that no setlist refers to. */
export function selectOrphanedSongs(state: RootState, songIds: string[]): Song[] {
  const usedIds = new Set(selectSetlists(state).flatMap((setlist) => setlist.songIds));
  return songIds.filter((id) => !usedIds.has(id)).flatMap((id) => state.songs[id] ?? []);
}

function selectLastPlayedSetlist(state: RootState): Setlist | undefined {
  const setlists = selectSetlists(state);
  const latestMs = Math.max(...setlists.map(({ playedAtMs }) => playedAtMs ?? 0));
  return setlists.find(({ playedAtMs }) => playedAtMs === latestMs);
}

/**
 * Leaves out a song whose stored record is unreadable. A song whose tuning is unreadable gets the
 * chromatic tuner, because any other tuning would give wrong targets.
 */
export const selectEntries = createSelector(
  [
    (_state: RootState, setlist: Setlist) => setlist.songIds,
    (state: RootState) => state.songs,
    selectTuningsById,
  ],
  (songIds, songs, tuningsById): SetlistEntry[] => {
    const occurrenceCounts = new Map<string, number>();
    return songIds.flatMap((songId, storedIndex) => {
      const song = songs[songId];
      if (!song) return [];
      const occurrence = (occurrenceCounts.get(songId) ?? 0) + 1;
      occurrenceCounts.set(songId, occurrence);
      const tuning = tuningsById.get(song.tuningId) ?? CHROMATIC.tunings[0];
      return { id: `${songId}/${occurrence}`, storedIndex, song, tuning, capo: song.capo };
    });
  },
);

/** Returns Stage Mode's position as an index in `selectEntries`. */
export function selectCurrentEntryIndex(state: RootState, setlist: Setlist): number {
  const index = selectEntries(state, setlist).findIndex(
    ({ storedIndex }) => storedIndex >= setlist.currentIndex,
  );
  return Math.max(0, index);
}

/** At launch, returns the setlist that the previous process ended on, if it can resume. */
export function selectInterruptedSetlist(state: RootState, nowMs: number): Setlist | undefined {
  const setlist = selectLastPlayedSetlist(state);
  if (!setlist?.isInStageMode || !selectIsPro(state)) return undefined;
  const isRecent = nowMs - (setlist.playedAtMs ?? 0) < MAX_INTERRUPTION_MS;
  return isRecent && selectEntries(state, setlist).length > 0 ? setlist : undefined;
}
