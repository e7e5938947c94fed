import type { Unsubscribe } from "@/lib/emitter";
import { createObservable, type Observable } from "@/lib/observable";
import { calculateMeterLevel } from "@/lib/tuner/meterLevel";

import type { PermissionStatus } from "../permission";
import type { AudioCapture, AudioInputService, PcmBuffer } from "./AudioInputService";
import { createChannelSelector } from "./channelSelector";
import { PHONE_MIC } from "./inputDevice";
import { createInputRouter, type InputRouting } from "./inputRouter";

/** A call or another app can end the stream without an error event. */
const BUFFER_TIMEOUT_MS = 1000;

/** After this many timeouts in a row the player is told, and restarts continue. */
const MAX_TIMEOUT_COUNT = 3;

/** A busy microphone is tried again at this interval, so that it recovers when a call ends. */
const RETRY_INTERVAL_MS = 3000;

export type MicrophoneStatus =
  | "idle"
  | "needsPermission"
  | "requestingPermission"
  | "denied"
  | "listening"
  | "failed";

export interface MicrophoneListener {
  onBuffer: (buffer: PcmBuffer) => void;
  /** The stream has ended: the next buffer does not continue the previous one. */
  onStreamEnd: () => void;
}

/** Shares one stream, which is open only while it has a listener and the app is in the foreground. */
export interface Microphone extends InputRouting {
  status: Observable<MicrophoneStatus>;
  /** From 0 (silence) to 1 (full scale). */
  level: Observable<number>;
  addListener: (listener: MicrophoneListener) => Unsubscribe;
  requestPermission: () => Promise<void>;
  restartCapture: () => void;
}

function isCaptureStatus(status: MicrophoneStatus): boolean {
  return status === "listening" || status === "failed";
}

export function createMicrophone(
  audioInput: AudioInputService,
  isInForeground: Observable<boolean>,
): Microphone {
  const status = createObservable<MicrophoneStatus>("idle");
  const level = createObservable(0);
  const listeners = new Set<MicrophoneListener>();
  const router = createInputRouter(handleReroute);
  let capture: AudioCapture | null = null;
  let operationQueue = Promise.resolve();
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let timeoutCount = 0;
  // Android reports a permanent denial as undetermined. Only the request's result reveals it.
  let wasRequestDenied = false;

  function isCaptureNeeded(): boolean {
    return listeners.size > 0 && isInForeground.getValue();
  }

  /** Runs operations one at a time, so that a stop never overtakes the start that it cancels. */
  function enqueueOperation(runOperation: () => Promise<void>): void {
    operationQueue = operationQueue.then(runOperation).catch(() => {
      if (!isCaptureNeeded()) return;
      status.setValue("failed");
      setRestartTimer(restartCapture, RETRY_INTERVAL_MS);
    });
  }

  function setRestartTimer(onTimeout: () => void, delayMs: number): void {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(onTimeout, delayMs);
  }

  function handleBuffer(buffer: PcmBuffer): void {
    if (capture === null) return;
    timeoutCount = 0;
    setRestartTimer(handleBufferTimeout, BUFFER_TIMEOUT_MS);
    status.setValue("listening");
    level.setValue(calculateMeterLevel(buffer.samples));
    listeners.forEach((listener) => listener.onBuffer(buffer));
  }

  function handleBufferTimeout(): void {
    timeoutCount += 1;
    if (timeoutCount >= MAX_TIMEOUT_COUNT) status.setValue("failed");
    restartCapture();
  }

  function applyPermission(permission: PermissionStatus): void {
    if (permission !== "granted") {
      status.setValue(permission === "denied" || wasRequestDenied ? "denied" : "needsPermission");
    } else if (!isCaptureStatus(status.getValue())) {
      status.setValue("idle");
    }
  }

  async function openCapture(): Promise<void> {
    const permission = await audioInput.getPermission();
    applyPermission(permission);
    if (permission !== "granted" || !isCaptureNeeded()) return;

    const selectChannel = createChannelSelector();
    let selectedInput = PHONE_MIC;
    try {
      capture = await audioInput.startCapture({
        selectInput(externalInputs) {
          selectedInput = router.selectInput(externalInputs);
          return selectedInput;
        },
        onBuffer: (buffer) => handleBuffer(selectChannel(buffer)),
        onDeviceChange: restartCapture,
      });
      setRestartTimer(handleBufferTimeout, BUFFER_TIMEOUT_MS);
    } catch (error) {
      if (selectedInput.kind !== "bluetooth") throw error;
      // A listed Bluetooth device may be out of range or have no microphone, so it is not retried.
      router.rejectInput(selectedInput);
    }
  }

  async function closeCapture(): Promise<void> {
    clearTimeout(restartTimer);
    if (capture === null) return;
    const { stop } = capture;
    capture = null;
    level.setValue(0);
    listeners.forEach((listener) => listener.onStreamEnd());
    await stop();
  }

  async function reconcileCapture(): Promise<void> {
    if (!isCaptureNeeded()) {
      timeoutCount = 0;
      if (listeners.size === 0) router.releaseInput();
      if (isCaptureStatus(status.getValue())) status.setValue("idle");
      await closeCapture();
    } else if (capture === null) {
      await openCapture();
    }
  }

  function restartCapture(): void {
    enqueueOperation(closeCapture);
    enqueueOperation(reconcileCapture);
  }

  /** The status is idle until the new input's first buffer, which can take seconds over Bluetooth. */
  function handleReroute(): void {
    if (isCaptureStatus(status.getValue())) status.setValue("idle");
    restartCapture();
  }

  isInForeground.subscribe((isForeground) => {
    // The player may choose "Ask every time" in the system's settings, which allows a new request.
    if (!isForeground) wasRequestDenied = false;
    enqueueOperation(reconcileCapture);
  });

  return {
    ...router.routing,
    status,
    level,
    restartCapture,
    addListener(listener) {
      listeners.add(listener);
      enqueueOperation(reconcileCapture);
      return () => {
        listeners.delete(listener);
        listener.onStreamEnd();
        enqueueOperation(reconcileCapture);
      };
    },
    requestPermission() {
      status.setValue("requestingPermission");
      enqueueOperation(async () => {
        const permission = await audioInput.requestPermission();
        wasRequestDenied = permission === "denied";
        applyPermission(permission);
      });
      enqueueOperation(reconcileCapture);
      return operationQueue;
    },
  };
}
