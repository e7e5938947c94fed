import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  ActionRow,
  Button,
  Card,
  HStack,
  RowGroup,
  Section,
  SheetBody,
  Text,
  ValueRow,
} from "@/components/ui";
import { ResultRows } from "@/components/workshop/ResultRows";
import { SOURCE_ICONS } from "@/components/workshop/sourceIcons";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useUnits } from "@/hooks/useUnits";
import type { SetupLogEntry } from "@/store/setupLog/schema";

interface EntryDetailsProps {
  entry: SetupLogEntry;
  stringCount: number;
  onEdit: () => void;
  onDelete: () => void;
}

export function EntryDetails({
  entry,
  stringCount,
  onEdit,
  onDelete,
}: EntryDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const { formatLength } = useUnits();
  const saddleMoves = entry.saddleMoves.filter(({ mm }) => mm !== 0);

  const footer = (
    <HStack align="stretch">
      <Button isFlexible variant="danger" label={t("common.delete")} onPress={onDelete} />
      <Button isFlexible label={t("common.edit")} onPress={onEdit} />
    </HStack>
  );

  return (
    <SheetBody footer={footer}>
      <RowGroup>
        <ValueRow title={t("setupLog.date")} value={formatDate(entry.date)} />
        <ResultRows result={entry} before={entry.before} />
        {entry.intonationMap !== undefined && (
          <ActionRow
            icon={SOURCE_ICONS.intonationMap}
            title={t("setupLog.openMap")}
            hasChevron
            onPress={() => navigation.navigate("IntonationMap", { logEntryId: entry.id })}
          />
        )}
      </RowGroup>
      {saddleMoves.length > 0 && (
        <Section title={t("setupLog.saddleMoves")}>
          <RowGroup>
            {saddleMoves.map(({ string, mm }) => (
              <ValueRow
                key={string}
                title={t("setupLog.stringNumber", {
                  number: (entry.stringCount ?? stringCount) - string,
                })}
                value={t(mm > 0 ? "setupLog.awayFromNeck" : "setupLog.towardNeck", {
                  length: formatLength(Math.abs(mm)),
                })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {entry.note !== "" && (
        <Section title={t("setupLog.note")}>
          <Card>
            <Text selectable>{entry.note}</Text>
          </Card>
        </Section>
      )}
    </SheetBody>
  );
}
