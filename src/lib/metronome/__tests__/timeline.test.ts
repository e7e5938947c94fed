import fc from "fast-check";

import { createBasicPattern } from "../pattern";
import { calculateBeatTimeS, createFirstBeat, createNextBeat, listTicks } from "../timeline";
import { createPlainSignature, createTimeSignature } from "../timeSignature";
import { calculateTrainerDurationS } from "../trainer";

function createPattern(overrides = {}, signature = createPlainSignature(2, 4)) {
  return { ...createBasicPattern(120, signature), ...overrides };
}

function createBeats(pattern, beatCount) {
  const beats = [createFirstBeat(pattern, 0)];
  while (beats.length < beatCount) beats.push(createNextBeat(beats.at(-1), pattern));
  return beats;
}

function listBarSounds(pattern) {
  const ticks = createBeats(pattern, pattern.beats).flatMap(listTicks);
  return ticks.map((tick) => tick.sound).join(" ");
}

it("accumulates no timing error at any tempo", () => {
  fc.assert(
    fc.property(fc.integer({ min: 20, max: 300 }), (bpm) => {
      const lastBeat = createBeats(createPattern({ bpm }), 60 * bpm + 1).at(-1);
      expect(calculateBeatTimeS(lastBeat)).toBe(3600);
    }),
    { seed: 1, numRuns: 20 },
  );
});

it("rings the bell on the downbeat, and stresses each later group of 2+2+2+3", () => {
  const pattern = createPattern({}, createTimeSignature([2, 2, 2, 3], 8));

  expect(listBarSounds(pattern)).toBe("bell beat accent beat accent beat accent beat beat");
});

it("silences a muted beat with its subdivision", () => {
  const pattern = createPattern({ subdivision: 2, accents: ["mute", "normal"] });

  expect(listBarSounds(pattern)).toBe("beat subdivision");
});

it("starts a new bar when a shorter signature has no next beat", () => {
  const fourthBeat = createBeats(createPattern({}, createPlainSignature(7, 4)), 4).at(-1);

  expect(createNextBeat(fourthBeat, createPattern()).indexInBar).toBe(0);
});

describe("the trainer", () => {
  it.each([
    [{ start: 100, end: 110, step: 4, bars: 2 }, [100, 100, 104, 104, 108, 108, 110, 110, 110]],
    [{ start: 90, end: 75, step: 10, bars: 1 }, [90, 80, 75, 75, 75]],
  ])("plays %j as bars of %j", (trainer, expectedTempos) => {
    const beats = createBeats(createPattern({ trainer }), 2 * expectedTempos.length);

    expect(beats.map((beat) => beat.bpm)).toEqual(expectedTempos.flatMap((bpm) => [bpm, bpm]));
  });

  it("starts from its first bar when it is set during playback", () => {
    const pattern = createPattern({ trainer: { start: 60, end: 90, step: 5, bars: 1 } });

    const beat = createNextBeat(createBeats(createPattern(), 9).at(-1), pattern);

    expect(beat).toMatchObject({ bpm: 60, barIndex: 0, indexInBar: 0, tempoStartS: 4.5 });
  });

  it("reaches its end after the predicted duration", () => {
    const trainer = { start: 80, end: 121, step: 4, bars: 8 };

    const finalBeat = createBeats(createPattern({ trainer }), 200).find((beat) => beat.bpm === 121);

    expect(calculateBeatTimeS(finalBeat)).toBeCloseTo(calculateTrainerDurationS(trainer, 2), 6);
  });
});
