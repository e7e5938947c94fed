import {
  createNoise,
  createPluck,
  delaySignal,
  mixSignals,
  renderSignal,
} from "@dev/audio/synthesis";

import { createOnsetDetector, ONSET_BLOCK_MS } from "../onsetDetector";
import { splitIntoBuffers } from "./helpers";

function findOnsetsMs(signal) {
  const detector = createOnsetDetector();
  return splitIntoBuffers(renderSignal(signal, 1, 8000), 8 * ONSET_BLOCK_MS).flatMap(
    (block, index) => (detector.processBlock(block) ? [index * ONSET_BLOCK_MS] : []),
  );
}

it.each([30.87, 110, 1318.5])("reports one onset for a pluck of %d Hz", (frequencyHz) => {
  expect(findOnsetsMs(delaySignal(createPluck(frequencyHz), 0.4))).toEqual([400]);
});

it("reports a quiet high string over a loud low string", () => {
  const highString = delaySignal(createPluck(329.63, { amplitude: 0.07 }), 0.4);
  expect(findOnsetsMs(mixSignals(createPluck(82.41), highString))).toEqual([400]);
});

it("reports no onset for a note that sounds from the first sample", () => {
  expect(findOnsetsMs(createPluck(110))).toEqual([]);
});

it("reports no onset in steady noise", () => {
  expect(findOnsetsMs(createNoise(0.1))).toEqual([]);
});
