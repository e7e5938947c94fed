import { useNavigation } from "@react-navigation/native";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TourTarget } from "@/components/tour";
import { Button, Card, HStack, Text, Touchable } from "@/components/ui";
import { GuitarDrawing } from "@/components/workshop/GuitarDrawing";
import { SOURCE_ICONS } from "@/components/workshop/sourceIcons";
import { useGuitarSummary } from "@/components/workshop/useGuitarSummary";
import { useAppSelector } from "@/hooks/useAppStore";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useLocalDate } from "@/hooks/useLocalDate";
import { getStringsDueDate } from "@/lib/setup/stringLife";
import type { Guitar } from "@/store/profiles/selectors";
import { SPACING, usePalette } from "@/themes";

import { GuitarSheet } from "./GuitarSheet";
import { StringAgeRing } from "./StringAgeRing";

export function GuitarCard({ guitar }: { guitar: Guitar }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const today = parseISO(useLocalDate());
  const { formatDate } = useDateFormat();
  const summary = useGuitarSummary()(guitar);
  const isSetupStarted = useAppSelector((state) => guitar.id in state.fullSetups);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const dueDate = getStringsDueDate(guitar);
  const remainingDays = dueDate && differenceInCalendarDays(dueDate, today);
  const isDue = remainingDays !== null && remainingDays <= 0;
  const stringStatus = dueDate
    ? t(isDue ? "workshop.stringsOverdue" : "workshop.stringsDue", { date: formatDate(dueDate) })
    : t("workshop.noRestringDate");

  return (
    <Card>
      <HStack gap="md">
        <Touchable
          accessibilityLabel={`${guitar.name}, ${summary}, ${stringStatus}`}
          accessibilityHint={t("workshop.guitarHint")}
          onPress={() => setIsSheetOpen(true)}
          style={styles.identity}
        >
          <HStack gap="xs">
            <Text variant="title" numberOfLines={2}>
              {guitar.name}
            </Text>
            <ChevronDownIcon size={20} color={palette.label} />
          </HStack>
          <Text variant="callout" color="secondaryLabel">
            {summary}
          </Text>
          <Text variant="callout" color={isDue ? "outOfTune" : "secondaryLabel"}>
            {stringStatus}
          </Text>
        </Touchable>
        {remainingDays === null ? (
          <GuitarDrawing guitar={guitar} width={68} isThumbnail />
        ) : (
          <StringAgeRing
            ageDays={Math.max(0, guitar.stringLifeDays - remainingDays)}
            lifeDays={guitar.stringLifeDays}
          />
        )}
      </HStack>
      <HStack isWrapping>
        <TourTarget name="fullSetup" style={styles.action}>
          <Button
            isCompact
            icon={SOURCE_ICONS.fullSetup}
            label={t(isSetupStarted ? "fullSetup.resume" : "fullSetup.title")}
            onPress={() => navigation.navigate("FullSetup")}
          />
        </TourTarget>
        <TourTarget name="restring" style={styles.action}>
          <Button
            isCompact
            variant="outline"
            icon={SOURCE_ICONS.restring}
            label={t("restring.title")}
            onPress={() => navigation.navigate("Restring")}
          />
        </TourTarget>
      </HStack>
      <GuitarSheet guitar={guitar} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, gap: SPACING.xs },
  action: { flexGrow: 1 },
});
