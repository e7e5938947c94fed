import { useNavigation } from "@react-navigation/native";
import GaugeIcon from "lucide-react-native/icons/gauge";
import PencilIcon from "lucide-react-native/icons/pencil";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TourTarget } from "@/components/tour";
import {
  HStack,
  IconButton,
  ProgressBar,
  RecordCard,
  SectionLabel,
  Text,
  VStack,
} from "@/components/ui";
import { FittedGuitarDrawing } from "@/components/workshop/GuitarDrawing";
import { SOURCE_ICONS } from "@/components/workshop/sourceIcons";
import { useGuitarSummary } from "@/components/workshop/useGuitarSummary";
import { useOpenTuner } from "@/components/workshop/useOpenTuner";
import type { MeasurementSummary } from "@/components/workshop/useResultSummary";
import type { Guitar } from "@/store/profiles/selectors";
import { CORNERS, MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING, usePalette } from "@/themes";

import { useSetupStatus } from "./useSetupStatus";
import { useStringStatus } from "./useStringStatus";

interface CollectionCardProps {
  guitar: Guitar;
  minHeight: number;
  /** The tour points at the heading, because a whole card can leave no room for its callout. */
  isTourTarget: boolean;
  onDelete: () => void;
}

export function CollectionCard({
  guitar,
  minHeight,
  isTourTarget,
  onDelete,
}: CollectionCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const openTuner = useOpenTuner();
  const summary = useGuitarSummary()(guitar);
  const strings = useStringStatus(guitar);
  const setup = useSetupStatus(guitar);
  const params = { profileId: guitar.id };
  const openForm = (): void => navigation.navigate("GuitarForm", params);
  const openGuide = (): void => navigation.navigate("Restring", params);
  const statusLabel = t("guitars.status.label", { strings: strings.text, setup: setup.text });

  const tuneButton = (
    <View style={styles.tuneButton}>
      <IconButton
        icon={GaugeIcon}
        accessibilityLabel={t("guitars.tuneNamed", { name: guitar.name })}
        onPress={() => openTuner(guitar)}
      />
    </View>
  );

  return (
    <RecordCard
      title={guitar.name}
      accessibilityLabel={`${guitar.name}, ${summary}, ${statusLabel}`}
      contentStyle={[styles.content, { minHeight }]}
      control={tuneButton}
      actions={[
        { label: t("common.edit"), icon: PencilIcon, onPress: openForm },
        { label: t("restring.title"), icon: SOURCE_ICONS.restring, onPress: openGuide },
      ]}
      onPress={openForm}
      onDelete={onDelete}
    >
      <VStack gap="xxs" style={styles.heading}>
        <Text variant="title" numberOfLines={2}>
          {guitar.name}
        </Text>
        <Text variant="callout" color="secondaryLabel">
          {summary}
        </Text>
        {isTourTarget && <TourTarget name="guitar" style={styles.tourTarget} />}
      </VStack>
      <FittedGuitarDrawing guitar={guitar} />
      <HStack aria-hidden gap="lg" align="stretch">
        <StatusColumn label={t("guitars.strings")} status={strings}>
          <ProgressBar
            ratio={strings.remainingRatio}
            accessibilityLabel={t("guitars.stringLife")}
          />
        </StatusColumn>
        <StatusColumn label={t("guitars.setup")} status={setup}>
          <HStack gap="xs">
            {setup.checkColors.map((color, index) => (
              <View key={index} style={[styles.segment, { backgroundColor: palette[color] }]} />
            ))}
          </HStack>
        </StatusColumn>
      </HStack>
    </RecordCard>
  );
}

interface StatusColumnProps extends PropsWithChildren {
  label: string;
  status: MeasurementSummary;
}

function StatusColumn({ label, status, children }: StatusColumnProps): ReactElement {
  return (
    <VStack gap="sm" justify="space-between" isFlexible>
      <VStack gap="xxs">
        <SectionLabel maxFontSizeMultiplier={MAX_FONT_SCALE.control}>{label}</SectionLabel>
        <Text
          variant="bodyStrong"
          color={status.color}
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        >
          {status.text}
        </Text>
      </VStack>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  heading: { paddingRight: MIN_TARGET_SIZE + SPACING.sm },
  tourTarget: { position: "absolute", inset: -SPACING.sm, pointerEvents: "none" },
  tuneButton: { position: "absolute", top: SPACING.lg, right: SPACING.lg },
  segment: { ...CORNERS.full, flex: 1, height: 6 },
});
