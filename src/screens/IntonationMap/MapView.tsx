import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { GlossaryLinks } from "@/components/glossary/GlossaryLinks";
import { TourTarget } from "@/components/tour";
import { VStack } from "@/components/ui";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { type CellPosition, hasFrettedReading } from "@/lib/setup/intonation/map";

import { CellSheet } from "./CellSheet";
import { FixSummary } from "./FixSummary";
import { MapGrid } from "./MapGrid";
import { MapLegend } from "./MapLegend";
import { listOpenNotes, type MapProps } from "./mapProps";

/** With less height, the summary scrolls with the grid during a scan, and takes no rows from it. */
const MIN_HEIGHT_FOR_FIXED_SUMMARY = 340;

interface MapViewProps extends MapProps {
  requestedPosition: CellPosition | null;
  /** Absent for a map that cannot be changed. */
  onMeasure?: (position: CellPosition) => void;
}

/** The grid, the summary of fixes, and the sheet of a tapped cell. */
export function MapView({ requestedPosition, onMeasure, ...mapProps }: MapViewProps): ReactElement {
  const [openPosition, setOpenPosition] = useState<CellPosition | null>(null);
  const [{ height }, handleLayout] = useLayoutSize({ width: 0, height: Infinity });
  const isSummaryFixed = requestedPosition === null || height >= MIN_HEIGHT_FOR_FIXED_SUMMARY;
  const summary = hasFrettedReading(mapProps.map) && <FixSummary {...mapProps} />;

  return (
    <VStack gap="sm" isFlexible onLayout={handleLayout}>
      <TourTarget name="grid" style={styles.grid}>
        <MapGrid
          map={mapProps.map}
          openNotes={listOpenNotes(mapProps)}
          highlightedPosition={openPosition ?? requestedPosition}
          onPressCell={setOpenPosition}
        >
          <MapLegend />
          {!isSummaryFixed && summary}
          <GlossaryLinks termIds={["intonation", "cent", "deadNote", "nut"]} />
        </MapGrid>
      </TourTarget>
      {isSummaryFixed && summary && <TourTarget name="fixes">{summary}</TourTarget>}
      <CellSheet
        {...mapProps}
        position={openPosition}
        onPositionChange={setOpenPosition}
        onMeasure={onMeasure}
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
});
