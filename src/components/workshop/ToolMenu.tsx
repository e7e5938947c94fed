import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import RotateCcwIcon from "lucide-react-native/icons/rotate-ccw";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, ConfirmSheet, IconButton, type SheetAction } from "../ui";

interface ToolMenuProps {
  title: string;
  actions: SheetAction[];
  isDisabled?: boolean;
  onStartOver: () => void;
}

/** A header button with a tool's rarer actions. Starting over asks first. */
export function ToolMenu({ title, actions, isDisabled, onStartOver }: ToolMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const startOverAction = {
    label: t("pluck.startOver.action"),
    icon: RotateCcwIcon,
    isDestructive: true,
    onPress: () => setIsConfirming(true),
  };

  return (
    <>
      <IconButton
        icon={EllipsisIcon}
        accessibilityLabel={t("pluck.moreActions")}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={title}
        actions={[...actions, startOverAction]}
        onClose={() => setIsOpen(false)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("pluck.startOver.title")}
        message={t("pluck.startOver.message")}
        confirmLabel={t("pluck.startOver.confirm")}
        onConfirm={onStartOver}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
