import { useNavigation } from "@react-navigation/native";
import CircleQuestionMarkIcon from "lucide-react-native/icons/circle-question-mark";
import XIcon from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useBillingOperation } from "@/components/pro/useBillingOperation";
import { TourTarget, useTour } from "@/components/tour";
import { Button, HStack, IconButton } from "@/components/ui";
import { restorePurchases } from "@/store/entitlement/operations";
import { SPACING } from "@/themes";

export function PaywallHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { operation, isBusy, runOperation } = useBillingOperation();
  const { replayTour } = useTour({
    id: "Paywall",
    steps: t("billing.tour", { returnObjects: true }),
  });

  return (
    <HStack justify="space-between" style={styles.header}>
      <IconButton icon={XIcon} accessibilityLabel={t("common.close")} onPress={navigation.goBack} />
      <HStack>
        <TourTarget name="restore">
          <Button
            label={t("billing.restore")}
            variant="outline"
            isCompact
            isDisabled={isBusy}
            isBusy={operation === "restore"}
            onPress={() => runOperation(restorePurchases())}
          />
        </TourTarget>
        <IconButton
          icon={CircleQuestionMarkIcon}
          accessibilityLabel={t("tour.replay")}
          onPress={replayTour}
        />
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm },
});
