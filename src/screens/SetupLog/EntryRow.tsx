import PencilIcon from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconWell, ListRow } from "@/components/ui";
import { SOURCE_ICONS } from "@/components/workshop/sourceIcons";
import { useResultSummary } from "@/components/workshop/useResultSummary";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { SetupLogEntry } from "@/store/setupLog/schema";

interface EntryRowProps {
  entry: SetupLogEntry;
  onPress: () => void;
  onEdit: () => void;
  onDelete: () => void;
}

export function EntryRow({ entry, onEdit, ...rowProps }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { relief, action, ...others } = useResultSummary()(entry);
  const details = [
    relief && t("setupLog.relief", { length: relief.text }),
    action && t("setupLog.action", { length: action.text }),
    ...Object.values(others).map(({ text }) => text),
    entry.note,
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <ListRow
      {...rowProps}
      title={t(`setupLog.sources.${entry.source}`)}
      subtitle={`${formatDate(entry.date)}\n${details}`.trim()}
      leading={<IconWell icon={SOURCE_ICONS[entry.source]} size={40} />}
      actions={[{ label: t("common.edit"), icon: PencilIcon, onPress: onEdit }]}
    />
  );
}
