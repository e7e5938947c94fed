import { useNavigation } from "@react-navigation/native";
import ChartColumnIcon from "lucide-react-native/icons/chart-column";
import Grid3x3Icon from "lucide-react-native/icons/grid-3x3";
import MoveHorizontalIcon from "lucide-react-native/icons/move-horizontal";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "@/components/TabScreen";
import { Tile, TileGrid } from "@/components/ui";

const TOOLS = [
  { route: "NeckRelief", icon: ScanLineIcon },
  { route: "Saddles", icon: MoveHorizontalIcon },
  { route: "IntonationMap", icon: Grid3x3Icon },
  { route: "PickupBalance", icon: ChartColumnIcon },
] as const;

export function WorkshopScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <TabScreen title={t("tabs.Workshop")}>
      <TileGrid>
        {TOOLS.map(({ route, icon }) => (
          <Tile
            key={route}
            icon={icon}
            title={t(`workshop.tools.${route}`)}
            status={t("workshop.status.notChecked")}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </TileGrid>
    </TabScreen>
  );
}
