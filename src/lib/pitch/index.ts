export type { PitchReading } from "./noteTracker";
export { createPitchDetector, type PitchDetector } from "./pitchDetector";
