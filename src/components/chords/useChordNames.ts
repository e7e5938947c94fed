import { useTranslation } from "react-i18next";

import { useSetting } from "@/hooks/useAppStore";
import { useNoteNames } from "@/hooks/useNoteNames";
import { type Chord, listChordTones } from "@/lib/chords/chord";
import { CHORD_FORMULAS } from "@/lib/chords/chordTypes";
import { getPitchClass } from "@/lib/music/note";

interface ChordNames {
  /** `Am7`, `C/G`. */
  symbol: string;
  /** `A minor 7`, `C major over G`. */
  fullName: string;
  /** Names a note without its octave, spelled as a tone of the chord. */
  formatTone: (midi: number) => string;
}

/** Returns a function that names a chord as the player's settings ask. */
export function useChordNames(): (chord: Chord) => ChordNames {
  const { t } = useTranslation();
  const { formatPitchClass } = useNoteNames();
  const isSolfege = useSetting("noteNames") === "solfege";
  const defaultSpelling = useSetting("spelling");

  return (chord) => {
    const tones = listChordTones(chord, defaultSpelling);

    function formatTone(midi: number): string {
      return formatPitchClass(tones.find((tone) => tone.midi === getPitchClass(midi)) ?? { midi });
    }

    const root = formatTone(chord.rootPitchClass);
    const { suffix } = CHORD_FORMULAS[chord.typeId];
    // Without a space, Do minor 7 would read as a dominant: `Dom7`.
    const symbol = isSolfege && /^[a-z]/.test(suffix) ? `${root} ${suffix}` : root + suffix;
    const fullName = `${root} ${t(`chords.types.${chord.typeId}`)}`;
    if (chord.bassPitchClass === undefined) return { symbol, fullName, formatTone };

    const bass = formatTone(chord.bassPitchClass);
    return {
      symbol: `${symbol}/${bass}`,
      fullName: t("chords.slashName", { chord: fullName, bass }),
      formatTone,
    };
  };
}
