import { useState } from "react";

import { useAppSelector } from "@/hooks/useAppStore";
import { useLocalDate } from "@/hooks/useLocalDate";
import type { FretGapsMm, FretLandmark } from "@/lib/neck";
import { type ReliefReading, roundReading } from "@/lib/neck/relief";
import { countQuarterTurns, estimateRateMm } from "@/lib/neck/trussRod";
import { type LocalDate, shiftDate } from "@/lib/practice/localDate";
import { calculateSum } from "@/lib/statistics";
import type { PictureStrip } from "@/services/camera/CameraService";
import type { ToolResult } from "@/store/setupLog/schema";
import { type DatedResult, selectReliefHistory } from "@/store/setupLog/selectors";

/** Over a longer time, humidity can move a neck as far as a turn of the rod does. */
const MAX_READING_AGE_DAYS = 2;

/** The last picture of a camera reading. Its arrays have one item for each of frets 1, 7 and 14. */
export interface PictureFit {
  strip: PictureStrip;
  landmarks: FretLandmark[];
  /** The mean of both pictures. */
  gapsMm: FretGapsMm;
  /** What the player has added to each gap. */
  correctionsMm: number[];
}

export interface SessionReading extends ReliefReading {
  fit?: PictureFit;
  /** Set on a saved reading. */
  date?: string;
}

export type NewReading = Omit<SessionReading, "quarterTurns">;

export type ReadingUpdater = (reading: SessionReading) => SessionReading;

export interface ReliefSession {
  /** The last saved reading, if there is one, and then those made since the screen opened. */
  readings: SessionReading[];
  /** Those of `readings` that can show the effect of a turn. */
  recentReadings: SessionReading[];
  /** Includes today's turns in the log and in an unfinished Full setup. */
  quarterTurnsToday: number;
  result: ToolResult;
  initialResult: ToolResult;
}

interface ReliefSessionControls {
  /** Null until the first reading. */
  session: ReliefSession | null;
  addReading: (reading: NewReading, quarterTurns: number) => void;
  changeLastReading: (updateReading: ReadingUpdater) => void;
}

function findLastSavedReading(history: DatedResult[]): SessionReading[] {
  return history
    .flatMap(({ reliefMm = null, reliefMethod: method = "feelerGauge", actionMm12 = null, date }) =>
      reliefMm === null ? [] : [{ method, reliefMm, actionMm12, date, quarterTurns: 0 }],
    )
    .slice(0, 1);
}

function countSavedQuarterTurns(history: DatedResult[], date: LocalDate): number {
  return calculateSum(
    history.filter((result) => result.date === date).map((result) => result.quarterTurns ?? 0),
  );
}

function createToolResult(reading: ReliefReading): ToolResult {
  const { reliefMm, method, actionMm12 } = roundReading(reading);
  // In a Full setup, a null would replace the string height from another step.
  return { reliefMm, reliefMethod: method, ...(actionMm12 !== null && { actionMm12 }) };
}

/** An earlier string height stays valid until the rod is turned. */
function mergeReadings(readings: ReliefReading[]): ToolResult {
  return readings.reduce<ToolResult>(
    (result, reading) => ({
      ...(reading.quarterTurns === 0 && result),
      ...createToolResult(reading),
    }),
    {},
  );
}

export function useReliefSession(profileId: string): ReliefSessionControls {
  // As it was when the screen opened, so that a saved result is not compared with itself.
  const [history] = useState(useAppSelector((state) => selectReliefHistory(state, profileId)));
  const [newReadings, setNewReadings] = useState<SessionReading[]>([]);
  const today = useLocalDate();

  function createSession(): ReliefSession {
    const readings = [...findLastSavedReading(history), ...newReadings];
    const earliestDate = shiftDate(today, -MAX_READING_AGE_DAYS);
    const recentReadings = readings.filter(({ date = today }) => date >= earliestDate);
    const quarterTurns = countQuarterTurns(readings);
    const savedRateMm = history.find(
      (result) => result.reliefMmPerQuarterTurn,
    )?.reliefMmPerQuarterTurn;
    return {
      readings,
      recentReadings,
      quarterTurnsToday: countSavedQuarterTurns(history, today) + quarterTurns,
      initialResult: createToolResult(newReadings[0]),
      result: {
        ...mergeReadings(newReadings),
        quarterTurns,
        reliefMmPerQuarterTurn: estimateRateMm(recentReadings) ?? savedRateMm,
      },
    };
  }

  return {
    session: newReadings.length > 0 ? createSession() : null,
    addReading: (reading, quarterTurns) =>
      setNewReadings([...newReadings, { ...reading, quarterTurns }]),
    changeLastReading: (updateReading) =>
      setNewReadings((readings) => [
        ...readings.slice(0, -1),
        ...readings.slice(-1).map(updateReading),
      ]),
  };
}
