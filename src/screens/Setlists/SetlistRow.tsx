import { useNavigation } from "@react-navigation/native";
import CopyIcon from "lucide-react-native/icons/copy";
import ListMusicIcon from "lucide-react-native/icons/list-music";
import PencilIcon from "lucide-react-native/icons/pencil";
import PlayIcon from "lucide-react-native/icons/play";
import TrashIcon from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SetlistNameSheet } from "@/components/setlists/SetlistNameSheet";
import { IconButton, IconWell, ListRow, useShowToast } from "@/components/ui";
import { getTuningInstrument } from "@/data/instruments";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { createSetlist, deleteSetlist } from "@/store/setlists/operations";
import type { Setlist } from "@/store/setlists/schema";
import { selectCurrentEntryIndex, selectEntries } from "@/store/setlists/selectors";
import { saveSetlist } from "@/store/setlists/slice";
import { SPACING } from "@/themes";

export function SetlistRow({ setlist }: { setlist: Setlist }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { getInstrumentName } = useInstrumentNames();
  const entries = useAppSelector((state) => selectEntries(state, setlist));
  const currentIndex = useAppSelector((state) => selectCurrentEntryIndex(state, setlist));
  const [openSheet, setOpenSheet] = useState<"rename" | "duplicate" | null>(null);
  const { id: setlistId, name } = setlist;

  function formatSummary(): string {
    if (entries.length === 0) return t("setlists.noSongs");
    if (currentIndex > 0)
      return t("setlists.resume.position", { number: currentIndex + 1, total: entries.length });
    const instruments = new Set(entries.map(({ tuning }) => getTuningInstrument(tuning)));
    const instrumentNames = [...instruments].map(getInstrumentName).join(", ");
    return `${t("setlists.songCount", { count: entries.length })} · ${instrumentNames}`;
  }

  function handleDelete(): void {
    const undoDeletion = dispatch(deleteSetlist(setlistId));
    showToast({
      icon: TrashIcon,
      message: t("setlists.deleted", { name }),
      action: { label: t("common.undo"), onPress: undoDeletion },
    });
  }

  const playButton = entries.length > 0 && (
    <IconButton
      icon={PlayIcon}
      accessibilityLabel={t(currentIndex > 0 ? "setlists.resume.label" : "setlists.playLabel", {
        name,
      })}
      onPress={() => navigation.navigate("StageMode", { setlistId })}
    />
  );

  return (
    <View style={styles.cell}>
      <ListRow
        title={name}
        subtitle={formatSummary()}
        leading={<IconWell icon={ListMusicIcon} />}
        trailing={playButton}
        onPress={() => navigation.navigate("Setlist", { setlistId })}
        onDelete={handleDelete}
        actions={[
          { label: t("setlists.rename"), icon: PencilIcon, onPress: () => setOpenSheet("rename") },
          {
            label: t("common.duplicate"),
            icon: CopyIcon,
            onPress: () => setOpenSheet("duplicate"),
          },
        ]}
      />
      <SetlistNameSheet
        isOpen={openSheet === "rename"}
        title={t("setlists.rename")}
        initialName={name}
        onSubmit={(newName) => dispatch(saveSetlist({ ...setlist, name: newName }))}
        onClose={() => setOpenSheet(null)}
      />
      <SetlistNameSheet
        isOpen={openSheet === "duplicate"}
        title={t("common.duplicate")}
        initialName={t("setlists.copyName", { name })}
        onSubmit={(newName) => dispatch(createSetlist(newName, setlist.songIds))}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: SPACING.sm },
});
