import type { LucideIcon } from "lucide-react-native";
import AlarmClockIcon from "lucide-react-native/icons/alarm-clock";
import ChartNoAxesColumnIcon from "lucide-react-native/icons/chart-no-axes-column";
import FlameIcon from "lucide-react-native/icons/flame";
import GuitarIcon from "lucide-react-native/icons/guitar";
import SunSnowIcon from "lucide-react-native/icons/sun-snow";

import type { ReminderKind } from "@/store/reminders/slice";

export const REMINDER_ICONS: Record<ReminderKind, LucideIcon> = {
  practice: AlarmClockIcon,
  streak: FlameIcon,
  weekly: ChartNoAxesColumnIcon,
  strings: GuitarIcon,
  seasonal: SunSnowIcon,
};
