import { createRange } from "@/lib/math";
import { createBasicPattern } from "@/lib/metronome/pattern";
import { calculateBeatTimeS } from "@/lib/metronome/timeline";
import { createPlainSignature } from "@/lib/metronome/timeSignature";
import { calculateSum } from "@/lib/statistics";
import { createFakeMediaControlsService } from "@dev/media-controls-fake";
import { createFakeTickSchedulerService } from "@dev/tick-scheduler-fake";

import { createMetronome } from "../metronome";

const advanceTime = jest.advanceTimersByTimeAsync;

let tickScheduler;
let mediaControls;
let metronome;

beforeEach(() => {
  tickScheduler = createFakeTickSchedulerService();
  mediaControls = createFakeMediaControlsService();
  metronome = createMetronome(tickScheduler, mediaControls);
});

function createPattern(bpm, overrides = {}) {
  return { ...createBasicPattern(bpm, createPlainSignature(4, 4)), ...overrides };
}

async function playUntilFirstBeat(pattern) {
  await metronome.start(pattern);
  while (metronome.beat.getValue() === null) await jest.advanceTimersToNextTimerAsync();
}

function getTickOffsetsMs() {
  const ticks = tickScheduler.getPlayedTicks();
  return ticks.map(({ timeS }) => Math.round((timeS - ticks[0].timeS) * 1000));
}

function createGridMs(intervalMs, tickCount) {
  return createRange(0, tickCount).map((index) => index * intervalMs);
}

describe("timing", () => {
  it("plays tick 1370 of 137 BPM at frame 28,800,000 of 48 kHz", async () => {
    await playUntilFirstBeat(createPattern(137));
    jest.advanceTimersByTime(600_100);

    const ticks = tickScheduler.getPlayedTicks();
    expect((ticks[1370].timeS - ticks[0].timeS) * 48_000).toBeCloseTo(28_800_000, 3);
  });

  it("keeps a first interval of 500 ms at 120 BPM when the output takes 150 ms to start", async () => {
    tickScheduler.state.startDelayMs = 150;
    await playUntilFirstBeat(createPattern(120));
    await advanceTime(600);

    expect(getTickOffsetsMs()).toEqual([0, 500]);
  });

  it("plays the next beat at 0, 200 and 400 ms after subdivision 2 becomes 3 in mid-beat", async () => {
    await playUntilFirstBeat(createPattern(100, { subdivision: 2 }));
    await advanceTime(150);

    metronome.setPattern(createPattern(100, { subdivision: 3 }));
    await advanceTime(1100);

    expect(getTickOffsetsMs()).toEqual([0, 300, 600, 800, 1000, 1200]);
  });

  it("has no late, lost or doubled tick when the JavaScript thread stalls for 500 ms", async () => {
    await playUntilFirstBeat(createPattern(300, { subdivision: 4 }));
    await advanceTime(990);

    tickScheduler.stallCallbacks(500);
    await advanceTime(4000);

    expect(getTickOffsetsMs()).toEqual(createGridMs(50, 100));
  });

  it("resumes on the grid, without a burst, after a stall beyond the lookahead", async () => {
    await playUntilFirstBeat(createPattern(60));

    tickScheduler.stallCallbacks(5500);
    await advanceTime(7100);

    expect(getTickOffsetsMs().filter((offsetMs) => offsetMs > 3000)).toEqual([6000, 7000]);
  });

  it("keeps playing at 20 BPM, whose beat is longer than the lookahead", async () => {
    await playUntilFirstBeat(createPattern(20));
    await advanceTime(12_100);

    expect(getTickOffsetsMs()).toEqual(createGridMs(3000, 5));
  });

  it("applies the last of many rapid edits from the next beat", async () => {
    await playUntilFirstBeat(createPattern(60));

    for (const bpm of createRange(61, 121)) {
      metronome.setPattern(createPattern(bpm));
      await advanceTime(10);
    }
    await advanceTime(1500);

    expect(getTickOffsetsMs()).toEqual([0, 1000, 1500, 2000]);
  });

  it("reschedules at most seven times during a second of dial turning", async () => {
    const scheduleTick = jest.spyOn(await tickScheduler.openOutput(), "scheduleTick");
    await playUntilFirstBeat(createPattern(20));
    scheduleTick.mockClear();

    for (const bpm of createRange(21, 81)) {
      metronome.setPattern(createPattern(bpm));
      await advanceTime(16);
    }

    // The next beat is beyond the lookahead, so each reschedule replaces one tick.
    expect(scheduleTick).toHaveBeenCalledTimes(7);
  });
});

