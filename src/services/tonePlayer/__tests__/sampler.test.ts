import fc from "fast-check";

import { calculateNoteHz } from "@/lib/music/note";
import { calculateSum } from "@/lib/statistics";
import { createFakeServices } from "@dev/fakeServices";

import { createSampler } from "../sampler";

const FADE_MS = 200;

function createSound(voiceId, midis, overrides = {}) {
  const tones = midis.map((midi) => ({ midi, frequencyHz: calculateNoteHz(midi, 440) }));
  return { voiceId, tones, volume: 1, ...overrides };
}

const ORGAN_TRIAD = createSound("organ", [57, 61, 64]);
const PIANO_TRIAD = createSound("piano", [62, 65, 69]);
const STRUM = createSound("guitar", [40, 47, 52], { strumIntervalMs: 40 });

function setUpSampler() {
  const services = createFakeServices();
  const { state } = services.tonePlayer;

  /** Returns the sum of all gains after each 8 ms. */
  async function recordGains(durationMs) {
    const gains = [];
    for (let timeMs = 0; timeMs < durationMs; timeMs += 8) {
      await jest.advanceTimersByTimeAsync(8);
      const startedPlayers = state.players.filter((player) => player.startTimesMs.length > 0);
      gains.push(calculateSum(startedPlayers.map((player) => player.gain)));
    }
    return gains;
  }

  return { sampler: createSampler("tones", services), services, state, recordGains };
}

async function startSound(sound) {
  const context = setUpSampler();
  await context.sampler.play(sound);
  await jest.advanceTimersByTimeAsync(FADE_MS);
  return context;
}

function findLargestStep(values) {
  return Math.max(...values.slice(1).map((value, index) => Math.abs(value - values[index])));
}

test("a sustained voice fades in", async () => {
  const { sampler, recordGains } = setUpSampler();

  await sampler.play(ORGAN_TRIAD);

  expect(findLargestStep([0, ...(await recordGains(FADE_MS)), 1])).toBeLessThan(0.16);
});

test("a stopped sound fades out", async () => {
  const { sampler, recordGains } = await startSound(PIANO_TRIAD);

  sampler.stop();

  expect(findLargestStep([1, ...(await recordGains(FADE_MS)), 0])).toBeLessThan(0.16);
});

test("the notes of a decaying voice repeat together, although their rates differ", async () => {
  const { state } = await startSound(PIANO_TRIAD);

  await jest.advanceTimersByTimeAsync(30_000);

  const [root, third, fifth] = state.players.map((player) => player.startTimesMs);
  expect(root.length).toBeGreaterThan(9);
  expect([third, fifth]).toEqual([root, root]);
});

test("a strum plays its strings in turn", async () => {
  const startMs = Date.now();
  const { state } = await startSound(STRUM);

  expect(state.players.map((player) => player.startTimesMs[0] - startMs)).toEqual([0, 40, 80]);
});

test("a strum releases its players and the session when its last sample ends", async () => {
  const { state } = await startSound(STRUM);

  await jest.advanceTimersByTimeAsync(4000);

  expect(state).toMatchObject({ players: [], clients: new Set() });
});

test("new frequencies and volume apply without a restart", async () => {
  const { sampler, state } = await startSound(createSound("organ", [57]));
  const [player] = state.players;

  sampler.updateSound({ voiceId: "organ", tones: [{ midi: 57, frequencyHz: 209 }], volume: 0.5 });

  expect(player).toMatchObject({ rate: 0.95, gain: 0.25, startTimesMs: [expect.any(Number)] });
});

test("a stop from the lock screen needs no timer", async () => {
  const { services, state } = await startSound(ORGAN_TRIAD);
  services.system.isInForeground.setValue(false);

  services.mediaControls.requestStop();
  await Promise.resolve();

  expect(state.players).toEqual([]);
});

test("a fade ends at once when the app leaves the foreground", async () => {
  const { sampler, services, state } = await startSound(ORGAN_TRIAD);
  sampler.stop();

  services.system.isInForeground.setValue(false);
  await Promise.resolve();

  expect(state.players).toEqual([]);
});

test("one missing sample stops the whole sound", async () => {
  const { sampler, state } = setUpSampler();
  state.missingSamplePattern = /organ-57/;

  expect(await sampler.play(ORGAN_TRIAD)).toBe("sampleMissing");

  expect(sampler.sound.getValue()).toBeNull();
  expect(state.players).toEqual([]);
});

test("no sequence of requests clips, or leaks a player or the session", async () => {
  const step = fc.record({
    sound: fc.constantFrom(ORGAN_TRIAD, PIANO_TRIAD, STRUM, null),
    delayMs: fc.constantFrom(0, 8, 64, 200),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
      const { sampler, state, recordGains } = setUpSampler();
      const gains = [];
      for (const { sound, delayMs } of [...steps, { sound: null, delayMs: FADE_MS }]) {
        if (sound) void sampler.play(sound);
        else sampler.stop();
        gains.push(...(await recordGains(delayMs)));
      }

      expect(Math.max(...gains)).toBeLessThanOrEqual(1);
      expect(state).toMatchObject({ players: [], clients: new Set() });
    }),
    { seed: 1, numRuns: 25 },
  );
});
