import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { getIndexAfterMove, type Move } from "@/lib/setlists/reorder";

import { defineRecordsFormat } from "../persistence/format";
import { type Setlist, SETLIST_SCHEMA } from "./schema";

type SetlistAction<Payload> = PayloadAction<Payload & { setlistId: string }>;

const INITIAL_STATE: Record<string, Setlist> = {};

/** Through each edit, a `currentIndex` above 0 follows its song. 0 is the start of the set. */
export const setlistsSlice = createSlice({
  name: "setlists",
  initialState: INITIAL_STATE,
  reducers: {
    saveSetlist(setlists, { payload: setlist }: PayloadAction<Setlist>) {
      setlists[setlist.id] = setlist;
    },
    deleteSetlistRecord(setlists, { payload: setlistId }: PayloadAction<string>) {
      delete setlists[setlistId];
    },
    insertSongId(setlists, { payload }: SetlistAction<{ songId: string; index?: number }>) {
      const setlist = setlists[payload.setlistId];
      const { songId, index = setlist.songIds.length } = payload;
      setlist.songIds.splice(index, 0, songId);
      if (setlist.currentIndex > 0 && index <= setlist.currentIndex) setlist.currentIndex += 1;
    },
    removeSongId(setlists, { payload }: SetlistAction<{ index: number }>) {
      const setlist = setlists[payload.setlistId];
      setlist.songIds.splice(payload.index, 1);
      if (payload.index < setlist.currentIndex) setlist.currentIndex -= 1;
      if (setlist.currentIndex >= setlist.songIds.length) setlist.currentIndex = 0;
    },
    moveSong(setlists, { payload }: SetlistAction<Move>) {
      const setlist = setlists[payload.setlistId];
      const [songId] = setlist.songIds.splice(payload.fromIndex, 1);
      setlist.songIds.splice(payload.toIndex, 0, songId);
      if (setlist.currentIndex > 0)
        setlist.currentIndex = getIndexAfterMove(setlist.currentIndex, payload);
    },
  },
});

export const { deleteSetlistRecord, insertSongId, moveSong, removeSongId, saveSetlist } =
  setlistsSlice.actions;

export const SETLISTS_FORMAT = defineRecordsFormat(setlistsSlice.name, SETLIST_SCHEMA);
