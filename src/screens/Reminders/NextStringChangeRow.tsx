import { useNavigation } from "@react-navigation/native";
import CalendarIcon from "lucide-react-native/icons/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { useDateFormat } from "@/hooks/useDateFormat";
import { selectStringChanges } from "@/store/reminders/selectors";

export function NextStringChangeRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useDateFormat();
  const isOn = useAppSelector((state) => state.reminders.stringsOn);
  const change = useAppSelector(selectStringChanges).at(0);
  if (!isOn) return null;

  const labels = change
    ? {
        title: change.profile.name,
        subtitle: t("reminders.stringsDue", { date: formatRelativeDate(change.dueDate) }),
      }
    : t("reminders.noStringDate", { returnObjects: true });

  return (
    <ActionRow
      {...labels}
      icon={CalendarIcon}
      hasChevron
      onPress={() => navigation.navigate("Guitars")}
    />
  );
}
