import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, VStack } from "@/components/ui";
import { BridgeDrawing } from "@/components/workshop/BridgeDrawing";
import { PluckPrompt } from "@/components/workshop/PluckPrompt";
import { ResultHeadline } from "@/components/workshop/ResultHeadline";
import { TuningMeter } from "@/components/workshop/TuningMeter";
import type { PluckStatusProps } from "@/components/workshop/usePluckListener";
import { useRejectionFormat } from "@/components/workshop/useRejectionFormat";
import { useStringNames } from "@/components/workshop/useStringNames";
import { useUnits } from "@/hooks/useUnits";
import { OCTAVE_FRET } from "@/lib/setup/saddles";
import type { Guitar } from "@/store/profiles/selectors";

import type { SaddleChecks } from "./useSaddleChecks";

interface SaddleCardProps extends PluckStatusProps {
  guitar: Guitar;
  checks: SaddleChecks;
  /** Null while the selected string is being checked. */
  moveMm: number | null;
}

/** What to play or the result, over a drawing of the bridge. */
export function SaddleCard(props: SaddleCardProps): ReactElement {
  const { guitar, checks, moveMm } = props;

  return (
    <Card style={styles.card}>
      <VStack gap="xxs" style={styles.heading}>
        {moveMm === null ? (
          <SaddlePrompt {...props} />
        ) : (
          <SaddleResult {...props} moveMm={moveMm} />
        )}
      </VStack>
      <BridgeDrawing guitar={guitar} moves={[{ string: checks.stringIndex, mm: moveMm }]} />
    </Card>
  );
}

function SaddlePrompt({
  guitar,
  checks: { stringIndex, check },
  status,
}: SaddleCardProps): ReactElement {
  const { t } = useTranslation();
  const formatRejection = useRejectionFormat();
  const string = useStringNames(guitar.notes)[stringIndex];
  const openNote = guitar.notes[stringIndex];
  const octaveNote = { ...openNote, midi: openNote.midi + OCTAVE_FRET };
  const kind = check.harmonicCents === null ? "harmonic" : "fretted";

  return (
    <>
      <PluckPrompt
        status={status}
        guitar={guitar}
        title={t(`pluck.prompt.${kind}`, { string, fret: OCTAVE_FRET })}
        hint={t(`pluck.hint.${kind}`)}
        feedback={check.rejection && formatRejection(check.rejection, octaveNote)}
      />
      {/* Retuning between the two notes would change their difference. */}
      {kind === "harmonic" && <TuningMeter status={status} note={openNote} />}
    </>
  );
}

function SaddleResult({
  guitar,
  checks,
  moveMm,
}: SaddleCardProps & { moveMm: number }): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useUnits();
  const string = useStringNames(guitar.notes)[checks.stringIndex];
  const isMovable = moveMm !== 0 && guitar.bridgeType !== "acoustic";
  const label = t(isMovable ? "saddles.result.moveLabel" : "saddles.result.label", { string });

  return moveMm === 0 ? (
    <ResultHeadline
      label={label}
      value={t("saddles.result.fine")}
      color="inTune"
      detail={t("saddles.result.noMove")}
    />
  ) : (
    <ResultHeadline
      label={label}
      value={formatLength(Math.abs(moveMm))}
      color="outOfTune"
      detail={moveMm > 0 ? t("saddles.result.away") : t("saddles.result.toward")}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  // The prompt and the result take the same height, so that the drawing stays still.
  heading: { minHeight: 80 },
});
