import type { MultichannelBuffer, PcmBuffer } from "./AudioInputService";

/** A level needs few samples. This stride aliases to 0 Hz only above the highest note, C8. */
const SAMPLE_STRIDE = 7;

/** Another channel takes over only when it is this much louder, so equal channels never alternate. */
const SWITCH_MARGIN_DB = 6;

/** A channel's peak level is held and falls at this rate, which bridges the pauses between notes. */
const PEAK_DECAY_DB_PER_SECOND = 6;

/** Lower levels count as equal, so the noise of an empty socket never takes over. */
const NOISE_FLOOR_DB = -75;

/** The level in dBFS, from the variance, so that a DC offset does not count as signal. */
function estimateLevelDb(samples: Float32Array): number {
  const { length } = samples;
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < length; index += SAMPLE_STRIDE) {
    const sample = samples[index];
    sum += sample;
    squareSum += sample * sample;
  }
  const count = Math.ceil(length / SAMPLE_STRIDE);
  const variance = squareSum / count - (sum / count) ** 2;
  return variance > 0 ? 10 * Math.log10(variance) : NOISE_FLOOR_DB;
}

/**
 * Returns a function that reduces each buffer of one stream to the channel with the instrument.
 * A mix would add the other channel's noise, and cancel a signal wired in opposite polarity.
 */
export function createChannelSelector(): (buffer: MultichannelBuffer) => PcmBuffer {
  let peakLevelsDb: number[] = [];
  let selectedIndex = 0;

  return ({ channels, sampleRate }) => {
    if (channels.length === 1) return { samples: channels[0], sampleRate };

    const decayDb = (PEAK_DECAY_DB_PER_SECOND * channels[0].length) / sampleRate;
    peakLevelsDb = channels.map((samples, index) => {
      const heldLevelDb = (peakLevelsDb.at(index) ?? NOISE_FLOOR_DB) - decayDb;
      return Math.max(estimateLevelDb(samples), heldLevelDb, NOISE_FLOOR_DB);
    });

    const maxLevelDb = Math.max(...peakLevelsDb);
    if (maxLevelDb > peakLevelsDb[selectedIndex] + SWITCH_MARGIN_DB)
      selectedIndex = peakLevelsDb.indexOf(maxLevelDb);
    return { samples: channels[selectedIndex], sampleRate };
  };
}
