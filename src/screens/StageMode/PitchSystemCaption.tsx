import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TemperamentId } from "@/data/temperaments";
import { usePitchFormat } from "@/hooks/usePitchFormat";
import { STANDARD_REFERENCE_HZ } from "@/lib/music/note";

import { StageText } from "./StageText";

interface PitchSystemCaptionProps {
  referenceHz: number;
  temperamentId: TemperamentId;
}

/** Names a non-standard reference pitch or temperament, since either moves every target. */
export function PitchSystemCaption({
  referenceHz,
  temperamentId,
}: PitchSystemCaptionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatFrequency } = usePitchFormat();
  const labels = [
    referenceHz !== STANDARD_REFERENCE_HZ && formatFrequency(referenceHz),
    temperamentId !== "equal" && t(`scale.temperaments.${temperamentId}.shortName`),
  ].filter(Boolean);
  if (labels.length === 0) return null;

  return (
    <StageText variant="calloutStrong" fontSize={16} color="secondaryLabel" isCentered>
      {labels.join(" · ")}
    </StageText>
  );
}
