import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, HStack, Text } from "@/components/ui";
import type { PlanId } from "@/services/billing/BillingService";

export function PurchaseTerms({ planId }: { planId: PlanId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <Text variant="caption" color="secondaryLabel" isCentered>
        {t(`billing.plans.${planId}.terms`)}
      </Text>
      <HStack justify="center" isWrapping>
        <Button
          label={t("billing.terms")}
          variant="plain"
          isCompact
          onPress={() => navigation.navigate("Terms")}
        />
        <Button
          label={t("billing.privacy")}
          variant="plain"
          isCompact
          onPress={() => navigation.navigate("Privacy")}
        />
      </HStack>
    </View>
  );
}
