import BookmarkIcon from "lucide-react-native/icons/bookmark";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import {
  Button,
  IconButton,
  Sheet,
  SheetBody,
  StateIcon,
  StateView,
  VStack,
} from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useProGate } from "@/hooks/useProGate";
import { createId } from "@/store/createId";
import type { MetronomePreset } from "@/store/metronome/presetsSlice";
import { selectPattern, selectPresets } from "@/store/metronome/selectors";
import { loadPattern } from "@/store/metronome/slice";
import type { RootState } from "@/store/rootReducer";

import { PresetNameForm } from "./PresetNameForm";
import { PresetRow } from "./PresetRow";

export function PresetsControl(): ReactElement {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const { runWithPro } = useProGate();
  const presets = useAppSelector(selectPresets);
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState<MetronomePreset | null>(null);

  function createDraft(): void {
    setDraft({ id: createId(), name: "", pattern: selectPattern(store.getState()) });
  }

  function loadPreset(preset: MetronomePreset): void {
    dispatch(loadPattern(preset.pattern));
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon={BookmarkIcon}
        accessibilityLabel={t("metronome.presets.title")}
        onPress={() => runWithPro("fullMetronome", () => setIsOpen(true))}
      />
      <Sheet isOpen={isOpen} title={t("metronome.presets.title")} onClose={() => setIsOpen(false)}>
        <SheetBody
          footer={
            <Button
              icon={PlusIcon}
              label={t("metronome.presets.saveCurrent")}
              onPress={createDraft}
            />
          }
        >
          {presets.length === 0 ? (
            <StateView
              picture={<StateIcon icon={BookmarkIcon} />}
              title={t("metronome.presets.emptyTitle")}
              message={t("metronome.presets.emptyMessage")}
            />
          ) : (
            <VStack gap="sm">
              {presets.map((preset) => (
                <PresetRow
                  key={preset.id}
                  preset={preset}
                  onPress={() => loadPreset(preset)}
                  onRename={() => setDraft(preset)}
                />
              ))}
            </VStack>
          )}
        </SheetBody>
      </Sheet>
      <Sheet
        isOpen={draft !== null}
        title={draft?.name ? t("metronome.presets.rename") : t("metronome.presets.newTitle")}
        onClose={() => setDraft(null)}
      >
        {draft && <PresetNameForm preset={draft} onDone={() => setDraft(null)} />}
      </Sheet>
    </>
  );
}
