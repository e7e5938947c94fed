import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TourTarget } from "@/components/tour";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useServices } from "@/hooks/useServices";
import type { Move } from "@/lib/setlists/reorder";
import type { SetlistEntry } from "@/store/setlists/selectors";
import { moveSong } from "@/store/setlists/slice";

import { ChangeoverMark } from "./ChangeoverMark";
import { ReorderableList } from "./ReorderableList";
import { SongRow } from "./SongRow";

interface SongListProps {
  setlistId: string;
  entries: SetlistEntry[];
  onEdit: (entry: SetlistEntry) => void;
}

/** Memoized, because the screen below Stage Mode renders again on each pedal press. */
export const SongList = memo(function SongList({
  setlistId,
  entries,
  onEdit,
}: SongListProps): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const dispatch = useAppDispatch();
  const [firstRowSize, handleFirstRowLayout] = useLayoutSize();

  function moveEntry({ fromIndex, toIndex }: Move): void {
    const { song, storedIndex } = entries[fromIndex];
    dispatch(
      moveSong({ setlistId, fromIndex: storedIndex, toIndex: entries[toIndex].storedIndex }),
    );
    screenReader.queueAnnouncement(
      t("setlists.song.moved", { title: song.title, number: toIndex + 1 }),
    );
  }

  return (
    <View style={styles.container}>
      <TourTarget name="songs" style={[styles.tourTarget, { height: firstRowSize.height }]} />
      <ReorderableList
        items={entries}
        onMove={moveEntry}
        renderSeparator={(entry, index) => (
          <ChangeoverMark earlierEntries={entries.slice(0, index)} entry={entry} />
        )}
        renderRow={(entry, index) => (
          <View key={entry.id}>
            {index === 0 && (
              <View onLayout={handleFirstRowLayout} style={StyleSheet.absoluteFill} />
            )}
            <SongRow
              setlistId={setlistId}
              entry={entry}
              index={index}
              isLast={index === entries.length - 1}
              onEdit={() => onEdit(entry)}
              onMoveTo={(toIndex) => moveEntry({ fromIndex: index, toIndex })}
            />
          </View>
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Covers the top row. The rows are recycled, so none of them can be the target.
  tourTarget: { position: "absolute", top: 0, left: 0, right: 0 },
});
