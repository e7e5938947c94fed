import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";

import { defineRecordsFormat } from "../persistence/format";
import { removeProfile } from "../profiles/slice";
import { SETUP_LOG_ENTRY_SCHEMA, type SetupLogEntry } from "./schema";

type LogEntryEdit = Pick<SetupLogEntry, "id" | "date" | "note" | "reliefMm" | "actionMm12">;

const INITIAL_STATE: Record<string, SetupLogEntry> = {};

export const setupLogSlice = createSlice({
  name: "setupLog",
  initialState: INITIAL_STATE,
  reducers: {
    saveLogEntry(entries, { payload: entry }: PayloadAction<SetupLogEntry>) {
      entries[entry.id] = entry;
    },
    editLogEntry(entries, { payload: edit }: PayloadAction<LogEntryEdit>) {
      const entry = Object.assign(entries[edit.id], edit);
      if (entry.stringHeightsMm) entry.stringHeightsMm[0] = edit.actionMm12;
    },
    removeLogEntry(entries, { payload: entryId }: PayloadAction<string>) {
      delete entries[entryId];
    },
  },
  extraReducers(builder) {
    builder.addCase(removeProfile, (entries, { payload: profileId }) => {
      // Iterating the draft itself would create a proxy for each of thousands of entries.
      for (const entry of Object.values(current(entries))) {
        if (entry.profileId === profileId) delete entries[entry.id];
      }
    });
  },
});

export const { editLogEntry, removeLogEntry, saveLogEntry } = setupLogSlice.actions;

export const SETUP_LOG_FORMAT = defineRecordsFormat(setupLogSlice.name, SETUP_LOG_ENTRY_SCHEMA);
