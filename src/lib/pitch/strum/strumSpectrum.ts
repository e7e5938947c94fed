import { createHumFilter } from "../humFilter";
import { findPeaks, type SpectralPeak } from "../peaks";
import { calculatePeakWeight } from "../peakWeighter";
import { createSpectrumAnalyzer } from "../spectrum";
import type { Attack } from "./attackRecorder";

/** 10 dB: noise alone reaches this in less than one bin of a long spectrum. */
const MINIMUM_STRUM_PEAK_SNR = 10;
/** A peak this close to a much stronger one is its side lobe: resolutions plus a frequency ratio. */
const SIDE_LOBE_RESOLUTION_COUNT = 4;
const SIDE_LOBE_RELATIVE_DISTANCE = 0.002;
/** -20 dB. */
const SIDE_LOBE_POWER_RATIO = 0.01;

export interface StrumPeak extends SpectralPeak {
  /** Compressed power: the peak's value as evidence for a string. */
  weight: number;
}

export interface StrumSpectrum {
  /** By ascending frequency. */
  peaks: StrumPeak[];
  resolutionHz: number;
}

function isSideLobe(peak: SpectralPeak, neighbours: SpectralPeak[], resolutionHz: number): boolean {
  const distanceHz =
    SIDE_LOBE_RESOLUTION_COUNT * resolutionHz + SIDE_LOBE_RELATIVE_DISTANCE * peak.frequencyHz;
  return neighbours.some(
    ({ frequencyHz, power }) =>
      Math.abs(frequencyHz - peak.frequencyHz) < distanceHz &&
      peak.power < SIDE_LOBE_POWER_RATIO * power,
  );
}

/** Returns the peaks of one long spectrum of `attack`, without noise, hum and side lobes. */
export function computeStrumSpectrum(attack: Attack, sampleRate: number): StrumSpectrum {
  const [background, spectrum] = [attack.backgroundSamples, attack.samples].map((samples) =>
    createSpectrumAnalyzer(sampleRate, samples.length).computeSpectrum(samples),
  );
  const { resolutionHz } = spectrum;
  const humFilter = createHumFilter();
  humFilter.learnHum(findPeaks(background), background.resolutionHz);

  const significantPeaks = findPeaks(spectrum)
    .filter((peak) => peak.snr >= MINIMUM_STRUM_PEAK_SNR)
    .filter((peak, _, neighbours) => !isSideLobe(peak, neighbours, resolutionHz));
  const peaks = humFilter
    .removeHum(significantPeaks, resolutionHz)
    .map((peak) => ({ ...peak, weight: calculatePeakWeight(peak) }));
  return { peaks, resolutionHz };
}
