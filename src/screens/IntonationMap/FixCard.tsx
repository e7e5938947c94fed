import UserRoundCogIcon from "lucide-react-native/icons/user-round-cog";
import WrenchIcon from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, HStack, IconWell, SectionLabel, Text, VStack } from "@/components/ui";

import type { FixDescription } from "./useFixFormat";

interface FixCardProps {
  fix: FixDescription;
  /** The fix's number in the working order. */
  number?: number;
}

export function FixCard({ fix, number }: FixCardProps): ReactElement {
  const { t } = useTranslation();
  const label = fix.needsTechnician ? t("intonation.forTechnician") : t("intonation.forPlayer");

  return (
    <Card accessible>
      <HStack gap="md">
        <IconWell icon={fix.needsTechnician ? UserRoundCogIcon : WrenchIcon} size={40} />
        <VStack gap="xxs" isFlexible>
          <SectionLabel>{number === undefined ? label : `${number} · ${label}`}</SectionLabel>
          <Text variant="headline">{fix.title}</Text>
        </VStack>
      </HStack>
      <VStack gap="sm">
        <Text variant="callout" color="secondaryLabel">
          {fix.cause}
        </Text>
        <Text variant="callout">{fix.advice}</Text>
      </VStack>
    </Card>
  );
}
