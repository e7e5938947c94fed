import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui";
import { useIsWideScreen } from "@/hooks/useIsWideScreen";
import { SPACING } from "@/themes";

import type { Delivery } from "../listDeliveries";
import { NextDelivery } from "./NextDelivery";
import { NoDelivery } from "./NoDelivery";
import { WeekStrip } from "./WeekStrip";

/** What will arrive, or why nothing will. */
export function ScheduleCard({ deliveries }: { deliveries: Delivery[] }): ReactElement {
  const isWideScreen = useIsWideScreen();
  const hasDeliveries = deliveries.length > 0;

  return (
    <Card style={[styles.card, isWideScreen && styles.wideCard]}>
      {hasDeliveries ? <NextDelivery delivery={deliveries[0]} /> : <NoDelivery />}
      {(hasDeliveries || isWideScreen) && <WeekStrip deliveries={deliveries} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height with a delivery, so that turning on the first reminder does not move the switches.
  card: { minHeight: 262, justifyContent: "center" },
  wideCard: { minHeight: 440, gap: SPACING.xl, padding: SPACING.xl },
});
