import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "@/hooks/useAppStore";
import { getReliefVerdict } from "@/lib/neck/relief";
import { decodeMap } from "@/lib/setup/intonation/encoding";
import { getBassHeightRange, suggestSaddleRaiseMm } from "@/lib/setup/stringHeight";
import { getSetupTargets } from "@/lib/setup/targets";
import type { Guitar } from "@/store/profiles/selectors";
import { selectReliefTarget } from "@/store/reliefTargets/selectors";
import type { ToolResult } from "@/store/setupLog/schema";

import { ReliefDrawing } from "../ReliefDrawing";
import { TargetBar } from "../TargetBar";
import { useResultSummary } from "../useResultSummary";
import { VERDICT_COLORS } from "../verdictColors";
import { MapThumbnail } from "./MapThumbnail";
import { PickupCharts } from "./PickupCharts";
import { ResultCard } from "./ResultCard";
import { SaddleMoves } from "./SaddleMoves";

interface ResultCardsProps {
  guitar: Guitar;
  result: ToolResult;
  before?: ToolResult;
  /** Follows the intonation map's drawing. */
  mapAction?: ReactNode;
}

/** A card for each measurement in `result`, with the drawing of the tool that made it. */
export function ResultCards({
  guitar,
  result,
  before = {},
  mapAction,
}: ResultCardsProps): ReactElement {
  const { t } = useTranslation();
  const summarizeResult = useResultSummary();
  const reliefTarget = useAppSelector((state) => selectReliefTarget(state, guitar));
  const summaries = { summary: summarizeResult(result), previousSummary: summarizeResult(before) };

  function renderRelief(reliefMm: number): ReactElement {
    const method = result.reliefMethod ?? "feelerGauge";
    const verdict = getReliefVerdict({ method, reliefMm }, reliefTarget);
    const text = t(`neck.result.verdicts.${verdict}`);
    const color = VERDICT_COLORS[verdict];
    return (
      <ResultCard name="relief" verdict={{ text, color }} {...summaries}>
        <ReliefDrawing reliefMm={reliefMm} color={color} />
        <TargetBar
          measurement="relief"
          valueMm={reliefMm}
          previousValueMm={before.reliefMm}
          target={reliefTarget}
          color={color}
        />
      </ResultCard>
    );
  }

  function renderAction(heightMm: number): ReactElement {
    const targets = getSetupTargets(guitar);
    const raiseMm = suggestSaddleRaiseMm(heightMm, targets.action.bassMm);
    const side = raiseMm > 0 ? "low" : "high";
    const text = t(
      raiseMm === 0 ? "neck.result.verdicts.onTarget" : `workshop.heightScale.${side}`,
    );
    const color = raiseMm === 0 ? "inTune" : "outOfTune";
    return (
      <ResultCard name="action" verdict={{ text, color }} {...summaries}>
        <TargetBar
          measurement="action"
          valueMm={heightMm}
          previousValueMm={before.actionMm12}
          target={getBassHeightRange(targets)}
          color={color}
        />
      </ResultCard>
    );
  }

  return (
    <>
      {typeof result.reliefMm === "number" && renderRelief(result.reliefMm)}
      {typeof result.actionMm12 === "number" && renderAction(result.actionMm12)}
      <ResultCard name="pickups" {...summaries}>
        <PickupCharts guitar={guitar} result={result} />
      </ResultCard>
      <ResultCard name="saddles" {...summaries}>
        <SaddleMoves guitar={guitar} result={result} />
      </ResultCard>
      {result.intonationMap !== undefined && (
        <ResultCard name="map" {...summaries}>
          <MapThumbnail map={decodeMap(result.intonationMap)} />
          {mapAction}
        </ResultCard>
      )}
      <ResultCard name="tension" {...summaries} />
    </>
  );
}
