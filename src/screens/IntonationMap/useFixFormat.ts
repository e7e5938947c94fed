import { useTranslation } from "react-i18next";

import { useStringNames } from "@/components/workshop/useStringNames";
import { useUnits } from "@/hooks/useUnits";
import type { Fix } from "@/lib/setup/intonation/diagnosis";
import { suggestSaddleMoveMm } from "@/lib/setup/saddles";

import { listOpenNotes, type MapProps } from "./mapProps";

export interface FixDescription {
  /** For the summary's one line. */
  name: string;
  title: string;
  cause: string;
  advice: string;
  needsTechnician: boolean;
}

export function useFixFormat(mapProps: MapProps): (fix: Fix) => FixDescription {
  const { t } = useTranslation();
  const { formatLength } = useUnits();
  const stringNames = useStringNames(listOpenNotes(mapProps));
  const { bridgeType, scaleLengthMm } = mapProps.guitar;

  function formatSaddleAdvice(offsetCents: number): string {
    if (bridgeType === "acoustic") return t("saddles.moveAdvice.acoustic");
    const moveMm = suggestSaddleMoveMm(scaleLengthMm, {
      harmonicCents: 0,
      frettedCents: offsetCents,
    });
    return t(`intonation.saddleAdvice.${moveMm > 0 ? "away" : "toward"}`, {
      length: formatLength(Math.abs(moveMm)),
    });
  }

  return (fix) => {
    const { kind } = fix;
    const stringIndexes = "stringIndexes" in fix ? fix.stringIndexes : [fix.stringIndex];
    const string = stringIndexes.map((stringIndex) => stringNames[stringIndex]).join(", ");
    const values = {
      string,
      strings: t("intonation.strings", { string, count: stringIndexes.length }),
      fret: "fret" in fix ? fix.fret : undefined,
    };
    return {
      name: t(`intonation.fixes.${kind}.name`, values),
      title: t(`intonation.fixes.${kind}.title`, values),
      cause:
        kind === "saddle" && fix.isIsolated
          ? t("intonation.fixes.saddle.isolatedCause")
          : t(`intonation.fixes.${kind}.cause`, values),
      advice:
        kind === "saddle"
          ? formatSaddleAdvice(fix.offsetCents)
          : t(`intonation.fixes.${kind}.advice`, values),
      needsTechnician: kind === "saddle" ? bridgeType === "acoustic" : kind !== "dead_range",
    };
  };
}
