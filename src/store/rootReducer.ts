import { combineSlices, createAction, freeze, type UnknownAction } from "@reduxjs/toolkit";

import { CHORDS_FORMAT, chordsSlice } from "./chords/slice";
import { CUSTOM_TUNINGS_FORMAT, customTuningsSlice } from "./customTunings/slice";
import { billingSlice } from "./entitlement/billingSlice";
import { ENTITLEMENT_FORMAT, entitlementSlice } from "./entitlement/slice";
import { FULL_SETUPS_FORMAT, fullSetupsSlice } from "./fullSetups/slice";
import { METRONOME_PRESETS_FORMAT, metronomePresetsSlice } from "./metronome/presetsSlice";
import { METRONOME_FORMAT, metronomeSlice } from "./metronome/slice";
import { PEDAL_FORMAT, pedalSlice } from "./pedal/slice";
import type { Entries, StorageFormat } from "./persistence/format";
import { persistenceSlice } from "./persistence/slice";
import { PRACTICE_DAYS_FORMAT, practiceDaysSlice } from "./practiceDays/slice";
import { PROFILE_SELECTION_FORMAT, profileSelectionSlice } from "./profiles/selectionSlice";
import { PROFILES_FORMAT, profilesSlice } from "./profiles/slice";
import { RELIEF_TARGETS_FORMAT, reliefTargetsSlice } from "./reliefTargets/slice";
import { notificationsSlice } from "./reminders/notificationsSlice";
import { REMINDERS_FORMAT, remindersSlice } from "./reminders/slice";
import { RESTRING_PROGRESS_FORMAT, restringProgressSlice } from "./restringProgress/slice";
import { SCALE_FORMAT, scaleSlice } from "./scale/slice";
import { SETLISTS_FORMAT, setlistsSlice } from "./setlists/slice";
import { SONGS_FORMAT, songsSlice } from "./setlists/songsSlice";
import { SETTINGS_FORMAT, settingsSlice } from "./settings/slice";
import { SETUP_LOG_FORMAT, setupLogSlice } from "./setupLog/slice";
import { tuningSuggestionSlice } from "./strum/suggestionSlice";
import { TONES_FORMAT, tonesSlice } from "./tones/slice";
import { TOOL_DRAFTS_FORMAT, toolDraftsSlice } from "./toolDrafts/slice";
import { TUNING_FORMAT, tuningSlice } from "./tuning/slice";

const reduceSlices = combineSlices(
  billingSlice,
  chordsSlice,
  customTuningsSlice,
  entitlementSlice,
  fullSetupsSlice,
  notificationsSlice,
  metronomePresetsSlice,
  metronomeSlice,
  pedalSlice,
  persistenceSlice,
  practiceDaysSlice,
  profileSelectionSlice,
  profilesSlice,
  reliefTargetsSlice,
  remindersSlice,
  restringProgressSlice,
  scaleSlice,
  setlistsSlice,
  settingsSlice,
  setupLogSlice,
  songsSlice,
  toolDraftsSlice,
  tonesSlice,
  tuningSlice,
  tuningSuggestionSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

export const STORAGE_FORMATS: StorageFormat<keyof RootState>[] = [
  CHORDS_FORMAT,
  CUSTOM_TUNINGS_FORMAT,
  ENTITLEMENT_FORMAT,
  FULL_SETUPS_FORMAT,
  METRONOME_FORMAT,
  METRONOME_PRESETS_FORMAT,
  PEDAL_FORMAT,
  PRACTICE_DAYS_FORMAT,
  PROFILES_FORMAT,
  PROFILE_SELECTION_FORMAT,
  RELIEF_TARGETS_FORMAT,
  REMINDERS_FORMAT,
  RESTRING_PROGRESS_FORMAT,
  SCALE_FORMAT,
  SETLISTS_FORMAT,
  SETTINGS_FORMAT,
  SETUP_LOG_FORMAT,
  SONGS_FORMAT,
  TOOL_DRAFTS_FORMAT,
  TONES_FORMAT,
  TUNING_FORMAT,
];

/** Each entry of the payload replaces the entry with the same key in its slice. */
export const mergeStoredEntries =
  createAction<Partial<Record<keyof RootState, Entries>>>("mergeStoredEntries");

export function rootReducer(
  previousState: RootState | undefined,
  action: UnknownAction,
): RootState {
  const state = reduceSlices(previousState, action);
  if (!mergeStoredEntries.match(action)) return state;

  const mergedSlices = STORAGE_FORMATS.map(({ sliceName }) => [
    sliceName,
    // Immer would otherwise freeze every record during the slice's first edit.
    freeze({ ...state[sliceName], ...action.payload[sliceName] }, true),
  ]);
  return { ...state, ...Object.fromEntries(mergedSlices) };
}
