import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FeaturePicture } from "@/components/pro/FeaturePicture";
import { Card, HStack, SectionLabel, Text, VStack } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { useDateFormat } from "@/hooks/useDateFormat";
import { type PlanStatus, selectPlanStatus } from "@/store/entitlement/selectors";
import type { CachedEntitlement } from "@/store/entitlement/slice";
import { type ColorName, CORNERS, SPACING, usePalette } from "@/themes";

const STATUS_COLORS: Record<PlanStatus, ColorName> = {
  active: "inTune",
  ending: "warning",
  offline: "warning",
  locked: "danger",
  lapsed: "secondaryLabel",
};

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDate } = useDateFormat();
  const { cache, lapsedPlan } = useAppSelector((state) => state.entitlement);
  const status = useAppSelector(selectPlanStatus);

  function describeFreePlan(): string {
    if (lapsedPlan === null) return t("subscription.details.free");
    return t("subscription.details.lapsed", { plan: t(`billing.plans.${lapsedPlan}.name`) });
  }

  function describePaidPlan({ plan, expiresAt, isRenewing }: CachedEntitlement): string {
    if (expiresAt === null)
      return t(isRenewing ? `billing.plans.${plan}.summary` : "subscription.details.ends");

    const date = formatDate(expiresAt);
    if (plan === "lifetime") return t("subscription.details.guaranteedUntil", { date });
    return t(`subscription.details.${isRenewing ? "renewsOn" : "endsOn"}`, { date });
  }

  return (
    <Card style={styles.card}>
      <FeaturePicture feature="general" />
      <VStack gap="xxs" style={styles.text}>
        <SectionLabel>{t("subscription.currentPlan")}</SectionLabel>
        <HStack justify="space-between" isWrapping>
          <Text role="heading" variant="largeTitle">
            {cache === null ? t("subscription.free") : t(`billing.plans.${cache.plan}.name`)}
          </Text>
          {status !== null && (
            <View style={[styles.status, { borderColor: palette[STATUS_COLORS[status]] }]}>
              <Text variant="captionStrong" color={STATUS_COLORS[status]}>
                {t(`subscription.status.${status}`)}
              </Text>
            </View>
          )}
        </HStack>
        <Text variant="callout" color="secondaryLabel">
          {cache === null ? describeFreePlan() : describePaidPlan(cache)}
        </Text>
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...CORNERS.xl, gap: SPACING.xs, padding: SPACING.sm },
  text: { padding: SPACING.md },
  status: {
    ...CORNERS.full,
    borderWidth: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
