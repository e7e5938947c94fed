import { act } from "@testing-library/react-native";

import { createRandomGenerator } from "@/lib/random";
import { createTranslator } from "@/locales";
import { LANGUAGES } from "@/locales/languages";
import { createSilence } from "@dev/audio/synthesis";

import { launchStore } from "../launchStore";
import { advanceTime, waitForTour } from "../renderApp";
import {
  checkRelaunchedState,
  checkStreams,
  checkStreamsClosed,
  createCrashCheck,
  createRecordCheck,
} from "./checks";
import { createExplorer } from "./explorer";
import { createFaultInjector } from "./faults";
import { inspectScreen } from "./inspectScreen";
import { copyServices, launchWithSampleData, suspendApp } from "./lifecycle";
import { operateControl } from "./operateControl";
import { pickItem } from "./random";
import { createPromptedSignal, createRandomSignal } from "./signals";

const TAPS_PER_LAUNCH = 125;
const REPORTED_STEP_COUNT = 30;

const PROBABILITIES = {
  faultAtLaunch: 0.25,
  faultPerTap: 0.008,
  background: 0.04,
  randomSound: 0.15,
  promptedNote: 0.6,
  pedalKey: 0.2,
};

const PEDAL_KEYS = ["PageDown", "PageUp", "ArrowRight", "KeyB"];
const DELETE_LABELS = LANGUAGES.map((language) => createTranslator(language).t("common.delete"));

/**
 * Makes `tapCount` random taps under random faults, and returns the tap count of each screen.
 * Throws at the first failed check, with the steps that led to it.
 */
export async function runMonkey(seed: number, tapCount: number): Promise<Map<string, number>> {
  const random = createRandomGenerator(seed);
  const explorer = createExplorer(random);
  const trace: string[] = [];
  const checkNoCrash = createCrashCheck();
  let app = await launchWithSampleData();
  let faults = createFaultInjector(app.services, random);
  let view = inspectScreen();
  const checkRecords = createRecordCheck(app.store.getState());

  /** Lets the step take effect, and runs the checks. */
  async function finishStep({ maxRemovalCount = 0 } = {}): Promise<void> {
    for (const stepMs of [0, 300]) await advanceTime(stepMs);
    view = inspectScreen();
    // A tour shows no control until it has measured its target.
    if (view.controls.length === 0) view = await waitForTour().then(inspectScreen);
    checkNoCrash(view);
    checkStreams(app.services, view);
    checkRecords(app.store.getState(), { maxRemovalCount });
    // The mocks of native modules would otherwise retain the arguments of every call.
    jest.clearAllMocks();
  }

  async function tapControl(tapNumber: number): Promise<void> {
    const { screenName } = view;
    const control = explorer.pickControl(view);
    trace.push(`tap ${tapNumber} on ${screenName}: "${control.label}"`);
    trace.push(`  ${operateControl(control, random)}`);
    act(() => void trace.push(...faults.toggleRandomFaults(PROBABILITIES.faultPerTap)));
    await finishStep({ maxRemovalCount: DELETE_LABELS.includes(control.label) ? 1 : 0 });
    explorer.recordTap(screenName, control, view.screenName);
  }

  async function playPromptedNotes(): Promise<void> {
    while (app.services.audioInput.state.openStreamCount > 0) {
      const signal = createPromptedSignal(app.store.getState(), view.texts);
      if (signal === null || random() >= PROBABILITIES.promptedNote) return;
      trace.push("play the prompted note");
      await app.playSignal(signal);
      await finishStep();
    }
  }

  async function playRandomSound(): Promise<void> {
    trace.push("play a sound");
    await app.playSignal(createRandomSignal(random));
    app.services.audioInput.playSignal(createSilence());
    await finishStep();
  }

  async function pressPedal(): Promise<void> {
    const key = pickItem(random, PEDAL_KEYS);
    const hasListener = await act(async () =>
      app.services.pedal.emitKeyDown({ key, isRepeat: false }),
    );
    if (!hasListener) return;
    trace.push(`press pedal key ${key}`);
    await finishStep();
  }

  async function switchApps(): Promise<void> {
    trace.push("leave the app and return");
    await app.setInForeground(false);
    expect(app.services.audioInput.state.openStreamCount).toBe(0);
    await app.setInForeground(true);
    await finishStep();
  }

  /** Relaunches twice: without faults to compare the state, and then with them. */
  async function relaunchApp(): Promise<void> {
    trace.push("end all faults and relaunch");
    act(faults.endAllFaults);
    await suspendApp(app);
    checkStreamsClosed(app.services);
    const stateBeforeKill = app.store.getState();
    checkRecords(stateBeforeKill);

    const { store } = await launchStore(await copyServices(app));
    checkRelaunchedState(store.getState(), stateBeforeKill);

    const faultyServices = await copyServices(app);
    faults = createFaultInjector(faultyServices, random);
    trace.push(...faults.toggleRandomFaults(PROBABILITIES.faultAtLaunch));
    app = await app.relaunchApp(faultyServices);
    await app.enableTours();
    await finishStep();
  }

  try {
    for (let tapNumber = 1; tapNumber <= tapCount; tapNumber += 1) {
      await tapControl(tapNumber);
      await playPromptedNotes();
      if (random() < PROBABILITIES.randomSound) await playRandomSound();
      if (random() < PROBABILITIES.pedalKey) await pressPedal();
      if (random() < PROBABILITIES.background) await switchApps();
      if (tapNumber % TAPS_PER_LAUNCH === 0 || tapNumber === tapCount) await relaunchApp();
    }
  } catch (cause) {
    const steps = trace.slice(-REPORTED_STEP_COUNT).join("\n");
    throw new Error(`The run with seed ${seed} failed after these steps:\n${steps}`, { cause });
  }
  return explorer.tapCountsByScreen;
}
