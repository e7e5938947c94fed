import type { LengthRange } from "../units/parseLength";
import { getSetupClass, type GuitarKind, type SetupClass } from "./guitar";

export interface SetupTargets {
  /** The gap at fret 7 with frets 1 and 14 held. */
  relief: LengthRange;
  /** From the top of fret 12 to the underside of the outer strings. */
  action: { bassMm: number; trebleMm: number };
}

/** docs/measurements.md gives the sources. */
const TARGETS: Record<SetupClass, SetupTargets> = {
  electric: { relief: { minimumMm: 0.1, maximumMm: 0.2 }, action: { bassMm: 2, trebleMm: 1.6 } },
  steelString: {
    relief: { minimumMm: 0.1, maximumMm: 0.25 },
    action: { bassMm: 2.3, trebleMm: 1.8 },
  },
  classical: { relief: { minimumMm: 0.05, maximumMm: 0.2 }, action: { bassMm: 4, trebleMm: 3.2 } },
  bass: { relief: { minimumMm: 0.15, maximumMm: 0.25 }, action: { bassMm: 2.4, trebleMm: 2.1 } },
};

export function getSetupTargets(guitar: GuitarKind): SetupTargets {
  return TARGETS[getSetupClass(guitar)];
}
