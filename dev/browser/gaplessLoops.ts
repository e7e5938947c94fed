import { Asset } from "expo-asset";

import type { SamplePlayer, TonePlayerService } from "@/services/tonePlayer/TonePlayerService";

import { SAMPLE_ASSETS } from "../../assets/generated/voices";
import { SAMPLE_RATE } from "../../scripts/voices/signal";

const GAIN_SMOOTHING_S = 0.005;

/** Decodes at the file's own rate, since resampling would put a step at the loop's seam. */
async function decodeSample(sampleName: string): Promise<AudioBuffer> {
  const response = await fetch(Asset.fromModule(SAMPLE_ASSETS[sampleName]).uri);
  return new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(await response.arrayBuffer());
}

function addGaplessLoop(
  player: SamplePlayer,
  context: AudioContext,
  buffer: AudioBuffer,
): SamplePlayer {
  const source = new AudioBufferSourceNode(context, { buffer, loop: true });
  const gainNode = new GainNode(context, { gain: 0 });
  let isLooping = false;

  return {
    playOnce: player.playOnce,
    playLoop() {
      isLooping = true;
      source.connect(gainNode).connect(context.destination);
      source.start();
    },
    setRate(rate) {
      player.setRate(rate);
      source.playbackRate.value = rate;
    },
    setGain(gain) {
      player.setGain(gain);
      gainNode.gain.setTargetAtTime(gain, context.currentTime, GAIN_SMOOTHING_S);
    },
    release() {
      player.release();
      if (isLooping) source.stop();
    },
  };
}

/** An audio element pauses for about 20 ms each time it loops, so loops play on Web Audio instead. */
export function addGaplessLoops(service: TonePlayerService): TonePlayerService {
  let context: AudioContext | undefined;

  return {
    ...service,
    async loadSample(sampleName) {
      context ??= new AudioContext();
      const buffer = await decodeSample(sampleName);
      return addGaplessLoop(await service.loadSample(sampleName), context, buffer);
    },
  };
}
