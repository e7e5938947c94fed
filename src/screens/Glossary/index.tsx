import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { TermSheet } from "@/components/glossary/TermSheet";
import { GroupedList } from "@/components/instruments/GroupedList";
import { NoSearchResults } from "@/components/NoSearchResults";
import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { ActionRow, SearchField } from "@/components/ui";
import type { TermId, Topic } from "@/data/glossary/terms";
import { SPACING } from "@/themes";

import { TopicStrip } from "./TopicStrip";
import { useTermGroups } from "./useTermGroups";

export function GlossaryScreen(): ReactElement {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<Topic | null>(null);
  const [searchText, setSearchText] = useState("");
  const [history, setHistory] = useState<TermId[]>([]);
  const query = searchText.trim();
  const groups = useTermGroups(topic, query);

  function openTerm(termId: TermId): void {
    Keyboard.dismiss();
    setHistory([termId]);
  }

  return (
    <StackScreen
      title={t("glossary.title")}
      tour={{ id: "Glossary", steps: t("glossary.tour", { returnObjects: true }) }}
      hasOwnScrollView
    >
      <TourTarget name="search">
        <SearchField
          placeholder={t("glossary.search.placeholder")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </TourTarget>
      {query === "" && <TopicStrip selectedTopic={topic} onSelect={setTopic} />}
      <View style={styles.list}>
        <GroupedList
          // Each topic and the search results start at the top.
          key={query === "" ? topic : "results"}
          groups={groups}
          renderRow={({ id }) => (
            <ActionRow
              title={t(`glossary.terms.${id}.name`)}
              subtitle={t(`glossary.terms.${id}.summary`)}
              hasChevron
              onPress={() => openTerm(id)}
            />
          )}
          emptyState={
            <NoSearchResults
              {...t("glossary.search.empty", { returnObjects: true })}
              onClear={() => setSearchText("")}
            />
          }
        />
      </View>
      <TermSheet history={history} onHistoryChange={setHistory} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // The list pads its own sides and its first heading.
  list: { flex: 1, marginTop: -SPACING.sm, marginHorizontal: -SPACING.lg },
});
