export type { PitchReading } from "./noteTracker";
export { createPitchDetector, type PitchDetector } from "./pitchDetector";
export { estimateStringPitches } from "./strum/estimateStringPitches";
export { createStrumDetector, type StrumDetector, type StrumFrame } from "./strum/strumDetector";
