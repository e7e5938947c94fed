import TrashIcon from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Tuning } from "@/data/instruments";
import { useAppDispatch } from "@/hooks/useAppStore";
import { createId } from "@/store/createId";
import {
  addCustomTuning,
  deleteCustomTuning,
  updateCustomTuning,
} from "@/store/customTunings/slice";

import { ConfirmSheet, IconButton, Sheet } from "../ui";
import { CustomTuningForm } from "./CustomTuningForm";

export interface TuningDraft {
  /** The custom tuning to edit, or the tuning that a new one starts from. */
  source: Tuning;
  isNew: boolean;
}

interface CustomTuningSheetProps {
  /** Null closes the sheet. */
  draft: TuningDraft | null;
  onCreated: (tuning: Tuning) => void;
  onClose: () => void;
}

export function CustomTuningSheet({
  draft,
  onCreated,
  onClose,
}: CustomTuningSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function saveTuning(
    { source, isNew }: TuningDraft,
    values: Pick<Tuning, "name" | "notes">,
  ): void {
    onClose();
    if (isNew) {
      const { instrumentId, courseSizes, pro } = source;
      const record = { id: createId(), instrumentId, courseSizes, ...values };
      dispatch(addCustomTuning(record));
      onCreated({ ...record, pro, isCustom: true });
    } else {
      dispatch(updateCustomTuning({ id: source.id, ...values }));
    }
  }

  function deleteTuning(): void {
    if (draft) dispatch(deleteCustomTuning(draft.source.id));
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={draft !== null}
        title={t(draft?.isNew ? "instruments.custom.new" : "instruments.custom.edit")}
        headerAction={
          draft?.isNew ? undefined : (
            <IconButton
              icon={TrashIcon}
              accessibilityLabel={t("instruments.custom.delete")}
              onPress={() => setIsConfirmingDelete(true)}
            />
          )
        }
        onClose={onClose}
      >
        {draft && <CustomTuningForm {...draft} onSubmit={(values) => saveTuning(draft, values)} />}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        title={t("instruments.custom.deleteTitle")}
        message={t("instruments.custom.deleteMessage", { name: draft?.source.name })}
        confirmLabel={t("common.delete")}
        onConfirm={deleteTuning}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
