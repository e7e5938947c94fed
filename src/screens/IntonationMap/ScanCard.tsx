import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, Card, HStack, Notice, ProgressBar, Text, VStack } from "@/components/ui";
import { PluckPrompt } from "@/components/workshop/PluckPrompt";
import { TUNING_METER_HEIGHT, TuningMeter } from "@/components/workshop/TuningMeter";
import type { PluckStatusProps } from "@/components/workshop/usePluckListener";
import { useRejectionFormat } from "@/components/workshop/useRejectionFormat";
import { useStringNames } from "@/components/workshop/useStringNames";
import type { CellPosition } from "@/lib/setup/intonation/map";
import {
  getRequestedPosition,
  type Scan,
  type ScanFeedback,
  skipPosition,
} from "@/lib/setup/intonation/scan";
import { listEmptyPositions, listScanPositions } from "@/lib/setup/intonation/scanOrder";
import type { Guitar } from "@/store/profiles/selectors";
import { MAX_FONT_SCALE, SPACING } from "@/themes";

interface ScanCardProps extends PluckStatusProps {
  guitar: Guitar;
  scan: Scan;
  onChange: (scan: Scan) => void;
}

export function ScanCard(props: ScanCardProps): ReactElement {
  const { t } = useTranslation();
  const { scan, onChange } = props;
  const position = getRequestedPosition(scan);
  if (position !== null) return <RequestCard {...props} position={position} />;

  const extendButton = scan.mode === "quick" && (
    <Button
      variant="secondary"
      label={t("intonation.modes.full")}
      isCompact
      onPress={() => onChange({ ...scan, mode: "full" })}
    />
  );
  return (
    <Notice
      icon={CircleCheckIcon}
      iconColor="inTune"
      title={t(`intonation.complete.${scan.mode}`)}
      message={t("intonation.complete.message")}
      trailing={extendButton}
    />
  );
}

function RequestCard({
  guitar,
  scan,
  status,
  position: { stringIndex, fret },
  onChange,
}: ScanCardProps & { position: CellPosition }): ReactElement {
  const { t } = useTranslation();
  const formatRejection = useRejectionFormat();
  const string = useStringNames(guitar.notes)[stringIndex];
  const openNote = guitar.notes[stringIndex];
  const kind = fret === 0 ? "open" : "fretted";

  function formatFeedback(feedback: ScanFeedback): string {
    switch (feedback.reason) {
      case "unconfirmed":
      case "unconfirmedDead":
      case "unsteady":
      case "semitoneSharp":
        return t(`intonation.feedback.${feedback.reason}`, { fret });
      case "outOfTune":
        return t(`intonation.feedback.${feedback.offsetCents > 0 ? "tuneDown" : "tuneUp"}`, {
          cents: Math.round(Math.abs(feedback.offsetCents)),
        });
      default:
        return formatRejection(feedback, { ...openNote, midi: openNote.midi + fret });
    }
  }

  const skipButton = (
    <Button
      variant="secondary"
      label={t("intonation.skip")}
      isCompact
      onPress={() => onChange(skipPosition(scan))}
    />
  );

  return (
    <Card style={styles.card}>
      <PluckPrompt
        status={status}
        guitar={guitar}
        title={t(`pluck.prompt.${kind}`, { string, fret })}
        hint={t(`pluck.hint.${kind}`)}
        feedback={scan.feedback && formatFeedback(scan.feedback)}
        trailing={skipButton}
      />
      {fret === 0 ? <TuningMeter status={status} note={openNote} /> : <ScanProgress scan={scan} />}
    </Card>
  );
}

function ScanProgress({ scan: { map, mode } }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const total = listScanPositions(map, mode).length;
  const done = total - listEmptyPositions(map, mode).length;
  const label = t("intonation.progress", { done, total });

  return (
    <HStack gap="md" style={styles.progress}>
      <VStack isFlexible>
        <ProgressBar ratio={done / total} accessibilityLabel={label} />
      </VStack>
      <Text
        aria-hidden
        variant="caption"
        color="secondaryLabel"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
      >
        {label}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  progress: { minHeight: TUNING_METER_HEIGHT },
});
