import CheckIcon from "lucide-react-native/icons/check";
import HandIcon from "lucide-react-native/icons/hand";
import InfoIcon from "lucide-react-native/icons/info";
import MoonIcon from "lucide-react-native/icons/moon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, HStack, IconWell, SectionLabel, Text, VStack } from "@/components/ui";
import { useUnits } from "@/hooks/useUnits";
import type { TrussRodAdvice } from "@/lib/neck/trussRod";

import { TurnDrawing } from "./TurnDrawing";

const ICONS = {
  onTarget: { icon: CheckIcon, color: "inTune" },
  nearTarget: { icon: CheckIcon, color: "inTune" },
  noRod: { icon: InfoIcon, color: "label" },
  unresponsive: { icon: HandIcon, color: "warning" },
  turnLimit: { icon: MoonIcon, color: "warning" },
  outOfRange: { icon: HandIcon, color: "warning" },
} as const;

interface TrussRodCardProps {
  advice: TrussRodAdvice;
  /** This neck's own change in relief per quarter turn. */
  rateMm: number | undefined;
  isBass: boolean;
  onTurned: (quarterTurns: number) => void;
}

function AdviceHeader({
  action,
  picture,
}: Pick<TrussRodAdvice, "action"> & { picture: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <HStack accessible gap="lg">
      {picture}
      <VStack gap="xxs" isFlexible>
        <SectionLabel>{t("neck.trussRod.title")}</SectionLabel>
        <Text variant="title">{t(`neck.trussRod.${action}.title`)}</Text>
        <Text variant="callout" color="secondaryLabel">
          {t(`neck.trussRod.${action}.message`)}
        </Text>
      </VStack>
    </HStack>
  );
}

export function TrussRodCard({
  advice,
  rateMm,
  isBass,
  onTurned,
}: TrussRodCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useUnits();

  if (!("totalQuarterTurns" in advice)) {
    return (
      <Card>
        <AdviceHeader
          action={advice.action}
          picture={<IconWell {...ICONS[advice.action]} size={56} />}
        />
      </Card>
    );
  }

  function describeTotal(count: number | null): string {
    if (count === null) return t("neck.trussRod.unknownTotal");
    return count === 0 ? t("neck.trussRod.smallTotal") : t("neck.trussRod.total", { count });
  }

  const isTightening = advice.action === "tighten";
  const notes = [
    isBass && t("neck.trussRod.slackenStrings"),
    rateMm !== undefined && t("neck.trussRod.rate", { length: formatLength(rateMm) }),
    t("neck.trussRod.technician"),
  ];

  return (
    <Card>
      <AdviceHeader action={advice.action} picture={<TurnDrawing isClockwise={isTightening} />} />
      <VStack gap="xs">
        <Text variant="callout">{describeTotal(advice.totalQuarterTurns)}</Text>
        <Text variant="caption" color="secondaryLabel">
          {notes.filter(Boolean).join(" ")}
        </Text>
      </VStack>
      <Button
        variant="outline"
        isCompact
        icon={CheckIcon}
        label={t("neck.trussRod.confirmTurn")}
        onPress={() => onTurned(isTightening ? 1 : -1)}
      />
    </Card>
  );
}
