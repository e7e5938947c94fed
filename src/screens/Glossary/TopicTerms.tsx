import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GroupedList } from "@/components/GroupedList";
import { TERM_IDS_BY_TOPIC, type TermId, type Topic } from "@/data/glossary/terms";

import { TermCarousel } from "./TermCarousel";
import { TermRow } from "./TermRow";

interface TopicTermsProps {
  topic: Topic;
  onOpenTerm: (termId: TermId) => void;
}

export function TopicTerms({ topic, onOpenTerm }: TopicTermsProps): ReactElement {
  const { t } = useTranslation();
  const termIds = TERM_IDS_BY_TOPIC[topic];

  return (
    <GroupedList
      header={<TermCarousel termIds={termIds} onOpenTerm={onOpenTerm} />}
      groups={[
        {
          title: t("glossary.termCount", { total: termIds.length }),
          items: termIds.map((id) => ({ id })),
        },
      ]}
      renderRow={({ id }) => <TermRow termId={id} onOpenTerm={onOpenTerm} />}
    />
  );
}
