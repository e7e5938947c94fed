import { createBasicPattern } from "@/lib/metronome/pattern";
import { createPlainSignature, createTimeSignature } from "@/lib/metronome/timeSignature";
import type { MetronomePreset } from "@/store/metronome/presetsSlice";

const COMMON_TIME = createPlainSignature(4, 4);

export const SAMPLE_PRESETS: MetronomePreset[] = [
  {
    id: "sample-picking",
    name: "Alternate picking",
    pattern: {
      ...createBasicPattern(112, COMMON_TIME),
      subdivision: 2,
      accents: ["strong", "normal", "normal", "mute"],
      trainer: { start: 112, end: 140, step: 4, bars: 8 },
    },
  },
  {
    id: "sample-blues",
    name: "Slow blues",
    pattern: { ...createBasicPattern(58, COMMON_TIME), subdivision: 3 },
  },
  {
    id: "sample-karsilama",
    name: "Karşılama",
    pattern: createBasicPattern(220, createTimeSignature([2, 2, 2, 3], 8)),
  },
];
