import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, ControlRow, RowGroup, Stepper, ValueRow } from "@/components/ui";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useUnits } from "@/hooks/useUnits";
import { CAMERA_ACTION_TOLERANCE_MM, type ReliefReading, roundReading } from "@/lib/neck/relief";
import { MAX_QUARTER_TURNS_PER_DAY } from "@/lib/neck/trussRod";
import type { LengthRange } from "@/lib/units/parseLength";

import type { SessionReading } from "../useReliefSession";

/** By the number of quarter turns. */
const TURN_FRACTIONS = ["0", "¼", "½", "¾", "1"];

interface DetailRowsProps {
  reading: ReliefReading;
  previousReading: SessionReading | undefined;
  hasTrussRod: boolean;
  target: LengthRange;
  onEditTarget: () => void;
  onQuarterTurnsChange: (quarterTurns: number) => void;
}

function getTurnDirection(quarterTurns: number): "none" | "tightened" | "loosened" {
  if (quarterTurns === 0) return "none";
  return quarterTurns > 0 ? "tightened" : "loosened";
}

export function DetailRows({
  reading,
  previousReading,
  hasTrussRod,
  target,
  onEditTarget,
  onQuarterTurnsChange,
}: DetailRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { formatLength, formatLengthValue } = useUnits();
  const { method, actionMm12, quarterTurns } = reading;

  function formatAction(actionMm: number): string {
    if (method === "feelerGauge") return formatLength(actionMm);
    return `${formatLengthValue(actionMm)} ± ${formatLength(CAMERA_ACTION_TOLERANCE_MM, "scale")}`;
  }

  return (
    <RowGroup>
      {actionMm12 !== null && (
        <ValueRow title={t("neck.result.stringHeight")} value={formatAction(actionMm12)} />
      )}
      <ValueRow title={t("neck.result.method")} value={t(`neck.result.methods.${method}`)} />
      {previousReading && (
        <ValueRow
          title={
            previousReading.date
              ? t("neck.result.lastMeasured", { date: formatDate(previousReading.date) })
              : t("neck.result.previous")
          }
          value={formatLength(roundReading(previousReading).reliefMm)}
        />
      )}
      {previousReading && hasTrussRod && (
        <ControlRow
          title={t("neck.result.turnsSince")}
          subtitle={t(`neck.result.turnDirections.${getTurnDirection(quarterTurns)}`)}
        >
          <Stepper
            name={t("neck.result.turnsSince")}
            value={quarterTurns}
            valueLabel={TURN_FRACTIONS[Math.abs(quarterTurns)]}
            minimum={-MAX_QUARTER_TURNS_PER_DAY}
            maximum={MAX_QUARTER_TURNS_PER_DAY}
            onChange={onQuarterTurnsChange}
          />
        </ControlRow>
      )}
      <ActionRow
        title={t("neck.target.title")}
        value={`${formatLengthValue(target.minimumMm)}–${formatLength(target.maximumMm)}`}
        hasChevron
        onPress={onEditTarget}
      />
    </RowGroup>
  );
}
