import { createFakeServices } from "@dev/fakeServices";
import { launchPractice } from "@test/launchPractice";
import { setTimeZone } from "@test/timeZone";

const NOON = "2027-01-08T12:00";

function getSecondsByDate({ store }) {
  const days = Object.values(store.getState().practiceDays);
  return Object.fromEntries(days.map((day) => [day.date, day.minutes * 60 + day.seconds]));
}

async function runTuner({ services }, durationMs) {
  const removeListener = services.microphone.addListener({ onBuffer() {}, onStreamEnd() {} });
  // The first buffer arrives within 100 ms.
  await jest.advanceTimersByTimeAsync(100 + durationMs);
  removeListener();
  await jest.advanceTimersByTimeAsync(0);
}

it("counts the time in which the tuner listens", async () => {
  const app = await launchPractice(NOON);
  await runTuner(app, 7000);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getSecondsByDate(app)).toEqual({ "2027-01-08": 7 });
});

it("counts nothing while the microphone is denied", async () => {
  const app = await launchPractice(NOON);
  app.services.audioInput.permission.status = "denied";
  await runTuner(app, 60_000);
  expect(getSecondsByDate(app)).toEqual({});
});

it("counts once while the tuner and the metronome both run", async () => {
  const app = await launchPractice(NOON);
  await app.startMetronome();
  await runTuner(app, 7000);
  app.services.metronome.stop();
  expect(getSecondsByDate(app)).toEqual({ "2027-01-08": 7 });
});

it("adds short sessions up to whole minutes", async () => {
  const app = await launchPractice(NOON);
  for (let count = 0; count < 8; count++) await app.playMetronome(0.125);
  expect(app.store.getState().practiceDays["2027-01-08"]).toMatchObject({ minutes: 1, seconds: 0 });
});

it("splits a run across midnight", async () => {
  const app = await launchPractice("2027-01-08T23:59:15");
  await app.playMetronome(2);
  expect(getSecondsByDate(app)).toEqual({ "2027-01-08": 45, "2027-01-09": 75 });
});

it.each(["2027-01-08T18:00", "2027-01-08T06:00"])(
  "counts the true duration when the clock is set to %s",
  async (time) => {
    const app = await launchPractice(NOON);
    setTimeout(() => app.services.clock.setTime(new Date(time)), 30_000);
    await app.playMetronome(2);
    expect(getSecondsByDate(app)).toEqual({ "2027-01-08": 120 });
  },
);

it("continues on the local date of a new time zone", async () => {
  setTimeZone("Europe/Berlin");
  const app = await launchPractice("2027-01-08T20:00");
  await app.playMetronome(1);
  setTimeZone("Asia/Tokyo");
  await app.playMetronome(2);
  expect(getSecondsByDate(app)).toEqual({ "2027-01-08": 60, "2027-01-09": 120 });
});

it("counts the metronome with the screen locked and the save timer paused", async () => {
  const app = await launchPractice(NOON);
  const setTimeoutSpy = jest.spyOn(globalThis, "setTimeout");
  await app.startMetronome();
  app.services.system.isInForeground.setValue(false);

  for (let elapsedS = 0; elapsedS < 125; elapsedS++) {
    // The stand-in's audio clock uses shorter timers, which must keep running.
    setTimeoutSpy.mock.calls.forEach(([, delayMs], index) => {
      if (delayMs > 10_000) clearTimeout(setTimeoutSpy.mock.results[index].value);
    });
    await jest.advanceTimersByTimeAsync(1000);
  }
  setTimeoutSpy.mockRestore();

  expect(app.store.getState().practiceDays["2027-01-08"].minutes).toBe(2);
});

it("does not count an hour in which the process was suspended", async () => {
  const app = await launchPractice(NOON);
  await app.startMetronome();
  const { clock, metronome } = app.services;
  const resumeTimeMs = clock.getMonotonicMs() + 3_600_000;
  jest.spyOn(clock, "getMonotonicMs").mockReturnValue(resumeTimeMs);
  metronome.stop();
  expect(getSecondsByDate(app)).toEqual({ "2027-01-08": 30 });
});

it("loses at most 20 s when the app is killed in mid-practice", async () => {
  const app = await launchPractice(NOON);
  await app.startMetronome();
  await jest.advanceTimersByTimeAsync(139_000);
  jest.clearAllTimers();

  const services = { ...createFakeServices(), storage: app.services.storage };
  expect(getSecondsByDate(await launchPractice(NOON, services))).toEqual({ "2027-01-08": 120 });
});
