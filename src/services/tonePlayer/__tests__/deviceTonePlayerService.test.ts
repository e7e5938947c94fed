import { EventEmitter } from "node:events";

import { createAudioPlayer } from "expo-audio";

import { createDeviceTonePlayerService } from "../deviceTonePlayerService";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn() }));

function beginLoading() {
  const player = Object.assign(new EventEmitter(), {
    shouldCorrectPitch: true,
    play: jest.fn(),
    release: jest.fn(),
    remove: jest.fn(),
    seekTo: jest.fn(),
    setPlaybackRate: jest.fn(),
  });
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  return {
    player,
    loading: createDeviceTonePlayerService({}).loadSample("piano-69"),
    emitStatus: (status) => player.emit("playbackStatusUpdate", status),
  };
}

async function loadSample() {
  const context = beginLoading();
  context.emitStatus({ isLoaded: true });
  return { ...context, sample: await context.loading };
}

test("a player never deactivates the shared session", async () => {
  await loadSample();

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
    keepAudioSessionActive: true,
  });
});

test("pitch correction is off before any rate is set", async () => {
  const { player } = await loadSample();

  expect(player.shouldCorrectPitch).toBe(false);
});

test("a sample that fails to load rejects and frees its player", async () => {
  const { player, loading, emitStatus } = beginLoading();

  emitStatus({ error: "Source error" });

  await expect(loading).rejects.toThrow("Source error");
  expect(player.release).toHaveBeenCalledTimes(1);
});

test("a sample that never loads times out", async () => {
  const { loading } = beginLoading();

  jest.advanceTimersByTime(10_000);

  await expect(loading).rejects.toThrow("timed out after 10000 ms");
});

test("a finished sample plays again from its start", async () => {
  const { player, sample, emitStatus } = await loadSample();
  sample.playOnce(() => sample.playOnce(jest.fn()));

  emitStatus({ didJustFinish: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(player.seekTo).toHaveBeenCalledWith(0);
  expect(player.play).toHaveBeenCalledTimes(2);
});

test("a player that is released during its seek does not play", async () => {
  const { player, sample, emitStatus } = await loadSample();
  sample.playOnce(() => sample.playOnce(jest.fn()));

  emitStatus({ didJustFinish: true });
  sample.release();
  await jest.advanceTimersByTimeAsync(0);

  expect(player.play).toHaveBeenCalledTimes(1);
});
