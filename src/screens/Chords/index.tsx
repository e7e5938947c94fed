import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChordSheet } from "@/components/chords/ChordSheet";
import { useOpenChord } from "@/components/chords/useOpenChord";
import { NoSearchResults } from "@/components/NoSearchResults";
import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { SearchField, SegmentedControl } from "@/components/ui";
import { CHORD_INSTRUMENTS, type ChordInstrument } from "@/data/chords/instruments";
import { hasChordType } from "@/data/chords/library";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectChordInstrument, setChordInstrument } from "@/store/chords/slice";

import { ChordFilters } from "./ChordFilters";
import { ChordGrid } from "./ChordGrid";
import { type ChordFilter, useChordSections } from "./useChordSections";

const DEFAULT_FILTER: ChordFilter = { rootPitchClass: 0 };

export function ChordsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const instrument = useAppSelector(selectChordInstrument);
  const { shownChord, openChord, closeChord } = useOpenChord();
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [searchText, setSearchText] = useState("");
  const query = searchText.trim();
  const sections = useChordSections(instrument, filter, query);

  function selectInstrument(nextInstrument: ChordInstrument): void {
    dispatch(setChordInstrument(nextInstrument));
    if (filter.typeId && !hasChordType(nextInstrument, filter.typeId)) setFilter(DEFAULT_FILTER);
  }

  return (
    <StackScreen
      title={t("chords.title")}
      tour={{ id: "Chords", steps: t("chords.tour", { returnObjects: true }) }}
      hasOwnScrollView
    >
      <SegmentedControl
        options={CHORD_INSTRUMENTS.map((value) => ({
          value,
          label: t(`chords.instruments.${value}`),
        }))}
        value={instrument}
        onChange={selectInstrument}
      />
      <TourTarget name="search">
        <SearchField
          placeholder={t("chords.search.placeholder")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </TourTarget>
      {query === "" && (
        <ChordFilters instrument={instrument} filter={filter} onChange={setFilter} />
      )}
      <ChordGrid
        instrument={instrument}
        sections={sections}
        scrollResetKey={[query, filter.rootPitchClass, filter.typeId].join()}
        emptyState={
          <NoSearchResults
            {...t("chords.search.empty", { returnObjects: true })}
            onClear={() => setSearchText("")}
          />
        }
        onPressChord={openChord}
      />
      <ChordSheet instrument={instrument} chord={shownChord} onClose={closeChord} />
    </StackScreen>
  );
}
