import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TourTarget } from "@/components/tour";
import { Tile, TileGrid, VStack } from "@/components/ui";
import { SOURCE_ICONS } from "@/components/workshop/sourceIcons";
import type { MeasurementSummary } from "@/components/workshop/useResultSummary";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsPro } from "@/store/entitlement/selectors";

const TOOLS = [
  { route: "NeckRelief", icon: SOURCE_ICONS.neckRelief },
  { route: "Saddles", icon: SOURCE_ICONS.saddles },
  { route: "IntonationMap", icon: SOURCE_ICONS.intonationMap },
  { route: "PickupBalance", icon: SOURCE_ICONS.pickupBalance },
  { route: "StringTension", icon: SOURCE_ICONS.stringTension },
  { route: "SetupLog", icon: SOURCE_ICONS.manual },
] as const;

export type ToolStatuses = Record<(typeof TOOLS)[number]["route"], MeasurementSummary>;

/** Without `statuses`, each tile says what its tool is for. */
export function ToolGrid({ statuses }: { statuses?: ToolStatuses }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);

  const tiles = TOOLS.map(({ route, icon }) => (
    <Tile
      key={route}
      icon={icon}
      title={t(`workshop.tools.${route}`)}
      status={statuses?.[route].text ?? t(`workshop.purposes.${route}`)}
      statusColor={statuses?.[route].color}
      hasProBadge={!isPro}
      onPress={() => navigation.navigate(route)}
    />
  ));

  return (
    <VStack>
      <TourTarget name="tools">
        <TileGrid>{tiles.slice(0, 2)}</TileGrid>
      </TourTarget>
      <TileGrid>{tiles.slice(2)}</TileGrid>
    </VStack>
  );
}
