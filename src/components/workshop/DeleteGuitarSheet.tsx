import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { type Profile, removeProfile } from "@/store/profiles/slice";
import { selectLogEntries } from "@/store/setupLog/selectors";

import { ConfirmSheet } from "../ui";

interface DeleteGuitarSheetProps {
  /** Null closes the sheet. */
  profile: Profile | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteGuitarSheet({
  profile,
  onClose,
  onDeleted,
}: DeleteGuitarSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const entryCount = useAppSelector((state) =>
    profile ? selectLogEntries(state, profile.id).length : 0,
  );

  function deleteProfile(): void {
    if (profile) dispatch(removeProfile(profile.id));
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      isOpen={profile !== null}
      title={t("guitars.delete.title")}
      message={
        entryCount === 0
          ? t("guitars.delete.message", { name: profile?.name })
          : t("guitars.delete.messageWithLog", { name: profile?.name, count: entryCount })
      }
      confirmLabel={t("common.delete")}
      onConfirm={deleteProfile}
      onClose={onClose}
    />
  );
}
