import BellOffIcon from "lucide-react-native/icons/bell-off";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { requestNotificationPermission } from "@/store/reminders/operations";
import { selectDeliveryProblem } from "@/store/reminders/selectors";

interface DeliveryNoticeProps {
  onAppear: () => void;
}

/** Says why the reminders that are on cannot arrive, and what to do about it. */
export function DeliveryNotice({ onAppear }: DeliveryNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectDeliveryProblem);

  useEffect(() => {
    if (problem !== null) onAppear();
  }, [problem, onAppear]);

  if (problem === null) return null;

  const actions = {
    denied: <Button label={t("common.openSettings")} isCompact onPress={system.openSettings} />,
    undetermined: (
      <Button
        label={t("reminders.allow")}
        isCompact
        onPress={() => dispatch(requestNotificationPermission())}
      />
    ),
    failed: null,
  };

  return (
    <Notice
      icon={BellOffIcon}
      title={t(`reminders.problems.${problem}.title`)}
      message={t(`reminders.problems.${problem}.message`)}
      trailing={actions[problem]}
    />
  );
}
