import type { LucideIcon } from "lucide-react-native";
import CheckIcon from "lucide-react-native/icons/check";
import PencilIcon from "lucide-react-native/icons/pencil";
import RefreshIcon from "lucide-react-native/icons/refresh-cw";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, useShowUndoToast } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { deletePreset, type MetronomePreset, savePreset } from "@/store/metronome/presetsSlice";
import { selectPattern } from "@/store/metronome/selectors";
import { usePalette } from "@/themes";

import { formatPattern } from "../labels";

interface PresetRowProps {
  preset: MetronomePreset;
  onPress: () => void;
  onRename: () => void;
}

export function PresetRow({ preset, onPress, onRename }: PresetRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const showUndoToast = useShowUndoToast();
  const pattern = useAppSelector(selectPattern);
  const isLoaded = JSON.stringify(pattern) === JSON.stringify(preset.pattern);

  function offerUndo(icon: LucideIcon, message: string): void {
    showUndoToast({
      icon,
      message,
      onUndo: () => dispatch(savePreset(preset)),
    });
  }

  function handleOverwrite(): void {
    dispatch(savePreset({ ...preset, pattern }));
    offerUndo(RefreshIcon, t("metronome.presets.overwritten", { name: preset.name }));
  }

  function handleDelete(): void {
    dispatch(deletePreset(preset.id));
    offerUndo(TrashIcon, t("metronome.presets.deleted", { name: preset.name }));
  }

  return (
    <ListRow
      title={preset.name}
      subtitle={formatPattern(t, preset.pattern)}
      trailing={isLoaded && <CheckIcon size={20} strokeWidth={2.5} color={palette.inTune} />}
      onPress={onPress}
      onDelete={handleDelete}
      actions={[
        { label: t("metronome.presets.rename"), icon: PencilIcon, onPress: onRename },
        { label: t("metronome.presets.overwrite"), icon: RefreshIcon, onPress: handleOverwrite },
      ]}
    />
  );
}
