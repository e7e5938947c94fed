import { type RouteProp, useRoute } from "@react-navigation/native";

import { useToolDrafts } from "@/components/workshop/useToolDrafts";
import { useAppSelector } from "@/hooks/useAppStore";
import { useLocalDate } from "@/hooks/useLocalDate";
import { getTargetHeightMm, suggestSaddleRaiseMm } from "@/lib/setup/stringHeight";
import { getSetupTargets } from "@/lib/setup/targets";
import type { Guitar } from "@/store/profiles/selectors";
import type { ToolResult } from "@/store/setupLog/schema";
import { selectLogEntries } from "@/store/setupLog/selectors";
import type { HistoryPoint } from "@/store/toolDrafts/slice";
import type { RootStackParamList } from "@/types/routes";

import { recordValue } from "./history";

export interface StringHeight {
  targetMm: number;
  /** Null until the string is measured. A negative `raiseMm` lowers the saddle. */
  measurement: { heightMm: number; raiseMm: number } | null;
}

export interface StringHeightsState {
  /** By `stringIndex`. */
  strings: StringHeight[];
  /** The bass-side height that was saved today, by the camera or another tool. */
  recentHeightMm: number | null;
  hasMeasurement: boolean;
  setHeight: (stringIndex: number, heightMm: number) => void;
  clearHeights: () => void;
  getResult: (point: HistoryPoint) => ToolResult;
}

/** An older height may predate an adjustment, and would advise the same one again. */
function useRecentHeightMm(profileId: string): number | null {
  const today = useLocalDate();
  const { params } = useRoute<RouteProp<RootStackParamList, "Saddles">>();
  const setup = useAppSelector((state) => state.fullSetups[profileId]);
  const entries = useAppSelector((state) => selectLogEntries(state, profileId));
  const setupHeightMm = params?.setupStep ? setup?.after.actionMm12 : null;
  const entry = entries.find(({ date, actionMm12 }) => date === today && actionMm12 !== null);
  return setupHeightMm ?? entry?.actionMm12 ?? null;
}

export function useStringHeights(guitar: Guitar): StringHeightsState {
  const recentHeightMm = useRecentHeightMm(guitar.id);
  const [drafts, updateDrafts] = useToolDrafts(guitar);
  const histories = drafts.stringHeightsMm ?? guitar.notes.map(() => null);

  function getHeightsMm(point: HistoryPoint): (number | null)[] {
    return histories.map(
      (history, index) => history?.[point] ?? (index === 0 ? recentHeightMm : null),
    );
  }

  const strings = getHeightsMm("latest").map((heightMm, stringIndex) => {
    const targetMm = getTargetHeightMm(getSetupTargets(guitar), stringIndex, histories.length);
    if (heightMm === null) return { targetMm, measurement: null };
    return {
      targetMm,
      measurement: { heightMm, raiseMm: suggestSaddleRaiseMm(heightMm, targetMm) },
    };
  });
  const hasMeasurement = strings.some((string) => string.measurement !== null);

  return {
    strings,
    recentHeightMm,
    hasMeasurement,
    setHeight: (stringIndex, heightMm) =>
      updateDrafts({ stringHeightsMm: recordValue(histories, stringIndex, heightMm) }),
    clearHeights: () => updateDrafts({ stringHeightsMm: undefined }),
    getResult(point) {
      if (!hasMeasurement) return {};
      const stringHeightsMm = getHeightsMm(point);
      return { stringHeightsMm, actionMm12: stringHeightsMm[0] };
    },
  };
}
