import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type Spelling, STANDARD_REFERENCE_HZ } from "@/lib/music/note";
import type { NoteNameSystem } from "@/lib/music/noteName";
import type { Language } from "@/locales";

export interface Settings {
  refHz: number;
  theme: "default" | "retro";
  appearance: "system" | "light" | "dark";
  language: "system" | Language;
  noteNames: NoteNameSystem;
  spelling: Spelling;
  isLeftHanded: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  refHz: STANDARD_REFERENCE_HZ,
  theme: "default",
  appearance: "system",
  language: "system",
  noteNames: "letters",
  spelling: "sharp",
  isLeftHanded: false,
};

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;
