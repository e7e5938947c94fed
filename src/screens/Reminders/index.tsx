import { type ReactElement, useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { RowGroup, Section, Text } from "@/components/ui";

import { DeliveryNotice } from "./DeliveryNotice";
import { NextStringChangeRow } from "./NextStringChangeRow";
import { PracticeScheduleRows } from "./PracticeScheduleRows";
import { ReminderRow } from "./ReminderRow";

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToTop = useCallback(() => scrollViewRef.current?.scrollTo({ y: 0 }), []);

  return (
    <StackScreen
      title={t("reminders.title")}
      scrollViewRef={scrollViewRef}
      tour={{ id: "Reminders", steps: t("reminders.tour", { returnObjects: true }) }}
    >
      <DeliveryNotice onAppear={scrollToTop} />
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
