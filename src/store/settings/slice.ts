import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { STANDARD_REFERENCE_HZ } from "@/lib/music/note";
import { LANGUAGES } from "@/locales/languages";

import { defineFieldsFormat } from "../persistence/format";

export const REFERENCE_RANGE_HZ = { minimum: 415, maximum: 450 } as const;

export const SETTINGS_SCHEMA = z.object({
  mode: z.enum(["simple", "advanced"]),
  refHz: z.number().min(REFERENCE_RANGE_HZ.minimum).max(REFERENCE_RANGE_HZ.maximum),
  display: z.enum(["needle", "led", "wave"]),
  isStrumOn: z.boolean(),
  theme: z.enum(["default", "retro"]),
  inputPref: z.enum(["auto", "mic"]),
  toursSeen: z.record(z.string(), z.boolean()),
  /** Whether a screen starts its tour by itself on the first visit. */
  areToursEnabled: z.boolean(),
  appearance: z.enum(["system", "light", "dark"]),
  language: z.enum(["system", ...LANGUAGES]),
  noteNames: z.enum(["letters", "solfege", "german"]),
  spelling: z.enum(["sharp", "flat"]),
  isLeftHanded: z.boolean(),
  units: z.enum(["metric", "imperial"]),
  /** How many invalid stored entries the player has already been told about. */
  acknowledgedInvalidCount: z.int().min(0),
});

export type Settings = z.infer<typeof SETTINGS_SCHEMA>;

const DEFAULT_SETTINGS: Settings = {
  mode: "simple",
  refHz: STANDARD_REFERENCE_HZ,
  display: "needle",
  isStrumOn: false,
  theme: "default",
  inputPref: "auto",
  toursSeen: {},
  areToursEnabled: true,
  appearance: "system",
  language: "system",
  noteNames: "letters",
  spelling: "sharp",
  isLeftHanded: false,
  units: "metric",
  acknowledgedInvalidCount: 0,
};

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
    markTourSeen(settings, action: PayloadAction<string>) {
      settings.toursSeen[action.payload] = true;
    },
  },
  selectors: {
    selectIsTourDue: (settings, tourId: string) =>
      settings.areToursEnabled && !settings.toursSeen[tourId],
  },
});

export const { markTourSeen, updateSettings } = settingsSlice.actions;
export const { selectIsTourDue } = settingsSlice.selectors;

export const SETTINGS_FORMAT = defineFieldsFormat(settingsSlice.name, SETTINGS_SCHEMA);
