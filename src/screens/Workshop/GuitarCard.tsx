import { useNavigation } from "@react-navigation/native";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TourTarget } from "@/components/tour";
import { Button, Card, HStack, Text, Touchable } from "@/components/ui";
import { FittedGuitarDrawing, GuitarDrawing } from "@/components/workshop/GuitarDrawing";
import { SOURCE_ICONS } from "@/components/workshop/sourceIcons";
import { useGuitarSummary } from "@/components/workshop/useGuitarSummary";
import { useStringLife } from "@/components/workshop/useStringLife";
import { useAppSelector } from "@/hooks/useAppStore";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Guitar } from "@/store/profiles/selectors";
import { SPACING, usePalette } from "@/themes";

import { GuitarSheet } from "./GuitarSheet";
import { StringAgeRing } from "./StringAgeRing";

interface GuitarCardProps {
  guitar: Guitar;
  hasFullDrawing: boolean;
}

export function GuitarCard({ guitar, hasFullDrawing }: GuitarCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const stringLife = useStringLife(guitar);
  const { formatDate } = useDateFormat();
  const summary = useGuitarSummary()(guitar);
  const isSetupStarted = useAppSelector((state) => guitar.id in state.fullSetups);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stringStatus = stringLife
    ? t(stringLife.isDue ? "workshop.stringsOverdue" : "workshop.stringsDue", {
        date: formatDate(stringLife.dueDate),
      })
    : t("workshop.noRestringDate");

  return (
    <Card style={styles.card}>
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
          <Text variant="callout" color={stringLife?.isDue ? "outOfTune" : "secondaryLabel"}>
            {stringStatus}
          </Text>
        </Touchable>
        {stringLife && (
          <StringAgeRing ageDays={stringLife.ageDays} lifeDays={guitar.stringLifeDays} />
        )}
        {!stringLife && !hasFullDrawing && <GuitarDrawing guitar={guitar} width={68} isThumbnail />}
      </HStack>
      {hasFullDrawing && <FittedGuitarDrawing guitar={guitar} />}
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
  card: { flexGrow: 1 },
  identity: { flex: 1, gap: SPACING.xs },
  action: { flexGrow: 1 },
});
