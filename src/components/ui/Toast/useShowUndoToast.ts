import { useTranslation } from "react-i18next";

import { useShowToast } from ".";
import type { Toast } from "./ToastBanner";

interface UndoToast extends Omit<Toast, "action"> {
  onUndo: () => void;
}

export function useShowUndoToast(): (toast: UndoToast) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return ({ onUndo, ...toast }) =>
    showToast({ ...toast, action: { label: t("common.undo"), onPress: onUndo } });
}
