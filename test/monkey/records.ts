import { secondsInMinute } from "date-fns/constants";

import { calculateSum } from "@/lib/statistics";
import type { RootState } from "@/store/rootReducer";
import { selectEntries } from "@/store/setlists/selectors";

/** The keys of each record's owners, by its own key. A record is deleted with its last owner. */
export type RecordIndex = Map<string, string[]>;

export function indexRecords(state: RootState): RecordIndex {
  const index: RecordIndex = new Map();

  function addRecord(key: string, ...ownerKeys: string[]): void {
    index.set(key, [...(index.get(key) ?? []), ...ownerKeys]);
  }

  for (const sliceName of ["metronomePresets", "profiles", "setlists", "songs"] as const)
    for (const id of Object.keys(state[sliceName])) addRecord(`${sliceName}/${id}`);
  for (const { id, isDeleted } of Object.values(state.customTunings))
    if (!isDeleted) addRecord(`customTunings/${id}`);
  for (const { id, profileId } of Object.values(state.setupLog))
    addRecord(`setupLog/${id}`, `profiles/${profileId}`);
  for (const setlist of Object.values(state.setlists)) {
    const setlistKey = `setlists/${setlist.id}`;
    for (const { id, song } of selectEntries(state, setlist)) {
      addRecord(`${setlistKey}/${id}`, setlistKey);
      addRecord(`songs/${song.id}`, `${setlistKey}/${id}`);
    }
  }
  return index;
}

/** Leaves out each record that was removed together with all of its owners. */
export function listRemovedRecords(before: RecordIndex, after: RecordIndex): string[] {
  return [...before]
    .filter(([key]) => !after.has(key))
    .filter(([, ownerKeys]) => ownerKeys.length === 0 || ownerKeys.some((key) => after.has(key)))
    .map(([key]) => key);
}

export function sumPracticeSeconds({ practiceDays }: RootState): number {
  return calculateSum(
    Object.values(practiceDays).map((day) => day!.minutes * secondsInMinute + day!.seconds),
  );
}
