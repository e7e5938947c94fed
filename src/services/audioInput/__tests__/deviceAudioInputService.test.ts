import { AudioManager } from "react-native-audio-api";

import { createAudioSession } from "../../audioSession/audioSession";
import { createDeviceAudioInputService } from "../deviceAudioInputService";

const mockRecorder = {
  onAudioReady: jest.fn().mockReturnValue({ status: "success" }),
  clearOnAudioReady: jest.fn(),
  start: jest.fn(async () => ({ status: "success" })),
  stop: jest.fn(async () => ({ status: "success" })),
};

jest.mock("react-native-audio-api", () => ({
  AudioRecorder: jest.fn(() => mockRecorder),
  AudioManager: {
    checkRecordingPermissions: jest.fn(async () => "Undetermined"),
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
  },
}));

function createService() {
  return createDeviceAudioInputService(createAudioSession());
}

it("translates the library's permission status", async () => {
  await expect(createService().getPermission()).resolves.toBe("undetermined");
});

it("captures unprocessed input with haptics allowed", async () => {
  await createService().startCapture(jest.fn());

  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({ iosMode: "measurement", iosAllowHaptics: true }),
  );
});

it("forwards each buffer with its sample rate", async () => {
  const onBuffer = jest.fn();
  const samples = Float32Array.of(0.5);
  await createService().startCapture({ onBuffer });

  const [, emitAudio] = mockRecorder.onAudioReady.mock.lastCall;
  emitAudio({ buffer: { sampleRate: 48_000, getChannelData: () => samples } });

  expect(onBuffer).toHaveBeenCalledWith({ channels: [samples], sampleRate: 48_000 });
});

it("rejects when the recorder resolves with an error result", async () => {
  mockRecorder.start.mockResolvedValueOnce({ status: "error", message: "Failed to start stream" });

  await expect(createService().startCapture(jest.fn())).rejects.toThrow("Failed to start stream");
});

it("deactivates the audio session when capture stops", async () => {
  const capture = await createService().startCapture(jest.fn());

  await capture.stop();

  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

it("rejects when the recorder refuses the buffer callback", async () => {
  mockRecorder.onAudioReady.mockReturnValueOnce({ status: "error", message: "Invalid format" });

  await expect(createService().startCapture(jest.fn())).rejects.toThrow("Invalid format");
});

it("deactivates the audio session when the recorder's start rejects", async () => {
  mockRecorder.start.mockRejectedValueOnce(new Error("No input"));

  await expect(createService().startCapture(jest.fn())).rejects.toThrow("No input");

  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});
