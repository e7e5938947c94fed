import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { RowGroup, Section, Text } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectDeliveryProblem } from "@/store/reminders/selectors";

import { NextStringChangeRow } from "./NextStringChangeRow";
import { PracticeScheduleRows } from "./PracticeScheduleRows";
import { ReminderRow } from "./ReminderRow";
import { ScheduleCard } from "./ScheduleCard";
import { useDeliveries } from "./useDeliveries";

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const deliveries = useDeliveries();
  const problem = useAppSelector(selectDeliveryProblem);

  useEffect(() => {
    if (problem !== null) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [problem]);

  return (
    <StackScreen
      title={t("reminders.title")}
      scrollViewRef={scrollViewRef}
      tour={{ id: "Reminders", steps: t("reminders.tour", { returnObjects: true }) }}
    >
      <TourTarget name="next">
        <ScheduleCard deliveries={deliveries} />
      </TourTarget>
      <Section title={t("reminders.sections.schedule")}>
        <TourTarget name="schedule">
          <RowGroup>
            <ReminderRow kind="practice" deliveries={deliveries} />
            <PracticeScheduleRows />
          </RowGroup>
        </TourTarget>
      </Section>
      <Section title={t("reminders.sections.progress")}>
        <TourTarget name="progress">
          <RowGroup>
            <ReminderRow kind="streak" deliveries={deliveries} />
            <ReminderRow kind="weekly" deliveries={deliveries} />
          </RowGroup>
        </TourTarget>
      </Section>
      <Section title={t("reminders.sections.guitars")}>
        <TourTarget name="guitars">
          <RowGroup>
            <ReminderRow kind="strings" deliveries={deliveries} />
            <NextStringChangeRow />
            <ReminderRow kind="seasonal" deliveries={deliveries} />
          </RowGroup>
        </TourTarget>
      </Section>
      <Text variant="caption" color="secondaryLabel" isCentered>
        {t("reminders.privacy")}
      </Text>
    </StackScreen>
  );
}
