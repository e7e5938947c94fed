import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card, HStack, SegmentedControl, Text } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useUnits } from "@/hooks/useUnits";
import { getBassHeightRange } from "@/lib/setup/stringHeight";
import { getSetupTargets } from "@/lib/setup/targets";
import type { LengthRange } from "@/lib/units/parseLength";
import type { Guitar } from "@/store/profiles/selectors";
import { selectReliefTarget } from "@/store/reliefTargets/selectors";
import type { SetupLogEntry } from "@/store/setupLog/schema";

import { HistoryChart, type Reading } from "./HistoryChart";

type ChartedField = "reliefMm" | "actionMm12";

/** More dots than this would merge on a phone. */
const MAX_READING_COUNT = 40;

/** Returns the latest readings, oldest first. */
function listReadings(entries: SetupLogEntry[], field: ChartedField): Reading[] {
  return entries
    .flatMap(({ date, [field]: lengthMm }) => (lengthMm === null ? [] : { date, lengthMm }))
    .slice(0, MAX_READING_COUNT)
    .reverse();
}

export function HistoryCard({
  guitar,
  entries,
}: {
  guitar: Guitar;
  entries: SetupLogEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const [field, setField] = useState<ChartedField>("reliefMm");
  const readings = listReadings(entries, field);
  const reliefTarget = useAppSelector((state) => selectReliefTarget(state, guitar));
  const target = field === "reliefMm" ? reliefTarget : getBassHeightRange(getSetupTargets(guitar));

  return (
    <Card>
      <SegmentedControl
        options={[
          { value: "reliefMm", label: t("workshop.measurements.relief") },
          { value: "actionMm12", label: t("workshop.measurements.action") },
        ]}
        value={field}
        onChange={setField}
      />
      {readings.length === 0 ? (
        <Text variant="callout" color="secondaryLabel" isCentered>
          {t("setupLog.noReadings")}
        </Text>
      ) : (
        <History readings={readings} target={target} />
      )}
    </Card>
  );
}

function History({ readings, target }: { readings: Reading[]; target: LengthRange }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { formatLength, formatLengthValue } = useUnits();
  const latest = readings[readings.length - 1];
  const axisDates = [...new Set([readings[0].date, latest.date])];

  return (
    <>
      <HStack align="baseline" justify="space-between" isWrapping>
        <Text variant="title">{formatLength(latest.lengthMm)}</Text>
        <Text variant="callout" color="inTune">
          {t("setupLog.target", {
            minimum: formatLengthValue(target.minimumMm),
            maximum: formatLength(target.maximumMm),
          })}
        </Text>
      </HStack>
      <HistoryChart readings={readings} target={target} />
      <HStack justify={axisDates.length > 1 ? "space-between" : "center"}>
        {axisDates.map((date) => (
          <Text key={date} variant="caption" color="secondaryLabel">
            {formatDate(date)}
          </Text>
        ))}
      </HStack>
    </>
  );
}
