import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { TermSheet } from "@/components/glossary/TermSheet";
import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { SearchField } from "@/components/ui";
import { createGlossarySearch } from "@/data/glossary/search";
import { type TermId, type Topic, TOPICS } from "@/data/glossary/terms";
import { useLanguage } from "@/hooks/useLanguage";
import { SPACING } from "@/themes";
import type { RootStackParamList } from "@/types/routes";

import { Overview } from "./Overview";
import { SearchResults } from "./SearchResults";
import { TopicTerms } from "./TopicTerms";

/** Shows the route's topic, or the overview without a known one. The search covers all topics. */
export function GlossaryScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, "Glossary">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const searchTerms = useMemo(() => createGlossarySearch(language), [language]);
  const [searchText, setSearchText] = useState("");
  const [history, setHistory] = useState<TermId[]>([]);
  const query = searchText.trim();
  const selectedTopic = TOPICS.find((topic) => topic === route.params?.topic);

  function openTerm(termId: TermId): void {
    Keyboard.dismiss();
    setHistory([termId]);
  }

  function openTopic(topic: Topic): void {
    Keyboard.dismiss();
    navigation.push("Glossary", { topic });
  }

  function renderContent(): ReactElement {
    if (query !== "")
      return (
        <SearchResults
          termIds={searchTerms(query)}
          onOpenTerm={openTerm}
          onClear={() => setSearchText("")}
        />
      );
    if (selectedTopic) return <TopicTerms topic={selectedTopic} onOpenTerm={openTerm} />;
    return <Overview onOpenTerm={openTerm} onOpenTopic={openTopic} />;
  }

  return (
    <StackScreen
      title={
        selectedTopic && query === "" ? t(`glossary.topics.${selectedTopic}`) : t("glossary.title")
      }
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
      <View style={styles.content}>{renderContent()}</View>
      <TermSheet history={history} onHistoryChange={setHistory} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // The content scrolls, and pads its own sides and top.
  content: { flex: 1, marginTop: -SPACING.sm, marginHorizontal: -SPACING.lg },
});
