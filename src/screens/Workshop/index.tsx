import { useNavigation } from "@react-navigation/native";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { TabScreen } from "@/components/TabScreen";
import { TourTarget } from "@/components/tour";
import { Button, Card, HStack, IconButton, Section, Text, VStack } from "@/components/ui";
import { FittedGuitarDrawing, GuitarDrawing } from "@/components/workshop/GuitarDrawing";
import { GUITAR_PRESETS } from "@/data/guitarPresets";
import { useCurrentGuitar } from "@/hooks/useCurrentGuitar";
import type { Guitar } from "@/store/profiles/selectors";

import { GuitarCard } from "./GuitarCard";
import { ToolGrid } from "./ToolGrid";
import { useToolStatuses } from "./useToolStatuses";

/** A shorter screen has no room for the whole guitar above the tiles. */
const MIN_FULL_DRAWING_SCREEN_HEIGHT = 900;

export function WorkshopScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guitar = useCurrentGuitar();
  const hasFullDrawing = useSafeAreaFrame().height >= MIN_FULL_DRAWING_SCREEN_HEIGHT;
  const openForm = (): void => navigation.navigate("GuitarForm");

  return (
    <TabScreen
      title={t("tabs.Workshop")}
      headerActions={
        guitar && (
          <IconButton
            icon={PlusIcon}
            accessibilityLabel={t("workshop.addGuitar")}
            onPress={openForm}
          />
        )
      }
      tour={{ id: "Workshop", steps: t("workshop.tour", { returnObjects: true }) }}
    >
      <TourTarget name="guitar" style={hasFullDrawing && styles.card}>
        {guitar ? (
          <GuitarCard guitar={guitar} hasFullDrawing={hasFullDrawing} />
        ) : (
          <NoGuitarCard hasFullDrawing={hasFullDrawing} onAdd={openForm} />
        )}
      </TourTarget>
      <Section title={t("workshop.setupTools")}>
        {guitar ? <LiveToolGrid guitar={guitar} /> : <ToolGrid />}
      </Section>
    </TabScreen>
  );
}

function LiveToolGrid({ guitar }: { guitar: Guitar }): ReactElement {
  return <ToolGrid statuses={useToolStatuses(guitar)} />;
}

interface NoGuitarCardProps {
  hasFullDrawing: boolean;
  onAdd: () => void;
}

function NoGuitarCard({ hasFullDrawing, onAdd }: NoGuitarCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <HStack gap="md">
        <VStack gap="xs" isFlexible>
          <Text role="heading" variant="title">
            {t("workshop.noGuitar.title")}
          </Text>
          <Text variant="callout" color="secondaryLabel">
            {t("workshop.noGuitar.benefits")}
          </Text>
        </VStack>
        {!hasFullDrawing && <GuitarDrawing guitar={GUITAR_PRESETS.strat} width={72} isThumbnail />}
      </HStack>
      {hasFullDrawing && <FittedGuitarDrawing guitar={GUITAR_PRESETS.strat} />}
      <Button isCompact icon={PlusIcon} label={t("workshop.addGuitar")} onPress={onAdd} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
