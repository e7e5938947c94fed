import { createRandomGenerator } from "@/lib/random";
import { encodeMap } from "@/lib/setup/intonation/encoding";
import { setCell } from "@/lib/setup/intonation/map";
import { listScanPositions } from "@/lib/setup/intonation/scanOrder";
import { OCTAVE_FRET } from "@/lib/setup/saddles";
import { PHONE_MIC } from "@/services/audioInput/inputDevice";
import type { Guitar } from "@/store/profiles/selectors";
import type { ToolDrafts } from "@/store/toolDrafts/slice";

import { scanGuitar } from "../guitar/diagnosisTrial";
import { calculateFretErrorCents } from "../guitar/physics";
import { createSimulatedGuitar, SAMPLE_FAULTS } from "../guitar/simulatedGuitar";

const MEASURED_FRACTIONS = { partial: 0.725, complete: 1 };

/** Returns the measurements of `guitar` with the sample faults, as if it had been played. */
export function createSampleDrafts(
  guitar: Guitar,
  progress: keyof typeof MEASURED_FRACTIONS,
  nowMs: number,
): ToolDrafts {
  const fraction = MEASURED_FRACTIONS[progress];
  const getRandom = createRandomGenerator(1);
  const strings = createSimulatedGuitar(guitar, SAMPLE_FAULTS);
  const measuredStringCount = Math.round(fraction * strings.length);
  const fullMap = scanGuitar(guitar, strings, getRandom);
  const positions = listScanPositions(fullMap, "full");
  const map = positions
    .slice(Math.round(fraction * positions.length))
    .reduce((previousMap, position) => setCell(previousMap, position, "empty"), fullMap);

  function createLevelsDb(bassDb: number, tiltDb: number): (number | null)[] {
    return strings.map((_, index) =>
      index < measuredStringCount ? bassDb - (tiltDb * index) / strings.length + getRandom() : null,
    );
  }

  return {
    intonationMap: { map: encodeMap(map), mode: "full" },
    saddleReadings: strings.map((string, index) => {
      const reading = {
        harmonicCents: 0,
        frettedCents: calculateFretErrorCents(string, OCTAVE_FRET),
      };
      return index < measuredStringCount ? { first: reading, latest: reading } : null;
    }),
    pickupBalance: {
      levelsDb: { neck: createLevelsDb(-16, 7), bridge: createLevelsDb(-22, 0) },
      firstLevelsDb: {},
      inputId: PHONE_MIC.id,
      updatedAtMs: nowMs,
    },
  };
}
