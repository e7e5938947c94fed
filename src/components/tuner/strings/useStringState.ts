import { useObservableSelector } from "@/hooks/useObservable";
import { type Course, groupCourses } from "@/lib/music/courses";
import { usePalette } from "@/themes";

import { getDirectionColor, type TunerProps, useDirection } from "../useTunerSelectors";
import type { StringSelectorProps } from "./types";

// A pitch does not identify one of several strings with the same note, so state is keyed by note.

export function getCourses({ strings, tuning }: StringSelectorProps): Course[] {
  return groupCourses(
    strings.map((target) => target.note),
    tuning.courseSizes,
  );
}

/** Returns the MIDI number of the locked string, or else of the sounding one. */
export function useActiveMidi({
  tuner,
  strings,
  lockedStringIndex,
}: StringSelectorProps): number | undefined {
  return useObservableSelector(tuner, ({ reading }) => {
    const activeIndex = lockedStringIndex ?? reading?.target.stringIndex;
    return strings.find((target) => target.stringIndex === activeIndex)?.note.midi;
  });
}

export function useTunedMidiNumbers({ tuner, strings }: StringSelectorProps): number[] {
  const tunedIndexes = useObservableSelector(tuner, (state) => state.tunedStringIndexes);
  return strings.filter((_, index) => tunedIndexes.includes(index)).map(({ note }) => note.midi);
}

/** Returns the colour of the active string: the tuning direction's while it sounds. */
export function useActiveColor({ tuner }: TunerProps): string {
  const direction = useDirection(tuner);
  return usePalette()[direction ? getDirectionColor(direction) : "label"];
}
