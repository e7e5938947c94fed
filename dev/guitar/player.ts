import { listStringNames } from "@/components/workshop/useStringNames";
import { createRange } from "@/lib/math";
import { createTranslator } from "@/locales";
import { LANGUAGES } from "@/locales/languages";
import type { Guitar } from "@/store/profiles/selectors";
import type { Settings } from "@/store/settings/slice";

import type { SampleGenerator, Signal } from "../audio/synthesis";

/** A measurement takes 1.1 s, and the screen then needs a moment to ask for the next note. */
const PLUCK_INTERVAL_S = 1.4;

interface NoteRequest {
  stringIndex: number;
  fret: number | "harmonic";
}

/** Returns every prompt that a tool can show for `guitar`, in every language, with its note. */
export function listPrompts(guitar: Guitar, settings: Settings): Map<string, NoteRequest> {
  const style = { system: settings.noteNames, defaultSpelling: settings.spelling };
  const prompts = new Map<string, NoteRequest>();
  for (const { t } of LANGUAGES.map(createTranslator)) {
    listStringNames(guitar.notes, style, t).forEach((string, stringIndex) => {
      prompts.set(t("pluck.prompt.open", { string }), { stringIndex, fret: 0 });
      prompts.set(t("pluck.prompt.harmonic", { string }), { stringIndex, fret: "harmonic" });
      for (const fret of createRange(1, guitar.fretCount + 1))
        prompts.set(t("pluck.prompt.fretted", { string, fret }), { stringIndex, fret });
    });
  }
  return prompts;
}

/** Plays what `getNextSignal` returns, and calls it again for each pluck. */
export function createPlayerSignal(getNextSignal: () => Signal): Signal {
  return (sampleRate) => {
    const intervalSampleCount = Math.round(PLUCK_INTERVAL_S * sampleRate);
    let generateSample: SampleGenerator;
    let sampleIndex = 0;

    return () => {
      if (sampleIndex % intervalSampleCount === 0) generateSample = getNextSignal()(sampleRate);
      sampleIndex += 1;
      return generateSample();
    };
  };
}
