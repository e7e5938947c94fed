import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ControlRow, DateRow, RowGroup, Section, Stepper } from "@/components/ui";

import type { DraftProps } from "./draft";

const STRING_LIFE_DAYS = [7, 14, 21, 30, 45, 60, 90, 120, 180, 270, 365, 730];

export function StringLifeSection({ draft, onChange }: DraftProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t("guitars.stringChanges")}>
      <RowGroup>
        <DateRow
          title={t("guitars.lastRestring")}
          value={draft.lastRestringAt}
          isFutureDisabled
          onChange={(lastRestringAt) => onChange({ lastRestringAt })}
        />
        <ControlRow title={t("guitars.stringLife")}>
          <Stepper
            name={t("guitars.stringLife")}
            value={STRING_LIFE_DAYS.indexOf(draft.stringLifeDays)}
            valueLabel={t("guitars.stringLifeDays", { days: draft.stringLifeDays })}
            minimum={0}
            maximum={STRING_LIFE_DAYS.length - 1}
            onChange={(index) => onChange({ stringLifeDays: STRING_LIFE_DAYS[index] })}
          />
        </ControlRow>
      </RowGroup>
    </Section>
  );
}
