import { createFakeServices } from "@dev/fakeServices";

import { createMicrophone } from "../microphone";

function createListeningMicrophone(state = {}) {
  const { audioInput, system } = createFakeServices();
  Object.assign(audioInput.state, state);
  const microphone = createMicrophone(audioInput, system.isInForeground);
  const listener = { onBuffer: jest.fn(), onStreamEnd: jest.fn() };
  const removeListener = microphone.addListener(listener);
  return { audioInput, system, microphone, listener, removeListener };
}

it("shares one stream between listeners", async () => {
  const { audioInput, microphone } = createListeningMicrophone();

  microphone.addListener({ onBuffer: jest.fn(), onStreamEnd: jest.fn() });
  await jest.advanceTimersByTimeAsync(100);

  expect(audioInput.state.openStreamCount).toBe(1);
});

it("closes the stream when its last listener is removed", async () => {
  const { audioInput, removeListener } = createListeningMicrophone();
  await jest.advanceTimersByTimeAsync(100);

  removeListener();
  await jest.advanceTimersByTimeAsync(100);

  expect(audioInput.state.openStreamCount).toBe(0);
});

it("leaves no stream open when the app goes to the background while capture is starting", async () => {
  const { audioInput, system } = createListeningMicrophone({ startDelayMs: 200 });
  await jest.advanceTimersByTimeAsync(100);

  system.isInForeground.setValue(false);
  await jest.advanceTimersByTimeAsync(200);

  expect(audioInput.state.openStreamCount).toBe(0);
});

it("restarts capture after 1 s without a buffer", async () => {
  const { audioInput, listener } = createListeningMicrophone();
  await jest.advanceTimersByTimeAsync(100);

  audioInput.interruptStreams();
  listener.onBuffer.mockClear();
  await jest.advanceTimersByTimeAsync(1100);

  expect(listener.onBuffer).toHaveBeenCalled();
});

it("fails when three streams in a row deliver no buffer", async () => {
  const { audioInput, microphone } = createListeningMicrophone();

  audioInput.setSource(async () => ({ stop: async () => {} }));
  await jest.advanceTimersByTimeAsync(3100);

  expect(microphone.status.getValue()).toBe("failed");
});

it("restarts capture when a busy input becomes free", async () => {
  const { audioInput, microphone } = createListeningMicrophone({ isBusy: true });
  await jest.advanceTimersByTimeAsync(100);

  audioInput.state.isBusy = false;
  await jest.advanceTimersByTimeAsync(3000);

  expect(microphone.status.getValue()).toBe("listening");
});

it("reports a denial that Android's permission check returns as undetermined", async () => {
  const { audioInput, microphone } = createListeningMicrophone();
  audioInput.permission.status = "undetermined";
  audioInput.requestPermission = async () => "denied";

  await microphone.requestPermission();

  expect(microphone.status.getValue()).toBe("denied");
});

it("keeps a denial when Android's prompt sends the app to the background", async () => {
  const { audioInput, system, microphone } = createListeningMicrophone();
  audioInput.permission.status = "undetermined";
  audioInput.requestPermission = async () => {
    system.isInForeground.setValue(false);
    return "denied";
  };

  await microphone.requestPermission();
  system.isInForeground.setValue(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(microphone.status.getValue()).toBe("denied");
});

it("offers a new request after the permission is reset in the system's settings", async () => {
  const { audioInput, system, microphone } = createListeningMicrophone();
  Object.assign(audioInput.permission, { status: "undetermined", promptAnswer: "denied" });
  await microphone.requestPermission();

  system.isInForeground.setValue(false);
  audioInput.permission.status = "undetermined";
  system.isInForeground.setValue(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(microphone.status.getValue()).toBe("needsPermission");
});

it.each([
  ["granted", "idle"],
  ["denied", "denied"],
])("ends a %s request without a listener as %s", async (promptAnswer, expectedStatus) => {
  const { audioInput, microphone, removeListener } = createListeningMicrophone();
  Object.assign(audioInput.permission, { status: "undetermined", promptAnswer });
  removeListener();

  await microphone.requestPermission();

  expect(microphone.status.getValue()).toBe(expectedStatus);
});

it("clears a failure when its last listener is removed", async () => {
  const { microphone, removeListener } = createListeningMicrophone({ isBusy: true });
  await jest.advanceTimersByTimeAsync(100);

  removeListener();
  await jest.advanceTimersByTimeAsync(0);

  expect(microphone.status.getValue()).toBe("idle");
});
