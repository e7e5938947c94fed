import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { ChordInstrument } from "@/data/chords/instruments";
import { listChords } from "@/data/chords/library";
import { useSetting } from "@/hooks/useAppStore";
import type { Chord } from "@/lib/chords/chord";
import { CHORD_FAMILIES, type ChordTypeId, TYPE_IDS_BY_FAMILY } from "@/lib/chords/chordTypes";
import { createChordSearch } from "@/lib/chords/search";

/** Every type on one root, or one type on every root. */
export type ChordFilter =
  | { rootPitchClass: number; typeId?: never }
  | { typeId: ChordTypeId; rootPitchClass?: never };

export interface ChordSection {
  title: string;
  chords: Chord[];
}

/** A `query` searches all chords of the instrument, whatever the `filter`. */
export function useChordSections(
  instrument: ChordInstrument,
  filter: ChordFilter,
  query: string,
): ChordSection[] {
  const { t } = useTranslation();
  const noteNameSystem = useSetting("noteNames");
  const chords = listChords(instrument);
  const searchChords = useMemo(
    () => createChordSearch(chords, noteNameSystem),
    [chords, noteNameSystem],
  );
  if (query !== "") return [{ title: t("chords.search.results"), chords: searchChords(query) }];

  const filteredChords = chords.filter(
    ({ typeId, rootPitchClass }) =>
      typeId === filter.typeId || rootPitchClass === filter.rootPitchClass,
  );
  const plainChords = filteredChords.filter((chord) => chord.bassPitchClass === undefined);
  const slashSection = {
    title: t("chords.slashChords"),
    chords: filteredChords.filter((chord) => chord.bassPitchClass !== undefined),
  };
  if (filter.typeId)
    return [{ title: t(`chords.types.${filter.typeId}`), chords: plainChords }, slashSection];

  const familySections = CHORD_FAMILIES.map((family) => ({
    title: t(`chords.families.${family}`),
    chords: plainChords.filter((chord) =>
      TYPE_IDS_BY_FAMILY[family].some((typeId) => typeId === chord.typeId),
    ),
  }));
  return [...familySections, slashSection];
}
