import { createId } from "../createId";
import type { AppThunk } from "../types";
import type { Song } from "./schema";
import {
  selectCurrentEntryIndex,
  selectEntries,
  selectOrphanedSongs,
  selectSetlist,
} from "./selectors";
import { deleteSetlistRecord, insertSongId, removeSongId, saveSetlist } from "./slice";
import { deleteSongs, saveSongs } from "./songsSlice";

type Undo = () => void;

/** Returns the new setlist's id. */
export function createSetlist(name: string, songIds: string[] = []): AppThunk<string> {
  return (dispatch, _getState, { clock }) => {
    const id = createId();
    const createdAtMs = clock.getNowMs();
    dispatch(
      saveSetlist({
        id,
        name,
        songIds,
        currentIndex: 0,
        createdAtMs,
        playedAtMs: null,
        isInStageMode: false,
      }),
    );
    return id;
  };
}

export function addNewSong(setlistId: string, fields: Omit<Song, "id">): AppThunk {
  return (dispatch) => {
    const songId = createId();
    dispatch(saveSongs([{ ...fields, id: songId }]));
    dispatch(insertSongId({ setlistId, songId }));
  };
}

/** Returns the deleted records. */
function deleteOrphanedSongs(songIds: string[]): AppThunk<Song[]> {
  return (dispatch, getState) => {
    const orphans = selectOrphanedSongs(getState(), songIds);
    dispatch(deleteSongs(orphans));
    return orphans;
  };
}

export function removeSong(setlistId: string, index: number): AppThunk<Undo> {
  return (dispatch, getState) => {
    const setlistBefore = getState().setlists[setlistId];
    const songId = setlistBefore.songIds[index];
    dispatch(removeSongId({ setlistId, index }));
    const setlistAfter = getState().setlists[setlistId];
    const orphans = dispatch(deleteOrphanedSongs([songId]));

    return () => {
      dispatch(saveSongs(orphans));
      // Only the earlier record restores `currentIndex` exactly, but it would revert later edits.
      const isUnchanged = getState().setlists[setlistId] === setlistAfter;
      dispatch(
        isUnchanged ? saveSetlist(setlistBefore) : insertSongId({ setlistId, songId, index }),
      );
    };
  };
}

export function deleteSetlist(setlistId: string): AppThunk<Undo> {
  return (dispatch, getState) => {
    const setlist = getState().setlists[setlistId];
    dispatch(deleteSetlistRecord(setlistId));
    const orphans = dispatch(deleteOrphanedSongs(setlist.songIds));

    return () => {
      dispatch(saveSongs(orphans));
      dispatch(saveSetlist(setlist));
    };
  };
}

export function enterStageMode(setlistId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const setlist = getState().setlists[setlistId];
    dispatch(saveSetlist({ ...setlist, isInStageMode: true, playedAtMs: clock.getNowMs() }));
  };
}

/** Does nothing if the setlist has been deleted. */
export function leaveStageMode(setlistId: string): AppThunk {
  return (dispatch, getState) => {
    const setlist = selectSetlist(getState(), setlistId);
    if (setlist) dispatch(saveSetlist({ ...setlist, isInStageMode: false }));
  };
}

export function setCurrentIndex(setlistId: string, currentIndex: number): AppThunk {
  return (dispatch, getState, { clock }) => {
    const setlist = getState().setlists[setlistId];
    dispatch(saveSetlist({ ...setlist, currentIndex, playedAtMs: clock.getNowMs() }));
  };
}

/** Does nothing at the ends of the set. */
export function stepCurrentSong(setlistId: string, direction: "previous" | "next"): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const setlist = state.setlists[setlistId];
    const index = selectCurrentEntryIndex(state, setlist) + (direction === "next" ? 1 : -1);
    const entry = selectEntries(state, setlist)[index];
    if (entry) dispatch(setCurrentIndex(setlistId, entry.storedIndex));
  };
}
