import { selectPattern } from "@/store/metronome/selectors";
import { addPracticeTime } from "@/store/practiceDays/slice";
import { createFakeServices } from "@dev/fakeServices";

import { launchStore } from "./launchStore";

/** Starts the store at the local `time`, with notifications permitted. */
export async function launchPractice(time: string, fakeServices = createFakeServices()) {
  fakeServices.clock.setTime(new Date(time));
  fakeServices.notifications.permission.status = "granted";
  const { store, services } = await launchStore(fakeServices);
  await jest.advanceTimersByTimeAsync(0);

  /** Dispatches `action`, and waits for the watchers. */
  async function applyAction(action) {
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
  }

  function startMetronome() {
    return services.metronome.start(selectPattern(store.getState()));
  }

  return {
    store,
    services,
    applyAction,
    startMetronome,
    async playMetronome(minutes: number) {
      await startMetronome();
      await jest.advanceTimersByTimeAsync(minutes * 60_000);
      services.metronome.stop();
      await jest.advanceTimersByTimeAsync(0);
    },
    addMinutes: (date: string, minutes: number) =>
      applyAction(addPracticeTime({ date, durationS: minutes * 60 })),
    /** Sends the app to the background and back. */
    async reopenApp() {
      for (const isInForeground of [false, true]) {
        services.system.isInForeground.setValue(isInForeground);
        await jest.advanceTimersByTimeAsync(0);
      }
    },
    findNotification: (id: string) =>
      services.notifications.listPending().find((notification) => notification.id === id),
  };
}
