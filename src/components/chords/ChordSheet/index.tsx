import PlayIcon from "lucide-react-native/icons/play";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePlayChord } from "@/components/tones/usePlayChord";
import { Button, Section, Sheet, SheetBody } from "@/components/ui";
import { type ChordInstrument, OPEN_MIDIS } from "@/data/chords/instruments";
import { listVoicings } from "@/data/chords/library";
import { type Chord, getChordKey } from "@/lib/chords/chord";
import { listSoundingMidis } from "@/lib/chords/voicing";

import { useChordNames } from "../useChordNames";
import { ChordTones } from "./ChordTones";
import { FingeringCard } from "./FingeringCard";
import { VoicingPicker } from "./VoicingPicker";

interface ChordSheetProps {
  instrument: ChordInstrument;
  /** Null closes the sheet. */
  chord: Chord | null;
  onClose: () => void;
}

export function ChordSheet({ instrument, chord, onClose }: ChordSheetProps): ReactElement {
  const getChordNames = useChordNames();

  return (
    <Sheet
      isOpen={chord !== null}
      title={chord ? getChordNames(chord).fullName : ""}
      onClose={onClose}
    >
      {chord && <ChordDetails key={getChordKey(chord)} instrument={instrument} chord={chord} />}
    </Sheet>
  );
}

function ChordDetails({
  instrument,
  chord,
}: {
  instrument: ChordInstrument;
  chord: Chord;
}): ReactElement {
  const { t } = useTranslation();
  const playChord = usePlayChord(instrument);
  const [voicingIndex, setVoicingIndex] = useState(0);
  const voicings = listVoicings(instrument, chord);
  const openMidis = OPEN_MIDIS[instrument];
  const soundingMidis = listSoundingMidis(voicings[voicingIndex], openMidis);

  return (
    <SheetBody
      footer={
        <Button icon={PlayIcon} label={t("tones.play")} onPress={() => playChord(soundingMidis)} />
      }
    >
      <FingeringCard chord={chord} voicing={voicings[voicingIndex]} openMidis={openMidis} />
      {voicings.length > 1 && (
        <VoicingPicker
          voicings={voicings}
          selectedIndex={voicingIndex}
          onSelect={setVoicingIndex}
        />
      )}
      <Section title={t("chords.notes")}>
        <ChordTones
          key={voicingIndex}
          chord={chord}
          soundingMidis={soundingMidis}
          onPlayNote={(midi) => playChord([midi])}
        />
      </Section>
    </SheetBody>
  );
}