describe("output latency", () => {
  /** Returns a list that receives, for each published beat, its delay on the audio clock. */
  function recordBeatDelaysMs() {
    const clockStartMs = Date.now();
    const delaysMs = [];
    metronome.beat.subscribe((beat) =>
      delaysMs.push(Math.round(Date.now() - clockStartMs - calculateBeatTimeS(beat) * 1000)),
    );
    return delaysMs;
  }

  it("publishes each beat when it becomes audible", async () => {
    tickScheduler.state.latencyMs = 200;
    const delaysMs = recordBeatDelaysMs();

    await playUntilFirstBeat(createPattern(120));
    await advanceTime(1100);

    expect(delaysMs).toEqual([200, 200, 200]);
  });

  it("follows a route that changes during playback", async () => {
    const delaysMs = recordBeatDelaysMs();
    await playUntilFirstBeat(createPattern(120));

    tickScheduler.state.latencyMs = 200;
    await advanceTime(3500);

    expect(delaysMs.at(-1)).toBe(200);
  });

  it("loses no tick when the latency exceeds the lookahead", async () => {
    tickScheduler.state.latencyMs = 3000;

    await playUntilFirstBeat(createPattern(120));
    await advanceTime(1100);

    expect(getTickOffsetsMs()).toEqual(createGridMs(500, 9));
  });
});

describe("state", () => {
  it("publishes the sounding beat", async () => {
    await playUntilFirstBeat(createPattern(120));
    await advanceTime(2600);

    expect(metronome.beat.getValue()).toMatchObject({ barIndex: 1, indexInBar: 1 });
  });

  it("reports the time played, also when every beat is muted", async () => {
    const listener = jest.fn();
    metronome.subscribeToProgress(listener);

    await playUntilFirstBeat(createPattern(120, { accents: Array(4).fill("mute") }));
    await advanceTime(60_100);

    expect(calculateSum(listener.mock.calls.flat())).toBeCloseTo(60_000);
  });

  it("cancels the scheduled ticks on a stop request", async () => {
    await playUntilFirstBeat(createPattern(120, { subdivision: 2 }));

    mediaControls.requestStop();
    await advanceTime(3000);

    expect(metronome.isPlaying.getValue()).toBe(false);
    expect(getTickOffsetsMs()).toEqual([0]);
  });

  it("closes an output that opens after the stop", async () => {
    void metronome.start(createPattern(120));
    metronome.stop();
    await advanceTime(1000);

    expect(tickScheduler.state.openOutputCount).toBe(0);
    expect(getTickOffsetsMs()).toEqual([]);
  });

  it("plays once after start, stop and start in one task", async () => {
    void metronome.start(createPattern(60));
    metronome.stop();
    await playUntilFirstBeat(createPattern(120));
    await advanceTime(1100);

    expect(tickScheduler.state.openOutputCount).toBe(1);
    expect(getTickOffsetsMs()).toEqual([0, 500, 1000]);
  });

  it("rejects and stays stopped when the output is busy", async () => {
    tickScheduler.state.isBusy = true;

    await expect(metronome.start(createPattern(120))).rejects.toThrow("isBusy");

    expect(metronome.isPlaying.getValue()).toBe(false);
  });
});
