import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { defineFieldsFormat } from "../persistence/format";

const SELECTION_SCHEMA = z.object({ profileId: z.string().nullable() });

const INITIAL_STATE: z.infer<typeof SELECTION_SCHEMA> = { profileId: null };

export const profileSelectionSlice = createSlice({
  name: "profileSelection",
  initialState: INITIAL_STATE,
  reducers: {
    setCurrentProfile(selection, action: PayloadAction<string>) {
      selection.profileId = action.payload;
    },
  },
});

export const { setCurrentProfile } = profileSelectionSlice.actions;

export const PROFILE_SELECTION_FORMAT = defineFieldsFormat(
  profileSelectionSlice.name,
  SELECTION_SCHEMA,
);
