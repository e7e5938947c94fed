import { z } from "zod";

import { PICKUP_POSITIONS } from "@/lib/setup/guitar";
import { ENCODED_MAP_PATTERN } from "@/lib/setup/intonation/encoding";

export const MAX_NOTE_LENGTH = 500;

/** Everything that a tool can save. */
const MEASUREMENTS_SCHEMA = z.object({
  /** The gap at fret 7 with frets 1 and 14 held. Negative is convex. */
  reliefMm: z.number().nullable(),
  reliefMethod: z.enum(["camera", "feelerGauge"]).optional(),
  /** When a Full setup measured the relief. The setup may be finished and logged days later. */
  reliefMeasuredAtMs: z.number().optional(),
  /** The net truss rod quarter turns that led to `reliefMm`, on its day. Positive tightens. */
  quarterTurns: z.number().optional(),
  /** The change in relief that one quarter turn made on this neck. */
  reliefMmPerQuarterTurn: z.number().positive().optional(),
  /** The height of the bass-side string at fret 12. */
  actionMm12: z.number().nullable(),
  /** The height of each string at fret 12, or null where it was not measured. */
  stringHeightsMm: z.array(z.number().nullable()).optional(),
  /**
   * The move that each measured string still needs. `string` is its `stringIndex`. Positive is
   * away from the neck, and 0 is a saddle that is fine.
   */
  saddleMoves: z.array(z.object({ string: z.int(), mm: z.number() })),
  /** The string count that `saddleMoves` were measured with. The profile's can be edited later. */
  stringCount: z.int().optional(),
  /** The level of each string through each measured pickup, in relative decibels. */
  pickupLevels: z
    .array(z.object({ position: z.enum(PICKUP_POSITIONS), levelsDb: z.array(z.number()) }))
    .optional(),
  /** All cells in one compact string, so that thousands of entries load quickly. */
  intonationMap: z.string().regex(ENCODED_MAP_PATTERN).optional(),
  totalTensionKg: z.number().optional(),
});

export const TOOL_RESULT_SCHEMA = MEASUREMENTS_SCHEMA.partial();

/** The measurements that one tool made. */
export type ToolResult = z.infer<typeof TOOL_RESULT_SCHEMA>;

export const SETUP_LOG_ENTRY_SCHEMA = MEASUREMENTS_SCHEMA.extend({
  id: z.string(),
  profileId: z.string(),
  /** A local day. */
  date: z.iso.date(),
  /** Orders the entries of one day. */
  createdAtMs: z.number(),
  source: z.enum([
    "manual",
    "neckRelief",
    "saddles",
    "intonationMap",
    "pickupBalance",
    "stringTension",
    "fullSetup",
    "restring",
  ]),
  note: z.string().max(MAX_NOTE_LENGTH),
  /** The first measurements of a Full setup. The entry's own are the last. */
  before: TOOL_RESULT_SCHEMA.optional(),
});

export type SetupLogEntry = z.infer<typeof SETUP_LOG_ENTRY_SCHEMA>;

export type LogSource = SetupLogEntry["source"];
