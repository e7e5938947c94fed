import BellIcon from "lucide-react-native/icons/bell";
import BellOffIcon from "lucide-react-native/icons/bell-off";
import MoonStarIcon from "lucide-react-native/icons/moon-star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, IconWell, Text, VStack } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { requestNotificationPermission, switchReminder } from "@/store/reminders/operations";
import { selectDeliveryProblem } from "@/store/reminders/selectors";
import { selectIsAnyReminderOn } from "@/store/reminders/slice";

const ICONS = {
  off: MoonStarIcon,
  idle: BellIcon,
  denied: BellOffIcon,
  undetermined: BellOffIcon,
  failed: BellOffIcon,
};

/** Says why no reminder will arrive, and what to do about it. */
export function NoDelivery(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectDeliveryProblem);
  const isAnyOn = useAppSelector(selectIsAnyReminderOn);
  const cause = problem ?? (isAnyOn ? "idle" : "off");

  const actions = {
    off: { label: t("reminders.start"), onPress: () => dispatch(switchReminder("practice", true)) },
    idle: null,
    denied: { label: t("common.openSettings"), onPress: system.openSettings },
    undetermined: {
      label: t("reminders.allow"),
      onPress: () => dispatch(requestNotificationPermission()),
    },
    failed: null,
  };
  const action = actions[cause];
  const title = t(`reminders.causes.${cause}.title`);
  useAnnouncement(title);

  return (
    <VStack gap="lg" align="center">
      <IconWell icon={ICONS[cause]} size={68} color={problem ? "warning" : "label"} />
      <VStack accessible gap="xs" style={styles.text}>
        <Text variant="title" isCentered>
          {title}
        </Text>
        <Text variant="callout" color="secondaryLabel" isCentered>
          {t(`reminders.causes.${cause}.message`)}
        </Text>
      </VStack>
      {action && <Button {...action} isCompact />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: 300 },
});
