import { estimateDeviationHz, type SpectralPeak } from "./peaks";

export const MAINS_FREQUENCIES_HZ = [50, 60];
/** A peak matches a harmonic within the relative drift of the grid plus its own error. */
const MAINS_DRIFT = 0.003;
const DEVIATION_COUNT = 1.5;
/** Hum is recognized by its low harmonics; a note's upper partials match high ones by chance. */
const MAXIMUM_EVIDENCE_HARMONIC = 10;
/** A transformer can hum on harmonic 1 or 2 alone. A single higher harmonic is a note. */
const MAXIMUM_SOLITARY_HARMONIC = 2;
/** -26 dBFS: limits what is learned, so that a loud tone on a mains harmonic is still read. */
const MAXIMUM_HUM_POWER = 2.5e-3;
/** 6 dB: how far noise can raise a harmonic above its learned power. */
const HUM_POWER_MARGIN = 4;
/** Per learned frame: hum that has stopped is forgotten at about 10 dB per second. */
const HUM_POWER_DECAY = 0.95;

interface HumFilter {
  /** Records the mains harmonics among `peaks`. Call it only while no note sounds. */
  learnHum(peaks: SpectralPeak[], resolutionHz: number): void;
  /** Returns `peaks` without the mains harmonics that are at their learned power. */
  removeHum(peaks: SpectralPeak[], resolutionHz: number): SpectralPeak[];
}

interface HumProfile {
  mainsHz: number;
  powerByHarmonic: Map<number, number>;
}

function findHarmonic(peak: SpectralPeak, mainsHz: number, resolutionHz: number): number | null {
  const harmonic = Math.round(peak.frequencyHz / mainsHz);
  const errorHz = Math.abs(peak.frequencyHz - harmonic * mainsHz);
  const toleranceHz =
    MAINS_DRIFT * peak.frequencyHz + DEVIATION_COUNT * estimateDeviationHz(peak.snr, resolutionHz);
  return errorHz <= toleranceHz ? harmonic : null;
}

function isHumSeries(harmonics: number[]): boolean {
  const lowHarmonics = harmonics.filter((harmonic) => harmonic <= MAXIMUM_EVIDENCE_HARMONIC);
  return (
    lowHarmonics.length > 1 ||
    lowHarmonics.some((harmonic) => harmonic <= MAXIMUM_SOLITARY_HARMONIC)
  );
}

function updateProfile(profile: HumProfile, peaks: SpectralPeak[], resolutionHz: number): void {
  const { mainsHz, powerByHarmonic } = profile;
  powerByHarmonic.forEach((power, harmonic) => {
    powerByHarmonic.set(harmonic, power * HUM_POWER_DECAY);
  });
  const matches = peaks.flatMap((peak) => {
    const harmonic = findHarmonic(peak, mainsHz, resolutionHz);
    return harmonic === null ? [] : [{ harmonic, power: Math.min(peak.power, MAXIMUM_HUM_POWER) }];
  });
  if (!isHumSeries(matches.map((match) => match.harmonic))) return;
  for (const { harmonic, power } of matches) {
    powerByHarmonic.set(harmonic, Math.max(power, powerByHarmonic.get(harmonic) ?? 0));
  }
}

function isHum(profile: HumProfile, peak: SpectralPeak, resolutionHz: number): boolean {
  const harmonic = findHarmonic(peak, profile.mainsHz, resolutionHz);
  if (harmonic === null) return false;
  return peak.power <= HUM_POWER_MARGIN * (profile.powerByHarmonic.get(harmonic) ?? 0);
}

/** Returns a filter for the harmonics of 50 and 60 Hz that sound between notes. */
export function createHumFilter(): HumFilter {
  const profiles = MAINS_FREQUENCIES_HZ.map((mainsHz): HumProfile => ({
    mainsHz,
    powerByHarmonic: new Map(),
  }));
  return {
    learnHum: (peaks, resolutionHz) =>
      profiles.forEach((profile) => updateProfile(profile, peaks, resolutionHz)),
    removeHum: (peaks, resolutionHz) =>
      peaks.filter((peak) => !profiles.some((profile) => isHum(profile, peak, resolutionHz))),
  };
}
