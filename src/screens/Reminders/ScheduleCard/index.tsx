import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui";

import type { Delivery } from "../listDeliveries";
import { NextDelivery } from "./NextDelivery";
import { NoDelivery } from "./NoDelivery";
import { WeekStrip } from "./WeekStrip";

/** What will arrive, or why nothing will. */
export function ScheduleCard({ deliveries }: { deliveries: Delivery[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {deliveries.length === 0 ? (
        <NoDelivery />
      ) : (
        <>
          <NextDelivery delivery={deliveries[0]} />
          <WeekStrip deliveries={deliveries} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height with a delivery, so that turning on the first reminder does not move the switches.
  card: { minHeight: 262, justifyContent: "center" },
});
