import RotateCcwIcon from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, useShowToast } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { updateSettings } from "@/store/settings/slice";

export function ResetToursRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  function resetTours(): void {
    // The tour of this screen would start at once, on top of the confirmation.
    dispatch(updateSettings({ areToursEnabled: true, toursSeen: { Settings: true } }));
    showToast({ icon: RotateCcwIcon, message: t("settings.resetTours.confirmation") });
  }

  return (
    <ActionRow
      icon={RotateCcwIcon}
      title={t("settings.resetTours.title")}
      subtitle={t("settings.resetTours.subtitle")}
      onPress={resetTours}
    />
  );
}
