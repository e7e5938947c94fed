import ArrowDownIcon from "lucide-react-native/icons/arrow-down";
import ArrowUpIcon from "lucide-react-native/icons/arrow-up";
import GripIcon from "lucide-react-native/icons/grip-vertical";
import PencilIcon from "lucide-react-native/icons/pencil";
import RepeatIcon from "lucide-react-native/icons/repeat";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSongFormat } from "@/components/setlists/useSongFormat";
import { ListRow, Text, useShowToast, useShowUndoToast } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { removeSong } from "@/store/setlists/operations";
import type { SetlistEntry } from "@/store/setlists/selectors";
import { insertSongId } from "@/store/setlists/slice";
import { MAX_FONT_SCALE, SPACING, usePalette } from "@/themes";

interface SongRowProps {
  setlistId: string;
  entry: SetlistEntry;
  index: number;
  isLast: boolean;
  onEdit: () => void;
  onMoveTo: (index: number) => void;
}

export function SongRow({
  setlistId,
  entry,
  index,
  isLast,
  onEdit,
  onMoveTo,
}: SongRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const { formatSetup } = useSongFormat();
  const { id: songId, title } = entry.song;

  function addEncore(): void {
    dispatch(insertSongId({ setlistId, songId }));
    showToast({ icon: RepeatIcon, message: t("setlists.song.encoreAdded", { title }) });
  }

  function handleDelete(): void {
    const undoRemoval = dispatch(removeSong(setlistId, entry.storedIndex));
    showUndoToast({
      icon: TrashIcon,
      message: t("setlists.song.removed", { title }),
      onUndo: undoRemoval,
    });
  }

  const actions = [
    { label: t("common.edit"), icon: PencilIcon, onPress: onEdit },
    index > 0 && {
      label: t("setlists.song.moveUp"),
      icon: ArrowUpIcon,
      onPress: () => onMoveTo(index - 1),
    },
    !isLast && {
      label: t("setlists.song.moveDown"),
      icon: ArrowDownIcon,
      onPress: () => onMoveTo(index + 1),
    },
    { label: t("setlists.song.encore"), icon: RepeatIcon, onPress: addEncore },
  ].filter((action) => action !== false);

  return (
    <ListRow
      title={title}
      subtitle={formatSetup(entry)}
      leading={
        <Text
          variant="headline"
          color="secondaryLabel"
          isCentered
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
          style={styles.number}
        >
          {index + 1}
        </Text>
      }
      trailing={
        <View aria-hidden testID={`drag-handle-${index}`} style={styles.handle}>
          <GripIcon size={20} color={palette.secondaryLabel} />
        </View>
      }
      actions={actions}
      onPress={onEdit}
      onDelete={handleDelete}
    />
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 28, flexShrink: 0 },
  handle: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
