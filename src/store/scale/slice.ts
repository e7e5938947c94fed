import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { AHENK_IDS, MAKAMS } from "@/data/makams";
import { TEMPERAMENT_IDS, type TemperamentId } from "@/data/temperaments";

import { defineFieldsFormat } from "../persistence/format";
import { createIntegerSchema, PITCH_CLASS_SCHEMA } from "../schemas";

/** Reaches each of the twelve tonics, near the maqam's usual register. */
export const MAQAM_SHIFT_RANGE_SEMITONES = { minimum: -4, maximum: 7 } as const;

const SCALE_SCHEMA = z.object({
  temperamentId: z.enum(TEMPERAMENT_IDS),
  rootPitchClass: PITCH_CLASS_SCHEMA,
  makamId: z.enum(MAKAMS.map((makam) => makam.id)).nullable(),
  ahenkId: z.enum(AHENK_IDS),
  /** The distance of an Arabic maqam from its usual tonic. */
  maqamShiftSemitones: createIntegerSchema(MAQAM_SHIFT_RANGE_SEMITONES),
  isPrecisionOn: z.boolean(),
});

type ScaleSettings = z.infer<typeof SCALE_SCHEMA>;

const DEFAULT_SCALE: ScaleSettings = {
  temperamentId: "equal",
  rootPitchClass: 0,
  makamId: null,
  ahenkId: "bolahenk",
  maqamShiftSemitones: 0,
  isPrecisionOn: false,
};

/** The player's choices, which outlast Pro. The selectors return what is in effect. */
export const scaleSlice = createSlice({
  name: "scale",
  initialState: DEFAULT_SCALE,
  reducers: {
    setTemperament(scale, action: PayloadAction<TemperamentId>) {
      scale.temperamentId = action.payload;
      scale.makamId = null;
    },
    setMakam(scale, action: PayloadAction<string>) {
      if (scale.makamId !== action.payload) scale.maqamShiftSemitones = 0;
      scale.makamId = action.payload;
      scale.temperamentId = "equal";
    },
    updateScale: (
      scale,
      action: PayloadAction<Partial<Omit<ScaleSettings, "temperamentId" | "makamId">>>,
    ) => ({
      ...scale,
      ...action.payload,
    }),
  },
});

export const { setMakam, setTemperament, updateScale } = scaleSlice.actions;

export const SCALE_FORMAT = defineFieldsFormat(scaleSlice.name, SCALE_SCHEMA);
