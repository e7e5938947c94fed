import type { AudioBuffer, AudioBufferSourceNode, BaseAudioContext } from "react-native-audio-api";

import { renderTickSound, TICK_SAMPLE_RATE, type TickSound } from "@/lib/metronome/tickSounds";

import type { TickScheduler } from "./TickSchedulerService";

/** A callback is the `onEnded` event of a silent source of this length, a third of a millisecond. */
const SILENCE_FRAME_COUNT = 16;

const samplesCache = new Map<TickSound, Float32Array<ArrayBuffer>>();

function createSoundBuffer(context: BaseAudioContext, sound: TickSound): AudioBuffer {
  const samples = samplesCache.get(sound) ?? renderTickSound(sound);
  samplesCache.set(sound, samples);

  const buffer = context.createBuffer(1, samples.length, TICK_SAMPLE_RATE);
  buffer.copyToChannel(samples, 0);
  return buffer;
}

/**
 * Schedules each tick as a source node of `context`. A cancelled source is stopped but stays
 * connected, because the library frees a source only after it has rendered to its end.
 */
export function createContextTickScheduler(
  context: BaseAudioContext,
  getLatencyS: () => number,
): TickScheduler {
  const silence = context.createBuffer(1, SILENCE_FRAME_COUNT, TICK_SAMPLE_RATE);
  const soundBuffers: Record<TickSound, AudioBuffer> = {
    bell: createSoundBuffer(context, "bell"),
    accent: createSoundBuffer(context, "accent"),
    beat: createSoundBuffer(context, "beat"),
    subdivision: createSoundBuffer(context, "subdivision"),
  };

  function createSource(buffer: AudioBuffer): AudioBufferSourceNode {
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(context.destination);
    return source;
  }

  return {
    getTimeS: () => context.currentTime,
    getLatencyS,

    scheduleTick({ sound, timeS }) {
      const source = createSource(soundBuffers[sound]);
      source.start(timeS);
      return () => source.stop();
    },

    scheduleCallback(timeS, callback) {
      const source = createSource(silence);
      // A garbage-collected source emits no event. The listener retains it until it is cleared.
      source.onEnded = () => {
        source.onEnded = null;
        callback();
      };
      source.start(timeS);

      return () => {
        source.onEnded = null;
      };
    },
  };
}
