/** Everything that Pro unlocks. Each has its own headline and picture on the paywall. */
export const PRO_FEATURES = [
  "general",
  "intonationMap",
  "saddles",
  "neckRelief",
  "pickupBalance",
  "stringTension",
  "setupLog",
  "fullSetup",
  "strum",
  "precision",
  "temperaments",
  "makam",
  "ledDisplay",
  "waveDisplay",
  "instruments",
  "fullMetronome",
  "toneGenerator",
  "drone",
  "setlists",
  "stageMode",
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

/** Returns the feature that a deep link names, or "general" for any other `text`. */
export function parseProFeature(text: string): ProFeature {
  return PRO_FEATURES.find((feature) => feature === text) ?? "general";
}
