import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { switchReminder } from "@/store/reminders/operations";
import type { ReminderKind } from "@/store/reminders/slice";

import { REMINDER_ICONS } from "./icons";
import type { Delivery } from "./listDeliveries";
import { useDeliveryTimeFormat } from "./useDeliveryTimeFormat";

interface ReminderRowProps {
  kind: ReminderKind;
  deliveries: Delivery[];
}

/** Says when the reminder comes next, or describes it while none is scheduled. */
export function ReminderRow({ kind, deliveries }: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatDeliveryTime = useDeliveryTimeFormat();

  function formatSubtitle(): string {
    const delivery = deliveries.find((candidate) => candidate.kind === kind);
    if (!delivery) return t(`reminders.kinds.${kind}.subtitle`);
    const time = formatDeliveryTime(delivery.timeMs);
    return t(kind === "streak" ? "reminders.nextStreakTime" : "reminders.nextTime", { time });
  }

  return (
    <SwitchRow
      icon={REMINDER_ICONS[kind]}
      title={t(`reminders.kinds.${kind}.title`)}
      subtitle={formatSubtitle()}
      isOn={useAppSelector((state) => state.reminders[`${kind}On`])}
      onChange={(isOn) => dispatch(switchReminder(kind, isOn))}
    />
  );
}
