import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import {
  BRIDGE_TYPES,
  GUITAR_STYLES,
  GUITAR_TYPES,
  PICKUP_POSITIONS,
  STRING_MATERIALS,
} from "@/lib/setup/guitar";

import { defineRecordsFormat } from "../persistence/format";
import { createIntegerSchema } from "../schemas";

export const STRING_COUNT_RANGE = { minimum: 4, maximum: 12 } as const;
export const FRET_COUNT_RANGE = { minimum: 12, maximum: 27 } as const;
export const MAX_NAME_LENGTH = 60;

export const PROFILE_SCHEMA = z
  .object({
    id: z.string(),
    name: z.string().min(1).max(MAX_NAME_LENGTH),
    type: z.enum(GUITAR_TYPES),
    style: z.enum(GUITAR_STYLES),
    stringCount: createIntegerSchema(STRING_COUNT_RANGE),
    scaleLengthMm: z.number().positive(),
    fretCount: createIntegerSchema(FRET_COUNT_RANGE),
    /** In inches. */
    gauges: z.array(z.number().positive()),
    /** Whether each string is wound. Gauges from .017 to .026 are made both ways. */
    woundStrings: z.array(z.boolean()),
    stringMaterial: z.enum(STRING_MATERIALS),
    tuningId: z.string(),
    bridgeType: z.enum(BRIDGE_TYPES),
    hasTrussRod: z.boolean(),
    pickupPositions: z.array(z.enum(PICKUP_POSITIONS)),
    /** A local day. */
    lastRestringAt: z.iso.date().nullable(),
    stringLifeDays: z.int().positive(),
  })
  .refine(({ stringCount, gauges, woundStrings }) =>
    [gauges, woundStrings].every((values) => values.length === stringCount),
  );

export type Profile = z.infer<typeof PROFILE_SCHEMA>;

const INITIAL_STATE: Record<string, Profile> = {};

export const profilesSlice = createSlice({
  name: "profiles",
  initialState: INITIAL_STATE,
  reducers: {
    saveProfile(profiles, { payload: profile }: PayloadAction<Profile>) {
      profiles[profile.id] = profile;
    },
    updateProfile(profiles, { payload }: PayloadAction<Pick<Profile, "id"> & Partial<Profile>>) {
      Object.assign(profiles[payload.id], payload);
    },
    /** Every slice that holds data of a profile also handles this action. */
    removeProfile(profiles, { payload: profileId }: PayloadAction<string>) {
      delete profiles[profileId];
    },
  },
});

export const { removeProfile, saveProfile, updateProfile } = profilesSlice.actions;

export const PROFILES_FORMAT = defineRecordsFormat(profilesSlice.name, PROFILE_SCHEMA);
