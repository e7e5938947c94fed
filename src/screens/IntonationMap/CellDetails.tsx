import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import InfoIcon from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, HStack, Notice, Text, VStack } from "@/components/ui";
import { useCellColors } from "@/components/workshop/useCellColors";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { usePitchFormat } from "@/hooks/usePitchFormat";
import type { Note } from "@/lib/music/note";
import { diagnoseCell, type IntonationResult } from "@/lib/setup/intonation/diagnosis";
import type { CellPosition } from "@/lib/setup/intonation/map";
import { CORNERS, MAX_FONT_SCALE } from "@/themes";

import { FixCard } from "./FixCard";
import { listOpenNotes, type MapProps } from "./mapProps";
import { useFixFormat } from "./useFixFormat";

/** A cell's reading, its cause and what to do. */
export function CellDetails({
  position,
  ...mapProps
}: MapProps & { position: CellPosition }): ReactElement {
  const { t } = useTranslation();
  const formatFix = useFixFormat(mapProps);
  const result = diagnoseCell(mapProps.guitar.id, mapProps.map, position);
  if (result === null)
    return (
      <Notice
        icon={CircleDashedIcon}
        iconColor="secondaryLabel"
        title={t("intonation.cell.empty")}
      />
    );

  const openNote = listOpenNotes(mapProps)[position.stringIndex];
  const outcome = result.verdict === "ok" ? "fine" : "unexplained";
  return (
    <>
      <ReadingCard result={result} note={{ ...openNote, midi: openNote.midi + position.fret }} />
      {result.fix ? (
        <FixCard fix={formatFix(result.fix)} />
      ) : (
        <Notice
          icon={outcome === "fine" ? CircleCheckIcon : InfoIcon}
          iconColor="secondaryLabel"
          title={t(`intonation.cell.${outcome}.title`)}
          message={t(`intonation.cell.${outcome}.message`)}
        />
      )}
    </>
  );
}

function ReadingCard({ result, note }: { result: IntonationResult; note: Note }): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const { formatNumber, formatSigned } = useNumberFormat();
  const { formatPreciseCents } = usePitchFormat();
  const { cents, sustainMs, verdict } = result;
  const { fill, outline, label } = useCellColors()[verdict];
  const direction = cents !== null && cents < 0 ? "flat" : "sharp";
  const detail =
    cents === null
      ? t("intonation.cell.sustain", { seconds: formatNumber(sustainMs / 1000, 1) })
      : formatPreciseCents(cents);
  const title =
    verdict === "ok" || verdict === "dead"
      ? t(`intonation.verdicts.${verdict}`)
      : t(`intonation.verdicts.${verdict}.${direction}`);
  useChangeAnnouncement(`${formatNote(note)}: ${title}, ${detail}`);

  return (
    <Card accessible>
      <HStack gap="lg">
        <View aria-hidden style={[styles.cell, { backgroundColor: fill, borderColor: outline }]}>
          <Text
            variant="title"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
            style={{ color: label }}
          >
            {cents === null ? "×" : formatSigned(cents)}
          </Text>
        </View>
        <VStack gap="xxs" isFlexible>
          <Text variant="title">{title}</Text>
          <Text variant="callout" color="secondaryLabel">{`${formatNote(note)} · ${detail}`}</Text>
        </VStack>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: {
    ...CORNERS.md,
    width: 76,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
  },
});
