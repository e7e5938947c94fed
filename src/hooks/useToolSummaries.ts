import { useTranslation } from "react-i18next";

import { listFixes } from "@/lib/setup/intonation/diagnosis";
import { decodeMap } from "@/lib/setup/intonation/encoding";
import { countUnevenPickups, type PickupLevels } from "@/lib/setup/pickupBalance";

export interface ToolSummary {
  text: string;
  needsWork: boolean;
}

interface ToolSummaries {
  /** "3 things to fix" or "Nothing to fix". */
  summarizeMap: (intonationMap: string) => ToolSummary;
  /** "2 to move" or "Nothing to move". */
  summarizeSaddles: (saddleMoves: { mm: number }[]) => ToolSummary;
  /** "1 to adjust" or "Even". */
  summarizePickups: (pickupLevels: PickupLevels[]) => ToolSummary;
}

/** Returns functions that describe a logged result in one line. */
export function useToolSummaries(): ToolSummaries {
  const { t } = useTranslation();

  function createSummary(tool: "map" | "saddles" | "pickups", count: number): ToolSummary {
    return count > 0
      ? { text: t(`pluck.summary.${tool}.faults`, { count }), needsWork: true }
      : { text: t(`pluck.summary.${tool}.none`), needsWork: false };
  }

  return {
    summarizeMap: (text) => createSummary("map", listFixes(decodeMap(text)).length),
    summarizeSaddles: (moves) =>
      createSummary("saddles", moves.filter(({ mm }) => mm !== 0).length),
    summarizePickups: (levels) => createSummary("pickups", countUnevenPickups(levels)),
  };
}
