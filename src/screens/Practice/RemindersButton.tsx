import { useNavigation } from "@react-navigation/native";
import BellIcon from "lucide-react-native/icons/bell";
import BellOffIcon from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectDeliveryProblem } from "@/store/reminders/selectors";

export function RemindersButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasProblem = useAppSelector(selectDeliveryProblem) !== null;

  return (
    <IconButton
      icon={hasProblem ? BellOffIcon : BellIcon}
      accessibilityLabel={hasProblem ? t("reminders.titleWithProblem") : t("reminders.title")}
      onPress={() => navigation.navigate("Reminders")}
    />
  );
}
