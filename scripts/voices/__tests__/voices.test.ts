import { readFileSync } from "node:fs";
import path from "node:path";

import { PitchDetector } from "pitchy";

import { TEMPERAMENT_OFFSETS_CENTS } from "@/data/temperaments";
import { getSampleName, VOICE_IDS, VOICES } from "@/data/voices";
import { createRange } from "@/lib/math";
import { calculateCents } from "@/lib/music/cents";
import { calculateNoteHz } from "@/lib/music/note";
import { calculatePitchHz, PITCH_CLASSES } from "@/lib/music/pitchSystem";
import { calculateMean, calculateSum } from "@/lib/statistics";
import { calculatePlaybackRate, calculateSampleHz, findNearestSampleMidi } from "@/lib/tones/voice";

import { measureReadingsHz } from "../measurePitch";

const WAV_HEADER_SIZE = 44;
const SUSTAINED_VOICE_IDS = VOICE_IDS.filter((voiceId) => VOICES[voiceId].isSustained);

function readWav(voiceId, sampleMidi) {
  const fileName = `${getSampleName(voiceId, sampleMidi)}.wav`;
  return readFileSync(path.join(__dirname, "../../../assets/generated/voices", fileName));
}

function readSignal(voiceId, sampleMidi) {
  const wav = readWav(voiceId, sampleMidi);
  const integers = new Int16Array(wav.buffer, wav.byteOffset + WAV_HEADER_SIZE);
  const samples = new Float32Array(integers).map((value) => value / 32_768);
  return { samples, sampleRate: wav.readUInt32LE(24) };
}

function readAllSamples(voiceId) {
  return VOICES[voiceId].sampleMidis.map((sampleMidi) => readSignal(voiceId, sampleMidi).samples);
}

function listOfferedMidis({ range }) {
  return createRange(range.lowestMidi, range.highestMidi + 1);
}

function findPeak(values) {
  return values.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

/** Interpolates linearly, which is the crudest method that a player may use. */
function applyPlaybackRate({ samples, sampleRate }, rate) {
  const output = new Float32Array(Math.floor((samples.length - 1) / rate)).map((_, frameIndex) => {
    const index = Math.floor(frameIndex * rate);
    return samples[index] + (frameIndex * rate - index) * (samples[index + 1] - samples[index]);
  });
  return { samples: output, sampleRate };
}

function measureErrorCents(voiceId, midi, referenceHz) {
  const voice = VOICES[voiceId];
  const frequencyHz = calculateNoteHz(midi, referenceHz);
  const signal = applyPlaybackRate(
    readSignal(voiceId, findNearestSampleMidi(voice, midi)),
    calculatePlaybackRate(voice, { midi, frequencyHz }),
  );
  return calculateCents(calculateMean(measureReadingsHz(signal)), frequencyHz);
}

test.each(VOICE_IDS)("every %s note is within 1 cent by the tuner's detector", (voiceId) => {
  const errorsCents = listOfferedMidis(VOICES[voiceId]).map((midi) =>
    measureErrorCents(voiceId, midi, 440),
  );

  expect(findPeak(errorsCents)).toBeLessThan(1);
});

test.each(VOICE_IDS)("the %s range's ends are within 1 cent at 415 and 450 Hz", (voiceId) => {
  const { lowestMidi, highestMidi } = VOICES[voiceId].range;

  const errorsCents = [
    measureErrorCents(voiceId, lowestMidi, 415),
    measureErrorCents(voiceId, highestMidi, 450),
  ];

  expect(findPeak(errorsCents)).toBeLessThan(1);
});

test.each(["violin", "flute", "brass"])(
  "an independent detector finds each %s file within 1 cent",
  (voiceId) => {
    const windowLength = 2048;
    const detector = PitchDetector.forFloat32Array(windowLength);

    const errorsCents = VOICES[voiceId].sampleMidis.map((sampleMidi) => {
      const { samples, sampleRate } = readSignal(voiceId, sampleMidi);
      const readingsHz = createRange(0, Math.floor(samples.length / windowLength))
        .map((index) => samples.subarray(index * windowLength, (index + 1) * windowLength))
        .map((windowSamples) => detector.findPitch(windowSamples, sampleRate)[0]);
      return calculateCents(calculateMean(readingsHz), calculateSampleHz(sampleMidi));
    });

    expect(findPeak(errorsCents)).toBeLessThan(1);
  },
);

test.each(VOICE_IDS)(
  "%s rates stay between 0.5 and 2 at 415 and 450 Hz in every temperament",
  (voiceId) => {
    const voice = VOICES[voiceId];
    const pitchSystems = Object.values(TEMPERAMENT_OFFSETS_CENTS).flatMap((centsOffsets) =>
      PITCH_CLASSES.flatMap((rootPitchClass) =>
        [415, 450].map((referenceHz) => ({ referenceHz, centsOffsets, rootPitchClass })),
      ),
    );

    const rates = pitchSystems.flatMap((pitchSystem) =>
      listOfferedMidis(voice).map((midi) =>
        calculatePlaybackRate(voice, { midi, frequencyHz: calculatePitchHz(midi, pitchSystem) }),
      ),
    );

    expect(Math.min(...rates)).toBeGreaterThan(0.5);
    expect(Math.max(...rates)).toBeLessThan(2);
  },
);

test.each(SUSTAINED_VOICE_IDS)("no %s loop bends more at its seam than elsewhere", (voiceId) => {
  for (const samples of readAllSamples(voiceId)) {
    const curvatures = samples.map(
      (value, index) => value - 2 * samples.at(index - 1) + samples.at(index - 2),
    );

    expect(findPeak(curvatures.subarray(0, 2))).toBeLessThanOrEqual(
      findPeak(curvatures.subarray(2)),
    );
  }
});

test.each(["piano", "guitar", "ukulele"])("%s notes begin and end in silence", (voiceId) => {
  const edgeValues = readAllSamples(voiceId).flatMap((samples) => [samples[0], samples.at(-1)]);

  expect(findPeak(edgeValues)).toBeLessThan(0.005);
});

test("no file reaches full scale", () => {
  expect(findPeak(VOICE_IDS.flatMap(readAllSamples).map(findPeak))).toBeLessThan(0.91);
});

test("the files take under 12 MB", () => {
  const byteCounts = VOICE_IDS.flatMap((voiceId) =>
    VOICES[voiceId].sampleMidis.map((sampleMidi) => readWav(voiceId, sampleMidi).length),
  );

  expect(calculateSum(byteCounts)).toBeLessThan(12e6);
});
