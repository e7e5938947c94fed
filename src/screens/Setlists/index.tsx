import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FeaturePicture } from "@/components/pro/FeaturePicture";
import { SetlistNameSheet } from "@/components/setlists/SetlistNameSheet";
import { TabScreen } from "@/components/TabScreen";
import { TourTarget } from "@/components/tour";
import { Button, FadingScrollView, StateView } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useIsWideScreen } from "@/hooks/useIsWideScreen";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { createSetlist } from "@/store/setlists/operations";
import type { Setlist } from "@/store/setlists/schema";
import { selectSetlists } from "@/store/setlists/selectors";

import { SetlistCard } from "./SetlistCard";

/** Estimates at the default text size. `expandedCard` is without its songs. */
const HEIGHT = { expandedCard: 250, compactCard: 150, song: 25, wideSong: 44 };
const MIN_LISTED_SONG_COUNT = 3;

/** The expanded card lists as many songs as the other cards leave room for. */
function calculateMaxSongCount(
  listHeight: number,
  setlistCount: number,
  songHeight: number,
): number {
  const freeHeight = listHeight - HEIGHT.expandedCard - (setlistCount - 1) * HEIGHT.compactCard;
  return Math.max(MIN_LISTED_SONG_COUNT, Math.floor(freeHeight / songHeight));
}

function sortByLastUse(setlists: Setlist[]): Setlist[] {
  const getLastUseMs = (setlist: Setlist): number => setlist.playedAtMs ?? setlist.createdAtMs;
  return [...setlists].sort((first, second) => getLastUseMs(second) - getLastUseMs(first));
}

export function SetlistsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const setlists = sortByLastUse(useAppSelector(selectSetlists));
  const expandedSetlist = setlists.find(({ songIds }) => songIds.length > 0);
  const [{ height }, handleLayout] = useLayoutSize();
  const songHeight = useIsWideScreen() ? HEIGHT.wideSong : HEIGHT.song;
  const [isCreating, setIsCreating] = useState(false);
  const isEmpty = setlists.length === 0;

  function openNewSetlist(name: string): void {
    navigation.navigate("Setlist", { setlistId: dispatch(createSetlist(name)) });
  }

  const createButton = (
    <TourTarget name="create">
      <Button
        label={t("setlists.create")}
        icon={PlusIcon}
        variant={expandedSetlist ? "secondary" : "primary"}
        onPress={() => setIsCreating(true)}
      />
    </TourTarget>
  );

  return (
    <>
      <TabScreen
        title={t("tabs.Setlists")}
        tour={{ id: "Setlists", steps: t("setlists.tour", { returnObjects: true }) }}
        footer={createButton}
        hasOwnScrollView={!isEmpty}
      >
        {isEmpty ? (
          <StateView
            picture={
              <View style={styles.picture}>
                <FeaturePicture feature="setlists" />
              </View>
            }
            title={t("setlists.empty.title")}
            message={t("setlists.empty.message")}
          />
        ) : (
          <View onLayout={handleLayout} style={styles.list}>
            <FlashList
              data={setlists}
              renderScrollComponent={FadingScrollView}
              keyExtractor={(setlist) => setlist.id}
              renderItem={({ item }) => (
                <SetlistCard
                  key={item.id}
                  setlist={item}
                  isExpanded={item === expandedSetlist}
                  maxSongCount={calculateMaxSongCount(height, setlists.length, songHeight)}
                />
              )}
              maintainVisibleContentPosition={{ disabled: true }}
              // A row's name sheet is a React descendant of this list, which sees its taps first.
              keyboardShouldPersistTaps="handled"
            />
          </View>
        )}
      </TabScreen>
      <SetlistNameSheet
        isOpen={isCreating}
        title={t("setlists.new")}
        initialName=""
        onSubmit={openNewSetlist}
        onClose={() => setIsCreating(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  picture: { alignSelf: "stretch" },
});
