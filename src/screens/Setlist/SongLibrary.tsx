import CheckIcon from "lucide-react-native/icons/check";
import PlusIcon from "lucide-react-native/icons/plus";
import SearchXIcon from "lucide-react-native/icons/search-x";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { GroupedList } from "@/components/GroupedList";
import { useSongFormat } from "@/components/setlists/useSongFormat";
import { ActionRow, IconWell, SearchField, StateIcon, StateView } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { createLibrarySearch } from "@/store/setlists/librarySearch";
import type { Setlist } from "@/store/setlists/schema";
import { selectEntries, type SetlistEntry } from "@/store/setlists/selectors";
import { insertSongId } from "@/store/setlists/slice";
import { SPACING } from "@/themes";

interface SongLibraryProps {
  setlist: Setlist;
  otherSetlists: Setlist[];
}

/** Lists the songs of `otherSetlists`. Each press appends one to `setlist`. */
export function SongLibrary({ setlist, otherSetlists }: SongLibraryProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatSetup } = useSongFormat();
  const entryLists = useAppSelector(
    (state) => otherSetlists.map((other) => selectEntries(state, other)),
    shallowEqual,
  );
  const searchSongs = useMemo(() => createLibrarySearch(entryLists), [entryLists]);
  const [query, setQuery] = useState("");
  const groups = searchSongs(query).map((items, index) => ({
    title: otherSetlists[index].name,
    items,
  }));

  function renderRow(entry: SetlistEntry): ReactElement {
    const songId = entry.song.id;
    const count = setlist.songIds.filter((id) => id === songId).length;
    const isAdded = count > 0;
    return (
      <ActionRow
        picture={
          <IconWell
            icon={isAdded ? CheckIcon : PlusIcon}
            color={isAdded ? "inTune" : "label"}
            size={36}
          />
        }
        title={entry.song.title}
        subtitle={isAdded ? t("setlists.library.added", { count }) : formatSetup(entry)}
        onPress={() => dispatch(insertSongId({ setlistId: setlist.id, songId }))}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t("setlists.library.search")}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <GroupedList
        // Search results start at the top, wherever the list was scrolled to.
        key={query === "" ? "all" : "results"}
        groups={groups}
        renderRow={renderRow}
        emptyState={
          <StateView
            picture={<StateIcon icon={SearchXIcon} />}
            title={t("setlists.library.noResultsTitle")}
            message={t("setlists.library.noResultsMessage")}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
});
