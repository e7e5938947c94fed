import type { RandomGenerator } from "@/lib/random";
import { FAKE_INPUTS } from "@dev/audio-input-fake";
import { BILLING_MODES } from "@dev/billing-fake";
import type { FakeServices } from "@dev/fakeServices";

import { pickItem } from "./random";

/** Starts a fault, and returns the function that ends it. */
type Fault = (services: FakeServices, random: RandomGenerator) => () => void;

function overrideState<State extends object>(state: State, changes: Partial<State>): () => void {
  const originalEntries = Object.entries(state).filter(([key]) => key in changes);
  Object.assign(state, changes);
  return () => Object.assign(state, Object.fromEntries(originalEntries));
}

function createPermissionFault(serviceName: "audioInput" | "camera" | "notifications"): Fault {
  return (services, random) =>
    overrideState(services[serviceName].permission, {
      status: pickItem(random, ["denied", "undetermined"] as const),
      promptAnswer: pickItem(random, ["denied", "granted"] as const),
      isFailing: random() < 0.3,
    });
}

const FAULTS: Record<string, Fault> = {
  billingResponse: ({ billing }, random) =>
    overrideState(billing.state, { mode: pickItem(random, BILLING_MODES) }),
  planLapse({ billing }, random) {
    billing.setPlan(null);
    return () => billing.setPlan(pickItem(random, ["monthly", "yearly", "lifetime"] as const));
  },
  storageReads: ({ storage }) => overrideState(storage.state, { areReadsFailing: true }),
  storageWrites: ({ storage }) => overrideState(storage.state, { areWritesFailing: true }),
  microphonePermission: createPermissionFault("audioInput"),
  cameraPermission: createPermissionFault("camera"),
  notificationPermission: createPermissionFault("notifications"),
  slowMicrophone: ({ audioInput }) => overrideState(audioInput.state, { startDelayMs: 1500 }),
  externalInput({ audioInput }, random) {
    const input = { ...pickItem(random, Object.values(FAKE_INPUTS)), isFailing: random() < 0.5 };
    audioInput.connectInput(input);
    return () => audioInput.disconnectInput(input);
  },
  phoneCall({ audioInput, mediaControls, tickScheduler, tonePlayer }) {
    const restoreFunctions = [audioInput, tickScheduler, tonePlayer].map(({ state }) =>
      overrideState(state, { isBusy: true }),
    );
    audioInput.interruptStreams();
    mediaControls.requestStop();
    return () => restoreFunctions.forEach((restoreState) => restoreState());
  },
  busyCamera({ camera }) {
    camera.isBusy.setValue(true);
    return () => camera.isBusy.setValue(false);
  },
  missingSamples: ({ tonePlayer }) =>
    overrideState(tonePlayer.state, { missingSamplePattern: /./ }),
  notificationScheduling: ({ notifications }) =>
    overrideState(notifications.state, { isFailing: true }),
};

/** A fault lasts for about 17 taps. */
const END_PROBABILITY = 0.06;

export function createFaultInjector(services: FakeServices, random: RandomGenerator) {
  /** The function that ends each active fault, by name. */
  const activeFaults = new Map<string, () => void>();

  function toggleFault(name: string): string {
    const endFault = activeFaults.get(name);
    if (endFault === undefined) {
      activeFaults.set(name, FAULTS[name](services, random));
      return `start ${name}`;
    }
    endFault();
    activeFaults.delete(name);
    return `end ${name}`;
  }

  return {
    /** Starts and ends faults at random, and returns a description of each change. */
    toggleRandomFaults: (startProbability: number) =>
      Object.keys(FAULTS)
        .filter((name) => random() < (activeFaults.has(name) ? END_PROBABILITY : startProbability))
        .map(toggleFault),
    endAllFaults: () => [...activeFaults.keys()].forEach(toggleFault),
  };
}
