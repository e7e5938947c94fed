import { ASIA_FAMILY } from "./families/asia";
import { BANJO_FAMILY } from "./families/banjo";
import { BASS_FAMILY } from "./families/bass";
import { BOWED_FAMILY } from "./families/bowed";
import { CHROMATIC_FAMILY } from "./families/chromatic";
import { EUROPE_FAMILY } from "./families/europe";
import { GUITAR_FAMILY } from "./families/guitar";
import { HARP_FAMILY } from "./families/harp";
import { LATIN_FAMILY } from "./families/latin";
import { MANDOLIN_FAMILY } from "./families/mandolin";
import { MIDDLE_EAST_FAMILY } from "./families/middleEast";
import { UKULELE_FAMILY } from "./families/ukulele";
import { WIND_FAMILY } from "./families/wind";
import type { Instrument, Tuning } from "./types";

export * from "./types";

export const INSTRUMENTS: Instrument[] = [
  ...CHROMATIC_FAMILY,
  ...GUITAR_FAMILY,
  ...BASS_FAMILY,
  ...UKULELE_FAMILY,
  ...BOWED_FAMILY,
  ...MIDDLE_EAST_FAMILY,
  ...MANDOLIN_FAMILY,
  ...BANJO_FAMILY,
  ...EUROPE_FAMILY,
  ...LATIN_FAMILY,
  ...ASIA_FAMILY,
  ...HARP_FAMILY,
  ...WIND_FAMILY,
];

export const CHROMATIC: Instrument = CHROMATIC_FAMILY[0];
export const GUITAR: Instrument = GUITAR_FAMILY[0];

export const CATALOG_TUNINGS: Tuning[] = INSTRUMENTS.flatMap((instrument) => instrument.tunings);

const INSTRUMENTS_BY_ID = new Map(INSTRUMENTS.map((instrument) => [instrument.id, instrument]));

export function findInstrument(instrumentId: string): Instrument | undefined {
  return INSTRUMENTS_BY_ID.get(instrumentId);
}

export function getTuningInstrument({ instrumentId }: Pick<Tuning, "instrumentId">): Instrument {
  const instrument = findInstrument(instrumentId);
  if (!instrument) throw new Error(`instrumentId is not in the catalog: "${instrumentId}"`);
  return instrument;
}
