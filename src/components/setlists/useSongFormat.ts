import { useTranslation } from "react-i18next";

import { listStringNames } from "@/components/workshop/useStringNames";
import { getTuningInstrument, type Tuning } from "@/data/instruments";
import { useSetting } from "@/hooks/useAppStore";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useTuningSummary } from "@/hooks/useTuningSummary";
import { calculateChangeover, type Retune } from "@/lib/setlists/changeover";
import type { SetlistEntry } from "@/store/setlists/selectors";

interface SongFormat {
  /** `Drop D`, or the instrument's name if it has no strings. */
  formatTuning: (tuning: Tuning) => string;
  /** `Drop D · capo 2`. */
  formatTuningAndCapo: (entry: SetlistEntry) => string;
  /** `Guitar · Drop D · capo 2`. */
  formatSetup: (entry: SetlistEntry) => string;
  /** `Low E down to D · capo on fret 2`, or an empty string when nothing changes. */
  formatChangeover: (earlierEntries: SetlistEntry[], entry: SetlistEntry) => string;
}

export function useSongFormat(): SongFormat {
  const { t, i18n } = useTranslation();
  const { formatInstrumentAndTuning, getInstrumentName, getTuningName } = useInstrumentNames();
  const { formatPitchClass } = useNoteNames();
  const summarizeTuning = useTuningSummary();
  const nameStyle = { system: useSetting("noteNames"), defaultSpelling: useSetting("spelling") };

  function formatTuning(tuning: Tuning): string {
    return tuning.notes.length === 0 ? formatInstrumentAndTuning(tuning) : getTuningName(tuning);
  }

  function appendCapo(text: string, capo: number): string {
    return capo === 0 ? text : `${text} · ${t("setlists.song.capoFret", { fret: capo })}`;
  }

  function listRetuneSteps(retune: Retune, tuning: Tuning): string[] {
    switch (retune.type) {
      case "none":
        return [];
      case "full":
        return [t("setlists.changeover.full", { notes: summarizeTuning(tuning) })];
      case "uniform": {
        const key = retune.semitones > 0 ? "allUp" : "allDown";
        return [t(`setlists.changeover.${key}`, { count: Math.abs(retune.semitones) })];
      }
      case "courses": {
        const fromNotes = retune.shifts.map((shift) => shift.from);
        const names = listStringNames(fromNotes, nameStyle, t);
        return retune.shifts.flatMap(({ to, semitones }, courseIndex) => {
          if (semitones === 0) return [];
          return t(`setlists.changeover.${semitones > 0 ? "stringUp" : "stringDown"}`, {
            string: names[courseIndex],
            note: formatPitchClass(to),
          });
        });
      }
    }
  }

  return {
    formatTuning,
    formatTuningAndCapo: ({ tuning, capo }) => appendCapo(formatTuning(tuning), capo),
    formatSetup: ({ tuning, capo }) => appendCapo(formatInstrumentAndTuning(tuning), capo),
    formatChangeover(earlierEntries, entry) {
      const { tuning, capo } = entry;
      const changeover = calculateChangeover(earlierEntries, entry);
      const steps = listRetuneSteps(changeover.retune, tuning);
      if (changeover.hasInstrumentChange) {
        const name = getInstrumentName(getTuningInstrument(tuning));
        steps.unshift(t("setlists.changeover.instrument", { name }));
      }
      if (changeover.hasCapoChange)
        steps.push(t(`setlists.changeover.${capo === 0 ? "capoOff" : "capoOn"}`, { fret: capo }));

      // The no-break space keeps a wrapped line from starting with the dot.
      const text = steps.join("\u00a0· ");
      return text.charAt(0).toLocaleUpperCase(i18n.language) + text.slice(1);
    },
  };
}
