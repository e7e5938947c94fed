import type { History } from "@/store/toolDrafts/slice";

/** Returns `histories` with `value` as the latest of `stringIndex`, and as its first if it had none. */
export function recordValue<Value>(
  histories: (History<Value> | null)[],
  stringIndex: number,
  value: Value,
): (History<Value> | null)[] {
  return histories.map((history, index) =>
    index === stringIndex ? { first: history?.first ?? value, latest: value } : history,
  );
}
