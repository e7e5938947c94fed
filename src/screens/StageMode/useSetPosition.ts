import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import type { PedalAction } from "@/store/pedal/slice";
import {
  enterStageMode,
  leaveStageMode,
  setCurrentIndex,
  stepCurrentSong,
} from "@/store/setlists/operations";
import type { Setlist } from "@/store/setlists/schema";
import {
  selectCurrentEntryIndex,
  selectEntries,
  type SetlistEntry,
} from "@/store/setlists/selectors";

interface SetPosition {
  entries: SetlistEntry[];
  index: number;
  /** The songs before the current one in the order shown, so a step back reverses a changeover. */
  earlierEntries: SetlistEntry[];
  stepSong: (direction: PedalAction) => void;
}

/** The position is stored, so that a set can resume. Leaving at the last song resets it. */
export function useSetPosition(setlist: Setlist): SetPosition {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const entries = useAppSelector((state) => selectEntries(state, setlist));
  const index = useAppSelector((state) => selectCurrentEntryIndex(state, setlist));
  const entry = entries[index];
  const isLastSong = index === entries.length - 1;

  const [history, setHistory] = useState(() => entries.slice(0, index + 1));
  if (history.at(-1)?.id !== entry.id) setHistory([...history, entry]);

  // Consecutive entries can have the same title, and only a changed text is announced.
  const position = t("stage.position", { number: index + 1, total: entries.length });
  useAnnouncement(`${entry.song.title}, ${position}`);

  useEffect(() => {
    dispatch(enterStageMode(setlist.id));
    return () => dispatch(leaveStageMode(setlist.id));
  }, [dispatch, setlist.id]);

  useEffect(() => {
    if (!isLastSong) return undefined;
    return navigation.addListener("beforeRemove", () => dispatch(setCurrentIndex(setlist.id, 0)));
  }, [navigation, dispatch, setlist.id, isLastSong]);

  return {
    entries,
    index,
    earlierEntries: history.slice(0, -1),
    stepSong: (direction) => dispatch(stepCurrentSong(setlist.id, direction)),
  };
}
