import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { defineRecordsFormat } from "../persistence/format";
import { type Song, SONG_SCHEMA } from "./schema";

const INITIAL_STATE: Record<string, Song> = {};

export const songsSlice = createSlice({
  name: "songs",
  initialState: INITIAL_STATE,
  reducers: {
    saveSongs(songs, { payload }: PayloadAction<Song[]>) {
      for (const song of payload) songs[song.id] = song;
    },
    deleteSongs(songs, { payload }: PayloadAction<Song[]>) {
      for (const song of payload) delete songs[song.id];
    },
  },
});

export const { deleteSongs, saveSongs } = songsSlice.actions;

export const SONGS_FORMAT = defineRecordsFormat(songsSlice.name, SONG_SCHEMA);
