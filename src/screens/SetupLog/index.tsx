import { FlashList } from "@shopify/flash-list";
import PlusIcon from "lucide-react-native/icons/plus";
import TrashIcon from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import {
  Button,
  FadingScrollView,
  Sheet,
  StateIcon,
  StateView,
  Text,
  useShowUndoToast,
} from "@/components/ui";
import { GuitarGate } from "@/components/workshop/GuitarGate";
import { SOURCE_ICONS } from "@/components/workshop/sourceIcons";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import type { Guitar } from "@/store/profiles/selectors";
import type { SetupLogEntry } from "@/store/setupLog/schema";
import { selectLogEntries } from "@/store/setupLog/selectors";
import { removeLogEntry, saveLogEntry } from "@/store/setupLog/slice";
import { SPACING } from "@/themes";

import { EntryDetails } from "./EntryDetails";
import { EntryForm } from "./EntryForm";
import { EntryRow } from "./EntryRow";
import { HistoryCard } from "./HistoryCard";

type OpenSheet =
  | { kind: "details"; entry: SetupLogEntry }
  | { kind: "form"; entry?: SetupLogEntry };

export function SetupLogScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <GuitarGate title={t("setupLog.title")}>{(guitar) => <SetupLog guitar={guitar} />}</GuitarGate>
  );
}

function SetupLog({ guitar }: { guitar: Guitar }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useShowUndoToast();
  const entries = useAppSelector((state) => selectLogEntries(state, guitar.id));
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  function deleteEntry(entry: SetupLogEntry): void {
    closeSheet();
    dispatch(removeLogEntry(entry.id));
    showUndoToast({
      icon: TrashIcon,
      message: t("setupLog.deleted"),
      onUndo: () => dispatch(saveLogEntry(entry)),
    });
  }

  function renderEntry({ item: entry }: { item: SetupLogEntry }): ReactElement {
    return (
      <View style={styles.row}>
        <EntryRow
          key={entry.id}
          entry={entry}
          onPress={() => setSheet({ kind: "details", entry })}
          onEdit={() => setSheet({ kind: "form", entry })}
          onDelete={() => deleteEntry(entry)}
        />
      </View>
    );
  }

  const header = (
    <>
      <TourTarget name="chart">
        <HistoryCard guitar={guitar} entries={entries} />
      </TourTarget>
      <Text variant="calloutStrong" color="secondaryLabel" style={styles.caption}>
        {`${guitar.name} · ${t("workshop.status.entries", { count: entries.length })}`}
      </Text>
    </>
  );

  return (
    <>
      <StackScreen
        title={t("setupLog.title")}
        tour={{ id: "SetupLog", steps: t("setupLog.tour", { returnObjects: true }) }}
        hasOwnScrollView={entries.length > 0}
        footer={
          <TourTarget name="add">
            <Button
              icon={PlusIcon}
              label={t("setupLog.add")}
              onPress={() => setSheet({ kind: "form" })}
            />
          </TourTarget>
        }
      >
        {entries.length === 0 ? (
          <StateView
            picture={<StateIcon icon={SOURCE_ICONS.manual} />}
            title={t("setupLog.empty.title")}
            message={t("setupLog.empty.message")}
          />
        ) : (
          <FlashList
            data={entries}
            keyExtractor={({ id }) => id}
            renderItem={renderEntry}
            renderScrollComponent={FadingScrollView}
            ListHeaderComponent={header}
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
          />
        )}
      </StackScreen>
      <Sheet
        isOpen={sheet?.kind === "details"}
        title={t(`setupLog.sources.${sheet?.entry?.source ?? "manual"}`)}
        onClose={closeSheet}
      >
        {sheet?.kind === "details" && (
          <EntryDetails
            entry={sheet.entry}
            guitar={guitar}
            onEdit={() => setSheet({ ...sheet, kind: "form" })}
            onDelete={() => deleteEntry(sheet.entry)}
          />
        )}
      </Sheet>
      <Sheet
        isOpen={sheet?.kind === "form"}
        title={t(sheet?.entry ? "setupLog.form.editTitle" : "setupLog.form.newTitle")}
        onClose={closeSheet}
      >
        <EntryForm
          key={sheet?.entry?.id}
          profileId={guitar.id}
          entry={sheet?.entry}
          onSaved={closeSheet}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
  row: { paddingBottom: SPACING.sm },
});
