import type { GuitarPreset } from "@/data/guitarPresets";
import { filterGuitarTunings } from "@/data/guitarTunings";
import type { Tuning } from "@/data/instruments";
import { listGaugeSets } from "@/data/strings/gaugeSets";
import { parseNote } from "@/lib/music/note";
import type { GuitarStyle } from "@/lib/setup/guitar";
import { parseScaleLength, type ScaleLengthResult } from "@/lib/setup/parseScaleLength";
import { packStrings } from "@/lib/strings/gauge";
import { type GaugeSetContext, parseGaugeSet } from "@/lib/strings/gaugeSet";
import { normalizeName } from "@/lib/text/normalize";
import { MAX_NAME_LENGTH, type Profile, PROFILE_SCHEMA } from "@/store/profiles/slice";

/** A profile as the form holds it, with its typed fields still as text. */
export interface Draft extends Omit<
  Profile,
  "id" | "scaleLengthMm" | "gauges" | "woundStrings" | "tuningId"
> {
  scaleText: string;
  /** The scale of the preset or the stored profile, which its text only gives rounded. */
  exactScale: { text: string; lengthMm: number };
  gaugeText: string;
  tuning: Tuning;
}

export interface DraftProps {
  draft: Draft;
  onChange: (changes: Partial<Draft>) => void;
}

type TextFieldName = "name" | "scale" | "gauges";

/** What a style usually comes with. A classical guitar never gets steel strings, which would harm it. */
const STYLE_DEFAULTS: Record<GuitarStyle, Partial<GuitarPreset>> = {
  electric: {
    stringMaterial: "nickel",
    bridgeType: "fixed",
    hasTrussRod: true,
    pickupPositions: ["neck", "bridge"],
  },
  steelString: {
    stringMaterial: "bronze",
    bridgeType: "acoustic",
    hasTrussRod: true,
    pickupPositions: [],
  },
  classical: {
    stringMaterial: "nylon",
    bridgeType: "acoustic",
    hasTrussRod: false,
    pickupPositions: [],
  },
};

/** Applies `changes`, and replaces the tuning and a stock set if they no longer fit. Typed gauges stay. */
export function updateDraft(
  previous: Draft,
  changes: Partial<Draft>,
  offeredTunings: Tuning[],
): Draft {
  const { style = previous.style } = changes;
  const draft = { ...previous, ...(style !== previous.style && STYLE_DEFAULTS[style]), ...changes };

  if (
    !changes.tuning &&
    (draft.type !== previous.type || draft.stringCount !== previous.stringCount)
  ) {
    [draft.tuning] = filterGuitarTunings(offeredTunings, draft);
  }

  const sets = listGaugeSets(draft);
  const hasTypedGauges =
    "gaugeText" in changes || !["", ...listGaugeSets(previous)].includes(previous.gaugeText);
  if (!hasTypedGauges && !sets.includes(draft.gaugeText)) draft.gaugeText = sets[0] ?? "";
  return draft;
}

export function getGaugeContext({ type, stringMaterial, tuning }: Draft): GaugeSetContext {
  return { type, stringMaterial, tuning, notes: tuning.notes.map(parseNote) };
}

export function parseDraftScale({ scaleText, exactScale }: Draft): ScaleLengthResult {
  return scaleText === exactScale.text
    ? { status: "parsed", lengthMm: exactScale.lengthMm }
    : parseScaleLength(scaleText);
}

export function findNameError(name: string): "empty" | "tooLong" | null {
  const { length } = normalizeName(name);
  if (length === 0) return "empty";
  return length > MAX_NAME_LENGTH ? "tooLong" : null;
}

type DraftResult =
  | { status: "parsed"; profile: Profile }
  | { status: "invalid"; field: TextFieldName };

/** Returns the profile, or the first field that is invalid. */
export function parseDraft(draft: Draft, id: string): DraftResult {
  const scale = parseDraftScale(draft);
  const set = parseGaugeSet(draft.gaugeText, getGaugeContext(draft));
  if (findNameError(draft.name)) return { status: "invalid", field: "name" };
  if (scale.status !== "parsed") return { status: "invalid", field: "scale" };
  if (set.status !== "parsed") return { status: "invalid", field: "gauges" };

  const profile = PROFILE_SCHEMA.parse({
    ...draft,
    ...packStrings(set.strings),
    id,
    name: normalizeName(draft.name),
    scaleLengthMm: scale.lengthMm,
    tuningId: draft.tuning.id,
  });
  return { status: "parsed", profile };
}
