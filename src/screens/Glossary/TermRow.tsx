import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow } from "@/components/ui";
import type { TermId } from "@/data/glossary/terms";

interface TermRowProps {
  termId: TermId;
  picture?: ReactNode;
  onOpenTerm: (termId: TermId) => void;
}

export function TermRow({ termId, picture, onOpenTerm }: TermRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ActionRow
      title={t(`glossary.terms.${termId}.name`)}
      subtitle={t(`glossary.terms.${termId}.summary`)}
      picture={picture}
      hasChevron
      onPress={() => onOpenTerm(termId)}
    />
  );
}
