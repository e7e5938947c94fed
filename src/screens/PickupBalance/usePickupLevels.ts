import { useState } from "react";

import { useToolDrafts } from "@/components/workshop/useToolDrafts";
import { useSetting } from "@/hooks/useAppStore";
import { useObservable, useObservableListener } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import { calculateNoteHz } from "@/lib/music/note";
import type { PickupPosition } from "@/lib/setup/guitar";
import {
  applyLevelPluck,
  getStringLevelDb,
  INITIAL_LEVEL_CHECK,
  isPickupMeasured,
  type LevelCheck,
  type PickupLevels,
} from "@/lib/setup/pickupBalance";
import type { Pluck } from "@/lib/setup/pluck/measurePluck";
import type { Guitar } from "@/store/profiles/selectors";

/** After a longer absence the gain or the phone's position may differ, so levels do not compare. */
const DRAFT_TIMEOUT_MS = 30 * 60_000;

type LevelsByPosition = Partial<Record<PickupPosition, (number | null)[]>>;

export interface PickupLevelsState {
  position: PickupPosition;
  /** The selected pickup's levels in dBFS, with null for a string that has not been measured. */
  levelsDb: (number | null)[];
  /** The string to play, or -1 when the selected pickup is measured. */
  stringIndex: number;
  check: LevelCheck;
  /** The pickups whose strings are all measured. */
  pickups: PickupLevels<PickupPosition>[];
  /** The same before any adjustment. */
  firstPickups: PickupLevels<PickupPosition>[];
  applyPluck: (pluck: Pluck) => void;
  selectPosition: (position: PickupPosition) => void;
  clearString: (stringIndex: number) => void;
  clearPickup: () => void;
  clearLevels: () => void;
}

/** Levels compare only within one input, so a change of input starts the measurement again. */
export function usePickupLevels(guitar: Guitar): PickupLevelsState {
  const { clock, microphone } = useServices();
  const inputId = useObservable(microphone.activeInput).id;
  const referenceHz = useSetting("refHz");
  const [{ pickupBalance }, updateDrafts] = useToolDrafts(guitar);
  const [openedAtMs] = useState(clock.getNowMs);
  const [position, setPosition] = useState(guitar.pickupPositions[0]);
  const [check, setCheck] = useState(INITIAL_LEVEL_CHECK);
  const isExpired = openedAtMs - (pickupBalance?.updatedAtMs ?? 0) > DRAFT_TIMEOUT_MS;
  const draft = isExpired || pickupBalance?.inputId !== inputId ? undefined : pickupBalance;
  const levelsDb = draft?.levelsDb[position] ?? guitar.notes.map(() => null);
  const stringIndex = levelsDb.indexOf(null);

  useObservableListener(microphone.activeInput, () => setCheck(INITIAL_LEVEL_CHECK));

  function listPickups(levelsByPosition: LevelsByPosition = {}): PickupLevels<PickupPosition>[] {
    return guitar.pickupPositions.flatMap((pickupPosition) => {
      const levels = levelsByPosition[pickupPosition];
      return levels && isPickupMeasured(levels)
        ? { position: pickupPosition, levelsDb: levels }
        : [];
    });
  }

  function setLevels(nextLevelsDb: (number | null)[]): void {
    const firstLevelsDb = { ...draft?.firstLevelsDb };
    if (isPickupMeasured(nextLevelsDb)) firstLevelsDb[position] ??= nextLevelsDb;
    setCheck(INITIAL_LEVEL_CHECK);
    updateDrafts({
      pickupBalance: {
        levelsDb: { ...draft?.levelsDb, [position]: nextLevelsDb },
        firstLevelsDb,
        inputId,
        updatedAtMs: clock.getNowMs(),
      },
    });
  }

  function setLevel(changedIndex: number, levelDb: number | null): void {
    setLevels(levelsDb.map((previousDb, index) => (index === changedIndex ? levelDb : previousDb)));
  }

  function selectPosition(nextPosition: PickupPosition): void {
    setPosition(nextPosition);
    setCheck(INITIAL_LEVEL_CHECK);
  }

  return {
    position,
    levelsDb,
    stringIndex,
    check,
    pickups: listPickups(draft?.levelsDb),
    firstPickups: listPickups(draft?.firstLevelsDb),
    selectPosition,
    applyPluck(pluck) {
      if (stringIndex < 0) return;
      const stringHz = calculateNoteHz(guitar.notes[stringIndex].midi, referenceHz);
      const nextCheck = applyLevelPluck(check, pluck, stringHz);
      const levelDb = getStringLevelDb(nextCheck);
      if (levelDb === null) setCheck(nextCheck);
      else setLevel(stringIndex, levelDb);
    },
    clearString: (index) => setLevel(index, null),
    clearPickup: () => setLevels(levelsDb.map(() => null)),
    clearLevels() {
      updateDrafts({ pickupBalance: undefined });
      selectPosition(guitar.pickupPositions[0]);
    },
  };
}
