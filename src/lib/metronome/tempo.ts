import { clamp } from "../math";

export const BPM_RANGE = { minimum: 20, maximum: 300 } as const;

/** Each marking applies below its `limitBpm`. Publishers' ranges overlap; these do not. */
const TEMPO_MARKINGS = [
  { name: "Grave", limitBpm: 40 },
  { name: "Largo", limitBpm: 60 },
  { name: "Larghetto", limitBpm: 66 },
  { name: "Adagio", limitBpm: 76 },
  { name: "Andante", limitBpm: 108 },
  { name: "Moderato", limitBpm: 120 },
  { name: "Allegro", limitBpm: 168 },
  { name: "Presto", limitBpm: 200 },
];

export function getTempoMarking(bpm: number): string {
  return TEMPO_MARKINGS.find(({ limitBpm }) => bpm < limitBpm)?.name ?? "Prestissimo";
}

export function clampBpm(bpm: number): number {
  return clamp(bpm, BPM_RANGE.minimum, BPM_RANGE.maximum);
}
