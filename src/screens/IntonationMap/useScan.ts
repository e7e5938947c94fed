import { useMemo, useState } from "react";

import { useToolDrafts } from "@/components/workshop/useToolDrafts";
import { decodeMap, encodeMap } from "@/lib/setup/intonation/encoding";
import { createEmptyMap } from "@/lib/setup/intonation/map";
import { INITIAL_CURSOR, type Scan } from "@/lib/setup/intonation/scan";
import type { Guitar } from "@/store/profiles/selectors";

interface ScanState {
  scan: Scan;
  setScan: (scan: Scan) => void;
  clearScan: () => void;
}

/** Holds the guitar's scan. Its map and mode are stored, and its cursor lasts for one visit. */
export function useScan(guitar: Guitar): ScanState {
  const [{ intonationMap: draft }, updateDrafts] = useToolDrafts(guitar);
  const [cursor, setCursor] = useState(INITIAL_CURSOR);
  const encodedMap = draft?.map;
  const currentMap = useMemo(() => {
    if (encodedMap !== undefined) return decodeMap(encodedMap);
    const openMidis = guitar.notes.map((note) => note.midi);
    return createEmptyMap(openMidis, guitar.fretCount);
  }, [encodedMap, guitar]);
  const scan: Scan = { ...cursor, map: currentMap, mode: draft?.mode ?? "full" };

  return {
    scan,
    setScan({ map, mode, ...nextCursor }) {
      setCursor(nextCursor);
      if (map !== scan.map || mode !== scan.mode)
        updateDrafts({ intonationMap: { map: encodeMap(map), mode } });
    },
    clearScan() {
      setCursor(INITIAL_CURSOR);
      updateDrafts({ intonationMap: undefined });
    },
  };
}
