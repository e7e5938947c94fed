import { useNavigation } from "@react-navigation/native";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "@/components/TabScreen";
import { TourTarget } from "@/components/tour";
import { Button, Card, HStack, IconButton, Section, Text, VStack } from "@/components/ui";
import { GuitarDrawing } from "@/components/workshop/GuitarDrawing";
import { GUITAR_PRESETS } from "@/data/guitarPresets";
import { useCurrentGuitar } from "@/hooks/useCurrentGuitar";
import type { Guitar } from "@/store/profiles/selectors";

import { GuitarCard } from "./GuitarCard";
import { ToolGrid } from "./ToolGrid";
import { useToolStatuses } from "./useToolStatuses";

export function WorkshopScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guitar = useCurrentGuitar();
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
      <TourTarget name="guitar">
        {guitar ? <GuitarCard guitar={guitar} /> : <NoGuitarCard onAdd={openForm} />}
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

function NoGuitarCard({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <HStack gap="md">
        <VStack gap="xs" isFlexible>
          <Text role="heading" variant="title">
            {t("workshop.noGuitar.title")}
          </Text>
          <Text variant="callout" color="secondaryLabel">
            {t("workshop.noGuitar.benefits")}
          </Text>
        </VStack>
        <GuitarDrawing guitar={GUITAR_PRESETS.strat} width={72} isThumbnail />
      </HStack>
      <Button isCompact icon={PlusIcon} label={t("workshop.addGuitar")} onPress={onAdd} />
    </Card>
  );
}
