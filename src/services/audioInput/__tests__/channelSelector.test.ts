import fc from "fast-check";

import { createNoise, createSilence, generateSamples } from "@dev/audio/synthesis";

import { createChannelSelector } from "../channelSelector";

const SAMPLE_RATE = 48_000;
const BUFFER_LENGTH = 1024;

function createSine(frequencyHz, amplitude) {
  return (sampleRate) => {
    let index = 0;
    return () => amplitude * Math.sin((2 * Math.PI * frequencyHz * index++) / sampleRate);
  };
}

/** Returns the index of the selected channel at the start, and after each switch. */
function getSelections(signals, durationS, selectChannel = createChannelSelector()) {
  const generators = signals.map((signal) => signal(SAMPLE_RATE));
  const selections = [];
  for (let frame = 0; frame < durationS * SAMPLE_RATE; frame += BUFFER_LENGTH) {
    const channels = generators.map((generator) => generateSamples(generator, BUFFER_LENGTH));
    const index = channels.indexOf(selectChannel({ channels, sampleRate: SAMPLE_RATE }).samples);
    if (index !== selections.at(-1)) selections.push(index);
  }
  return selections;
}

it("selects a quiet note of any pitch on the second channel from its first buffer", () => {
  fc.assert(
    fc.property(fc.integer({ min: 30, max: 4186 }), (frequencyHz) => {
      expect(getSelections([createSilence(), createSine(frequencyHz, 0.005)], 0.1)).toEqual([1]);
    }),
    { seed: 1 },
  );
});

it("does not alternate between channels that carry a low note at similar levels", () => {
  expect(getSelections([createSine(31, 0.2), createSine(33, -0.22)], 2)).toEqual([0]);
});

it("stays on the instrument through a pause, although the other channel hums", () => {
  const selectChannel = createChannelSelector();
  const hum = createSine(50, 0.01);
  getSelections([hum, createSine(110, 0.3)], 0.2, selectChannel);

  expect(getSelections([hum, createSilence()], 4, selectChannel)).toEqual([1]);
});

it("follows a cable that moves to the other socket", () => {
  const selectChannel = createChannelSelector();
  getSelections([createSilence(), createSine(110, 0.3)], 0.2, selectChannel);
  getSelections([createSilence(), createSilence()], 2, selectChannel);

  expect(getSelections([createSine(110, 0.3), createSilence()], 0.2, selectChannel)).toEqual([0]);
});

it("ignores the noise of an empty socket", () => {
  expect(getSelections([createSilence(), createNoise(0.0001)], 1)).toEqual([0]);
});

it("ignores a DC offset", () => {
  expect(getSelections([() => () => 0.2, createSine(110, 0.02)], 0.2)).toEqual([1]);
});
