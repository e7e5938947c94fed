import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { defineRecordsFormat } from "../persistence/format";
import { removeProfile } from "../profiles/slice";
import { SETUP_LOG_ENTRY_SCHEMA, type SetupLogEntry } from "./schema";

const INITIAL_STATE: Record<string, SetupLogEntry> = {};

export const setupLogSlice = createSlice({
  name: "setupLog",
  initialState: INITIAL_STATE,
  reducers: {
    saveLogEntry(entries, { payload: entry }: PayloadAction<SetupLogEntry>) {
      entries[entry.id] = entry;
    },
    removeLogEntry(entries, { payload: entryId }: PayloadAction<string>) {
      delete entries[entryId];
    },
  },
  extraReducers(builder) {
    builder.addCase(removeProfile, (entries, { payload: profileId }) => {
      for (const entry of Object.values(entries)) {
        if (entry.profileId === profileId) delete entries[entry.id];
      }
    });
  },
});

export const { removeLogEntry, saveLogEntry } = setupLogSlice.actions;

export const SETUP_LOG_FORMAT = defineRecordsFormat(setupLogSlice.name, SETUP_LOG_ENTRY_SCHEMA);
