import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useSongFormat } from "@/components/setlists/useSongFormat";
import { getTuningInstrument, type Tuning } from "@/data/instruments";
import { useAppSelector } from "@/hooks/useAppStore";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { findRetuneIndexes } from "@/lib/setlists/changeover";
import type { Setlist } from "@/store/setlists/schema";
import {
  selectCurrentEntryIndex,
  selectEntries,
  type SetlistEntry,
} from "@/store/setlists/selectors";

export interface SetOverview {
  entries: SetlistEntry[];
  /** Above 0 for a set that can resume. */
  currentIndex: number;
  retuneIndexes: Set<number>;
  /** In order of first use. */
  tunings: { id: string; name: string }[];
  /** `12 songs · Guitar`, or `Stopped at 2 of 12`. */
  summary: string;
  /** `5 retunes`. */
  retuneSummary: string;
}

export function useSetOverview(setlist: Setlist): SetOverview {
  const { t } = useTranslation();
  const { formatInstrumentAndTuning, getInstrumentName } = useInstrumentNames();
  const { formatTuning } = useSongFormat();
  const entries = useAppSelector((state) => selectEntries(state, setlist));
  const currentIndex = useAppSelector((state) => selectCurrentEntryIndex(state, setlist));
  const retuneIndexes = useMemo(() => findRetuneIndexes(entries), [entries]);
  const tunings = [...new Set(entries.map(({ tuning }) => tuning))];

  /** Omits the first song's instrument, and the tuning of another instrument that has only one. */
  function formatShortestName(tuning: Tuning): string {
    if (tuning.instrumentId === tunings[0].instrumentId) return formatTuning(tuning);
    const siblings = tunings.filter(({ instrumentId }) => instrumentId === tuning.instrumentId);
    return siblings.length === 1
      ? getInstrumentName(getTuningInstrument(tuning))
      : formatInstrumentAndTuning(tuning);
  }

  function formatSummary(): string {
    if (entries.length === 0) return t("setlists.noSongs");
    if (currentIndex > 0)
      return t("setlists.resume.position", { number: currentIndex + 1, total: entries.length });
    const instruments = new Set(tunings.map(getTuningInstrument));
    const instrumentNames = [...instruments].map(getInstrumentName).join(", ");
    return `${t("setlists.songCount", { count: entries.length })} · ${instrumentNames}`;
  }

  return {
    entries,
    currentIndex,
    retuneIndexes,
    tunings: tunings.map((tuning) => ({ id: tuning.id, name: formatShortestName(tuning) })),
    summary: formatSummary(),
    retuneSummary:
      retuneIndexes.size === 0
        ? t("setlists.overview.noRetunes")
        : t("setlists.overview.retuneCount", { count: retuneIndexes.size }),
  };
}
