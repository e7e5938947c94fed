import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FeaturePicture } from "@/components/pro/FeaturePicture";
import { ResumeNotice } from "@/components/setlists/ResumeNotice";
import { SetlistNameSheet } from "@/components/setlists/SetlistNameSheet";
import { TabScreen } from "@/components/TabScreen";
import { TourTarget } from "@/components/tour";
import { Button, StateView } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { createSetlist } from "@/store/setlists/operations";
import { selectLastPlayedSetlist, selectSetlists } from "@/store/setlists/selectors";

import { SetlistRow } from "./SetlistRow";

export function SetlistsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const setlists = useAppSelector(selectSetlists);
  const lastPlayedSetlist = useAppSelector(selectLastPlayedSetlist);
  const [isCreating, setIsCreating] = useState(false);
  const isEmpty = setlists.length === 0;

  function openNewSetlist(name: string): void {
    navigation.navigate("Setlist", { setlistId: dispatch(createSetlist(name)) });
  }

  const createButton = (
    <TourTarget name="create">
      <Button label={t("setlists.create")} icon={PlusIcon} onPress={() => setIsCreating(true)} />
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
        {lastPlayedSetlist && <ResumeNotice setlist={lastPlayedSetlist} />}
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
          <FlashList
            data={setlists}
            keyExtractor={(setlist) => setlist.id}
            renderItem={({ item }) => <SetlistRow key={item.id} setlist={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            // A row's name sheet is a React descendant of this list, which sees its taps first.
            keyboardShouldPersistTaps="handled"
          />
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
  picture: { alignSelf: "stretch" },
});
