import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, HStack, SectionLabel, SheetBody, Text, VStack } from "@/components/ui";
import { GuitarDrawing } from "@/components/workshop/GuitarDrawing";
import { ResultCards } from "@/components/workshop/ResultCards";
import { SOURCE_ICONS } from "@/components/workshop/sourceIcons";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Guitar } from "@/store/profiles/selectors";
import type { SetupLogEntry } from "@/store/setupLog/schema";

interface EntryDetailsProps {
  entry: SetupLogEntry;
  guitar: Guitar;
  onEdit: () => void;
  onDelete: () => void;
}

export function EntryDetails({ entry, guitar, onEdit, onDelete }: EntryDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();

  const openMapButton = (
    <Button
      isCompact
      variant="outline"
      icon={SOURCE_ICONS.intonationMap}
      label={t("setupLog.openMap")}
      onPress={() => navigation.navigate("IntonationMap", { logEntryId: entry.id })}
    />
  );
  const footer = (
    <HStack align="stretch">
      <Button isFlexible variant="danger" label={t("common.delete")} onPress={onDelete} />
      <Button isFlexible label={t("common.edit")} onPress={onEdit} />
    </HStack>
  );

  return (
    <SheetBody footer={footer}>
      <Text variant="callout" color="secondaryLabel" isCentered>
        {`${guitar.name} · ${formatDate(entry.date)}`}
      </Text>
      {entry.source === "restring" && (
        <VStack align="center">
          <GuitarDrawing guitar={guitar} width={280} />
        </VStack>
      )}
      {entry.note !== "" && (
        <Card>
          <VStack gap="xs">
            <SectionLabel>{t("setupLog.note")}</SectionLabel>
            <Text selectable>{entry.note}</Text>
          </VStack>
        </Card>
      )}
      <ResultCards guitar={guitar} result={entry} before={entry.before} mapAction={openMapButton} />
    </SheetBody>
  );
}
