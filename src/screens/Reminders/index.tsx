import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { RowGroup, Section, Text } from "@/components/ui";

import { DeliveryNotice } from "./DeliveryNotice";
import { NextStringChangeRow } from "./NextStringChangeRow";
import { PracticeScheduleRows } from "./PracticeScheduleRows";
import { ReminderRow } from "./ReminderRow";

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <StackScreen
      title={t("reminders.title")}
      tour={{ id: "Reminders", steps: t("reminders.tour", { returnObjects: true }) }}
    >
      <DeliveryNotice />
      <Section title={t("reminders.sections.schedule")}>
        <TourTarget name="schedule">
          <RowGroup>
            <ReminderRow kind="practice" />
            <PracticeScheduleRows />
          </RowGroup>
        </TourTarget>
      </Section>
      <Section title={t("reminders.sections.progress")}>
        <TourTarget name="progress">
          <RowGroup>
            <ReminderRow kind="streak" />
            <ReminderRow kind="weekly" />
          </RowGroup>
        </TourTarget>
      </Section>
      <Section title={t("reminders.sections.guitars")}>
        <TourTarget name="guitars">
          <RowGroup>
            <ReminderRow kind="strings" />
            <NextStringChangeRow />
            <ReminderRow kind="seasonal" />
          </RowGroup>
        </TourTarget>
      </Section>
      <Text variant="caption" color="secondaryLabel" isCentered>
        {t("reminders.privacy")}
      </Text>
    </StackScreen>
  );
}
