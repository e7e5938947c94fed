import Grid3x3Icon from "lucide-react-native/icons/grid-3x3";
import ZapIcon from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TourTarget } from "@/components/tour";
import { Button, HStack, SegmentedControl } from "@/components/ui";
import { ListeningScreen } from "@/components/workshop/ListeningScreen";
import { ToolMenu } from "@/components/workshop/ToolMenu";
import { usePluckListener } from "@/components/workshop/usePluckListener";
import { useSaveToolResult } from "@/components/workshop/useSaveToolResult";
import { useSetting } from "@/hooks/useAppStore";
import { encodeMap } from "@/lib/setup/intonation/encoding";
import { hasFrettedReading } from "@/lib/setup/intonation/map";
import { applyPluck, choosePosition, getRequestedPosition } from "@/lib/setup/intonation/scan";
import { SCAN_MODES, type ScanMode } from "@/lib/setup/intonation/scanOrder";
import type { Guitar } from "@/store/profiles/selectors";

import { MapView } from "./MapView";
import { ScanCard } from "./ScanCard";
import { useScan } from "./useScan";

const MODE_ICONS = { quick: ZapIcon, full: Grid3x3Icon };

export function MapScanner({ guitar }: { guitar: Guitar }): ReactElement {
  const { t } = useTranslation();
  const referenceHz = useSetting("refHz");
  const { scan, setScan, clearScan } = useScan(guitar);
  const { saveLabel, saveResult } = useSaveToolResult(guitar.id, "intonationMap");
  const status = usePluckListener((pluck) => setScan(applyPluck(scan, pluck, referenceHz)));
  const requestedPosition = getRequestedPosition(scan);
  const title = t("workshop.tools.IntonationMap");
  const otherMode = scan.mode === "full" ? "quick" : "full";

  function setMode(mode: ScanMode): void {
    setScan({ ...choosePosition(scan, null), mode });
  }

  function saveMap(): void {
    saveResult({ intonationMap: encodeMap(scan.map) });
    // An unfinished map stays, so that it can be resumed.
    if (requestedPosition === null) clearScan();
  }

  const modeAction = {
    label: t(`intonation.modes.${otherMode}`),
    icon: MODE_ICONS[otherMode],
    onPress: () => setMode(otherMode),
  };
  const footer = hasFrettedReading(scan.map) ? (
    <HStack align="stretch">
      <Button
        variant="secondary"
        label={t("intonation.redo")}
        isFlexible
        isDisabled={scan.previousPosition === null}
        onPress={() => setScan(choosePosition(scan, scan.previousPosition))}
      />
      <Button label={saveLabel} isFlexible onPress={saveMap} />
    </HStack>
  ) : (
    <TourTarget name="mode">
      <SegmentedControl
        options={SCAN_MODES.map((value) => ({ value, label: t(`intonation.modes.${value}`) }))}
        value={scan.mode}
        onChange={setMode}
      />
    </TourTarget>
  );

  return (
    <ListeningScreen
      title={title}
      status={status}
      tour={{ id: "IntonationMap", steps: t("intonation.tour", { returnObjects: true }) }}
      headerActions={<ToolMenu title={title} actions={[modeAction]} onStartOver={clearScan} />}
      footer={footer}
      hasOwnScrollView
    >
      <TourTarget name="prompt">
        <ScanCard guitar={guitar} scan={scan} status={status} onChange={setScan} />
      </TourTarget>
      <MapView
        guitar={guitar}
        map={scan.map}
        requestedPosition={requestedPosition}
        onMeasure={(position) => setScan(choosePosition(scan, position))}
      />
    </ListeningScreen>
  );
}
