import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { ListGroup } from "@/components/instruments/GroupedList";
import { createGlossarySearch } from "@/data/glossary/search";
import { TERM_IDS_BY_TOPIC, type TermId, type Topic, TOPICS } from "@/data/glossary/terms";

type TermGroup = ListGroup<{ id: TermId }>;

function createGroup(title: string, termIds: readonly TermId[]): TermGroup {
  return { title, items: termIds.map((id) => ({ id })) };
}

/** A null `selectedTopic` lists every topic. A `query` searches all terms, whatever the topic. */
export function useTermGroups(selectedTopic: Topic | null, query: string): TermGroup[] {
  const { t, i18n } = useTranslation();
  const language = i18n.language === "tr" ? "tr" : "en";
  const searchTerms = useMemo(() => createGlossarySearch(language), [language]);
  if (query !== "") return [createGroup(t("glossary.search.results"), searchTerms(query))];

  const topics = selectedTopic ? [selectedTopic] : TOPICS;
  return topics.map((topic) =>
    createGroup(t(`glossary.topics.${topic}`), TERM_IDS_BY_TOPIC[topic]),
  );
}
