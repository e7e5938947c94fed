import type { LucideIcon } from "lucide-react-native";
import AlarmClockIcon from "lucide-react-native/icons/alarm-clock";
import ChartNoAxesColumnIcon from "lucide-react-native/icons/chart-no-axes-column";
import FlameIcon from "lucide-react-native/icons/flame";
import GuitarIcon from "lucide-react-native/icons/guitar";
import SunSnowIcon from "lucide-react-native/icons/sun-snow";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { switchReminder } from "@/store/reminders/operations";
import type { ReminderKind } from "@/store/reminders/slice";

const ICONS: Record<ReminderKind, LucideIcon> = {
  practice: AlarmClockIcon,
  streak: FlameIcon,
  weekly: ChartNoAxesColumnIcon,
  strings: GuitarIcon,
  seasonal: SunSnowIcon,
};

export function ReminderRow({ kind }: { kind: ReminderKind }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <SwitchRow
      icon={ICONS[kind]}
      title={t(`reminders.kinds.${kind}.title`)}
      subtitle={t(`reminders.kinds.${kind}.subtitle`)}
      isOn={useAppSelector((state) => state.reminders[`${kind}On`])}
      onChange={(isOn) => dispatch(switchReminder(kind, isOn))}
    />
  );
}
