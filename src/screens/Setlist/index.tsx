import { useNavigation } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import MusicIcon from "lucide-react-native/icons/music";
import PlayIcon from "lucide-react-native/icons/play";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { MissingSetlistScreen } from "@/components/setlists/MissingSetlistScreen";
import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { Button, HStack, StateIcon, StateView } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { setCurrentIndex } from "@/store/setlists/operations";
import type { Setlist } from "@/store/setlists/schema";
import { selectEntries, selectSetlist, type SetlistEntry } from "@/store/setlists/selectors";
import type { RootStackParamList } from "@/types/routes";

import { RenameButton } from "./RenameButton";
import { ResumeNotice } from "./ResumeNotice";
import { SongList } from "./SongList";
import { type OpenSheet, SongSheets } from "./SongSheets";

export function SetlistScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, "Setlist">): ReactElement {
  const setlist = useAppSelector((state) => selectSetlist(state, route.params.setlistId));
  return setlist ? <SetlistEditor setlist={setlist} /> : <MissingSetlistScreen />;
}

function SetlistEditor({ setlist }: { setlist: Setlist }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const entries = useAppSelector((state) => selectEntries(state, setlist));
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const editEntry = useLatestCallback((entry: SetlistEntry) =>
    setOpenSheet({ type: "edit", entry }),
  );
  const hasSongs = entries.length > 0;

  function playFromStart(): void {
    dispatch(setCurrentIndex(setlist.id, 0));
    navigation.navigate("StageMode", { setlistId: setlist.id });
  }

  const footer = (
    <HStack>
      <View style={styles.flexible}>
        <Button
          label={t("setlists.song.add")}
          icon={PlusIcon}
          variant={hasSongs ? "secondary" : "primary"}
          onPress={() => setOpenSheet({ type: "new" })}
        />
      </View>
      {hasSongs && (
        <TourTarget name="play" style={styles.flexible}>
          <Button label={t("setlists.play")} icon={PlayIcon} onPress={playFromStart} />
        </TourTarget>
      )}
    </HStack>
  );

  return (
    <>
      <StackScreen
        title={setlist.name}
        headerActions={<RenameButton setlist={setlist} />}
        tour={{ id: "Setlist", steps: t("setlists.songsTour", { returnObjects: true }) }}
        footer={footer}
        hasOwnScrollView={hasSongs}
      >
        <ResumeNotice setlist={setlist} />
        {hasSongs ? (
          <SongList setlistId={setlist.id} entries={entries} onEdit={editEntry} />
        ) : (
          <StateView
            picture={<StateIcon icon={MusicIcon} />}
            title={t("setlists.noSongs")}
            message={t("setlists.song.emptyMessage")}
          />
        )}
      </StackScreen>
      <SongSheets setlist={setlist} openSheet={openSheet} onOpenSheetChange={setOpenSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
