import { useNavigation } from "@react-navigation/native";
import XIcon from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BillingButton } from "@/components/pro/BillingButton";
import { ReplayTourButton, TourTarget, useTour } from "@/components/tour";
import { HStack, IconButton } from "@/components/ui";
import { restorePurchases } from "@/store/entitlement/operations";
import { SPACING } from "@/themes";

export function PaywallHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { replayTour } = useTour({
    id: "Paywall",
    steps: t("billing.tour", { returnObjects: true }),
  });

  return (
    <HStack justify="space-between" style={styles.header}>
      <IconButton icon={XIcon} accessibilityLabel={t("common.close")} onPress={navigation.goBack} />
      <HStack>
        <TourTarget name="restore">
          <BillingButton
            label={t("billing.restore")}
            variant="outline"
            isCompact
            operation="restore"
            thunk={restorePurchases()}
          />
        </TourTarget>
        <ReplayTourButton onPress={replayTour} />
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm },
});
