import { createDeviceTickSchedulerService } from "../deviceTickSchedulerService";

const mockContext = {
  resume: jest.fn(),
  close: jest.fn(),
  createBuffer: () => ({ copyToChannel: jest.fn() }),
  createBufferSource: jest.fn(() => ({ connect: jest.fn(), start: jest.fn(), stop: jest.fn() })),
};

jest.mock("react-native-audio-api", () => ({ AudioContext: jest.fn(() => mockContext) }));

const session = { beginPlayback: jest.fn(), endPlayback: jest.fn() };
const outputLatency = { getLatencyMs: jest.fn(), setIsMeasuringLatency: jest.fn(async () => {}) };
const service = createDeviceTickSchedulerService(session, outputLatency);

function getLastSource() {
  return mockContext.createBufferSource.mock.results.at(-1).value;
}

it("starts a tick's source at the tick's time", async () => {
  (await service.openOutput()).scheduleTick({ sound: "bell", timeS: 1.5 });

  expect(getLastSource().start).toHaveBeenCalledWith(1.5);
});

it("stops the source of a cancelled tick", async () => {
  (await service.openOutput()).scheduleTick({ sound: "beat", timeS: 1.5 })();

  expect(getLastSource().stop).toHaveBeenCalled();
});

it("calls a callback when its source ends", async () => {
  const callback = jest.fn();
  (await service.openOutput()).scheduleCallback(1, callback);

  getLastSource().onEnded();

  expect(callback).toHaveBeenCalledTimes(1);
});

it("clears a callback's native listener once it has fired", async () => {
  const callback = jest.fn();
  (await service.openOutput()).scheduleCallback(1, callback);

  getLastSource().onEnded();

  expect(getLastSource().onEnded).toBeNull();
});

it("reports the route's latency in seconds", async () => {
  outputLatency.getLatencyMs.mockReturnValue(180);

  expect((await service.openOutput()).getLatencyS()).toBe(0.18);
});

it("measures the latency only while the output is open", async () => {
  await (await service.openOutput()).close();

  expect(outputLatency.setIsMeasuringLatency.mock.calls).toEqual([[true], [false]]);
});

it("keeps the output open when the latency measurement fails", async () => {
  outputLatency.setIsMeasuringLatency.mockRejectedValueOnce(new Error("Cannot create AudioTrack"));

  await service.openOutput();

  expect(mockContext.close).not.toHaveBeenCalled();
});

it("releases the context and the session on close", async () => {
  await (await service.openOutput()).close();

  expect(mockContext.close).toHaveBeenCalled();
  expect(session.endPlayback).toHaveBeenCalledWith("ticks");
});

it("releases the session when the context cannot start", async () => {
  mockContext.resume.mockRejectedValueOnce(new Error("Failed to resume"));

  await expect(service.openOutput()).rejects.toThrow("Failed to resume");

  expect(session.endPlayback).toHaveBeenCalledWith("ticks");
});
