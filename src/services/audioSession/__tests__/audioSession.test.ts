import { setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";
import { AudioManager } from "react-native-audio-api";

import { createAudioSession } from "../audioSession";

jest.mock("react-native-audio-api", () => ({
  AudioManager: {
    observeAudioInterruptions: jest.fn(),
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
  },
}));

const { observeAudioInterruptions, setAudioSessionActivity, setAudioSessionOptions } =
  jest.mocked(AudioManager);

const CLIENTS = ["capture", "ticks", "tones", "previews"];
const CLIENT_PAIRS = CLIENTS.flatMap((first) =>
  CLIENTS.filter((second) => second !== first).map((second) => [first, second]),
);

let session;

beforeEach(() => {
  session = createAudioSession();
});

function beginClient(client) {
  return client === "capture" ? session.beginCapture() : session.beginPlayback(client);
}

function endClient(client) {
  return client === "capture" ? session.endCapture() : session.endPlayback(client);
}

function getOptions() {
  return setAudioSessionOptions.mock.lastCall[0];
}

it.each(CLIENT_PAIRS)("stays active for %s when %s ends", async (remaining, ending) => {
  await Promise.all([beginClient(remaining), beginClient(ending), endClient(ending)]);

  expect(setAudioSessionActivity).not.toHaveBeenCalledWith(false);
});

it.each(CLIENTS)("deactivates when %s is the last client to end", async (client) => {
  await Promise.all([beginClient(client), endClient(client)]);

  expect(setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

it("keeps the recording category when playback begins during capture", async () => {
  await Promise.all([beginClient("capture"), beginClient("tones")]);

  expect(getOptions()).toMatchObject({ iosCategory: "playAndRecord", iosMode: "measurement" });
});

it("leaves measurement mode, which lowers the volume, when capture ends during playback", async () => {
  await Promise.all([beginClient("capture"), beginClient("ticks"), endClient("capture")]);

  expect(getOptions()).toMatchObject({ iosCategory: "playback", iosMode: "default" });
});

it.each([
  ["capture", true],
  ["previews", true],
  ["ticks", false],
  ["tones", false],
])("sets mixWithOthers for %s to %s", async (client, isMixingExpected) => {
  await beginClient(client);

  expect(getOptions().iosOptions.includes("mixWithOthers")).toBe(isMixingExpected);
});

// A second request would take the focus from the first, which Android reports as an interruption.
it("requests the audio focus once for overlapping playback", async () => {
  await Promise.all([beginClient("ticks"), beginClient("tones")]);
  await Promise.all([endClient("ticks"), endClient("tones")]);

  expect(observeAudioInterruptions.mock.calls).toEqual([[true], [false]]);
});

it("sets expo-audio's mode only before the first options", async () => {
  await Promise.all(CLIENTS.map(beginClient));

  const [firstOptionsCall] = setAudioSessionOptions.mock.invocationCallOrder;
  expect(jest.mocked(setAudioModeAsync).mock.invocationCallOrder.at(-1)).toBeLessThan(
    firstOptionsCall,
  );
});

it("restores the capture options when playback is refused", async () => {
  await beginClient("capture");
  const captureOptions = getOptions();
  setAudioSessionActivity.mockRejectedValueOnce(new Error("Insufficient priority"));

  await expect(beginClient("ticks")).rejects.toThrow("Insufficient priority");

  expect(getOptions()).toEqual(captureOptions);
});

describe("on Android", () => {
  let platform;
  beforeAll(() => {
    platform = jest.replaceProperty(Platform, "OS", "android");
  });
  afterAll(() => platform.restore());

  it.each(["capture", "ticks"])("does not set expo-audio's mode for %s", async (client) => {
    await beginClient(client);

    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  it.each(["tones", "previews"])("sets expo-audio's mode once for %s", async (client) => {
    await Promise.all([beginClient(client), endClient(client), beginClient(client)]);

    expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
  });
});
