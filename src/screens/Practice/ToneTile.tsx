import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useToneSummary } from "@/components/tones/useToneSummary";
import { Tile } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsPro } from "@/store/entitlement/selectors";
import type { ToneTool } from "@/types/toneTools";

export function ToneTile({ tool }: { tool: ToneTool }): ReactElement {
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const { title, detail, icon, routeName, isPlaying } = useToneSummary(tool);

  return (
    <Tile
      icon={icon}
      title={title}
      status={detail}
      statusColor={isPlaying ? "inTune" : "secondaryLabel"}
      hasProBadge={!isPro}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
