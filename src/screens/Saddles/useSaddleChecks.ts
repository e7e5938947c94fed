import { useState } from "react";

import { useToolDrafts } from "@/components/workshop/useToolDrafts";
import { useSetting } from "@/hooks/useAppStore";
import { calculateNoteHz } from "@/lib/music/note";
import type { Pluck } from "@/lib/setup/pluck/measurePluck";
import {
  applySaddlePluck,
  getSaddleReading,
  INITIAL_SADDLE_CHECK,
  OCTAVE_FRET,
  type SaddleCheck,
  suggestSaddleMoveMm,
} from "@/lib/setup/saddles";
import type { Guitar } from "@/store/profiles/selectors";
import type { ToolResult } from "@/store/setupLog/schema";
import type { HistoryPoint } from "@/store/toolDrafts/slice";

import { recordValue } from "./history";

export interface SaddleChecks {
  stringIndex: number;
  /** The check of the selected string. */
  check: SaddleCheck;
  /** By `stringIndex`, with null for a string that has not been checked. */
  movesMm: (number | null)[];
  applyPluck: (pluck: Pluck) => void;
  selectString: (stringIndex: number) => void;
  /** Selects the next string without a reading. */
  selectNextString: () => void;
  restartCheck: () => void;
  clearChecks: () => void;
  getResult: (point: HistoryPoint) => ToolResult;
}

export function useSaddleChecks(guitar: Guitar): SaddleChecks {
  const referenceHz = useSetting("refHz");
  const [drafts, updateDrafts] = useToolDrafts(guitar);
  const readings = drafts.saddleReadings ?? guitar.notes.map(() => null);
  const [stringIndex, setStringIndex] = useState(Math.max(0, readings.indexOf(null)));
  const [pendingCheck, setPendingCheck] = useState<SaddleCheck | null>(null);
  const check = pendingCheck ?? { ...INITIAL_SADDLE_CHECK, ...readings[stringIndex]?.latest };

  function getMovesMm(point: HistoryPoint): (number | null)[] {
    return readings.map(
      (history) => history && suggestSaddleMoveMm(guitar.scaleLengthMm, history[point]),
    );
  }

  function selectString(index: number): void {
    setStringIndex(index);
    setPendingCheck(null);
  }

  return {
    stringIndex,
    check,
    movesMm: getMovesMm("latest"),
    selectString,
    applyPluck(pluck) {
      // A result stays while the player retunes, until they ask to check again.
      if (check.frettedCents !== null) return;
      const octaveHz = calculateNoteHz(guitar.notes[stringIndex].midi + OCTAVE_FRET, referenceHz);
      const nextCheck = applySaddlePluck(check, pluck, octaveHz);
      const reading = getSaddleReading(nextCheck);
      setPendingCheck(nextCheck);
      if (reading) updateDrafts({ saddleReadings: recordValue(readings, stringIndex, reading) });
    },
    selectNextString() {
      const laterIndex = readings.indexOf(null, stringIndex + 1);
      selectString(laterIndex >= 0 ? laterIndex : Math.max(0, readings.indexOf(null)));
    },
    restartCheck: () => setPendingCheck(INITIAL_SADDLE_CHECK),
    clearChecks() {
      updateDrafts({ saddleReadings: undefined });
      selectString(0);
    },
    getResult: (point) => ({
      saddleMoves: getMovesMm(point).flatMap((mm, string) => (mm === null ? [] : { string, mm })),
      stringCount: guitar.stringCount,
    }),
  };
}
