import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChordCard } from "@/components/chords/ChordCard";
import { ChordSheet } from "@/components/chords/ChordSheet";
import { useOpenChord } from "@/components/chords/useOpenChord";
import { HStack, Section } from "@/components/ui";
import { FIRST_CHORDS } from "@/data/chords/firstChords";
import { listVoicings } from "@/data/chords/library";
import { useAppSelector } from "@/hooks/useAppStore";
import { getChordKey, removeDuplicateChords } from "@/lib/chords/chord";
import {
  MAX_RECENT_CHORD_COUNT,
  selectChordInstrument,
  selectRecentChords,
} from "@/store/chords/slice";

function getTitleKey(recentCount: number): "first" | "mixed" | "recent" {
  if (recentCount === 0) return "first";
  return recentCount < MAX_RECENT_CHORD_COUNT ? "mixed" : "recent";
}

/** The chords last opened. First chords fill the row until there are enough. */
export function RecentChords(): ReactElement {
  const { t } = useTranslation();
  const instrument = useAppSelector(selectChordInstrument);
  const storedChords = useAppSelector(selectRecentChords) ?? [];
  const { shownChord, openChord, closeChord } = useOpenChord();
  // An update of the chord data can remove a stored chord.
  const recentChords = storedChords.filter((chord) => listVoicings(instrument, chord).length > 0);
  const chords = removeDuplicateChords([...recentChords, ...FIRST_CHORDS[instrument]]);

  return (
    <Section title={t(`chords.row.${getTitleKey(recentChords.length)}`)}>
      <HStack align="stretch">
        {chords.slice(0, MAX_RECENT_CHORD_COUNT).map((chord) => (
          <ChordCard
            key={getChordKey(chord)}
            instrument={instrument}
            chord={chord}
            onPress={openChord}
          />
        ))}
      </HStack>
      <ChordSheet instrument={instrument} chord={shownChord} onClose={closeChord} />
    </Section>
  );
}
