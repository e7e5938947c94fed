import { AudioManager, emitDeviceAudio, iosSystem, recorder } from "@test/audioApiMock";

import { createAudioSession } from "../../audioSession/audioSession";
import { createDeviceAudioInputService } from "../deviceAudioInputService";
import { PHONE_MIC } from "../inputDevice";

jest.mock("react-native-audio-api", () => jest.requireActual("@test/audioApiMock"));
jest.mock("../../../../modules/audio-routing", () => jest.requireActual("@test/audioApiMock"));

beforeEach(iosSystem.reset);

function createService() {
  return createDeviceAudioInputService(createAudioSession());
}

function startCapture(onBuffer = jest.fn()) {
  return createService().startCapture({
    selectInput: () => PHONE_MIC,
    onBuffer,
    onDeviceChange: jest.fn(),
  });
}

it("translates the library's permission status", async () => {
  AudioManager.checkRecordingPermissions.mockResolvedValueOnce("Undetermined");

  await expect(createService().getPermission()).resolves.toBe("undetermined");
});

it("captures unprocessed input with haptics allowed", async () => {
  await startCapture();

  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({ iosMode: "measurement", iosAllowHaptics: true }),
  );
});

it("forwards each buffer with its sample rate", async () => {
  const onBuffer = jest.fn();
  const channels = [Float32Array.of(0.5)];
  await startCapture(onBuffer);

  emitDeviceAudio(channels);

  expect(onBuffer).toHaveBeenCalledWith({ channels, sampleRate: 48_000 });
});

it("rejects when the recorder resolves with an error result", async () => {
  recorder.start.mockResolvedValueOnce({ status: "error", message: "Failed to start stream" });

  await expect(startCapture()).rejects.toThrow("Failed to start stream");
});

it("deactivates the audio session when capture stops", async () => {
  const capture = await startCapture();

  await capture.stop();

  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

it("rejects when the recorder refuses the buffer callback", async () => {
  recorder.onAudioReady.mockReturnValueOnce({ status: "error", message: "Invalid format" });

  await expect(startCapture()).rejects.toThrow("Invalid format");
});

it("deactivates the audio session when the recorder's start rejects", async () => {
  recorder.start.mockRejectedValueOnce(new Error("No input"));

  await expect(startCapture()).rejects.toThrow("No input");

  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});
