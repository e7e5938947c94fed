import { createFakeServices } from "@dev/fakeServices";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { SAMPLE_LIBRARY } from "@dev/sampleData/setlists";
import { launchStore } from "@test/launchStore";

import { finishFullSetup } from "../../fullSetups/finishFullSetup";
import { recordSetupStep } from "../../fullSetups/slice";
import { addPracticeTime } from "../../practiceDays/slice";
import { saveProfile, updateProfile } from "../../profiles/slice";
import { deleteSetlist } from "../../setlists/operations";
import { saveSetlist } from "../../setlists/slice";
import { saveSongs } from "../../setlists/songsSlice";

const GUITAR = SAMPLE_GUITARS.electric;
const SETLIST = SAMPLE_LIBRARY.setlists[0];
const SETLIST_ACTIONS = [saveSongs(SAMPLE_LIBRARY.songs), saveSetlist(SETLIST)];

async function dispatchAndWrite(store, ...actions) {
  actions.forEach((action) => store.dispatch(action));
  await jest.advanceTimersByTimeAsync(250);
}

async function launchWithActions(...actions) {
  const { store, services } = await launchStore();
  await dispatchAndWrite(store, ...actions);
  return { store, storage: services.storage };
}

async function relaunchStore(storage) {
  const { store } = await launchStore({ ...createFakeServices(), storage });
  return store;
}

/** Writes one row at a time, as AsyncStorage does on iOS, and fails after the first. */
function failAfterFirstRow(storage) {
  const { writeRows } = storage;
  jest.spyOn(storage, "writeRows").mockImplementationOnce(async (rows) => {
    await writeRows(rows.slice(0, 1));
    storage.state.areWritesFailing = true;
    await writeRows(rows.slice(1));
  });
}

describe("a failed read", () => {
  it("of one slice loads no other slice", async () => {
    const { storage } = await launchWithActions(...SETLIST_ACTIONS);
    const readRows = (keys) =>
      keys[0].startsWith("setlists/") ? Promise.reject(new Error("I/O")) : storage.readRows(keys);

    const store = await relaunchStore({ ...storage, readRows });

    expect(store.getState().songs).toEqual({});
  });

  it("adds the practice time since launch to the stored day", async () => {
    const date = "2027-01-08";
    const { storage } = await launchWithActions(addPracticeTime({ date, durationS: 180 }));
    storage.state.areReadsFailing = true;
    const store = await relaunchStore(storage);
    store.dispatch(addPracticeTime({ date, durationS: 130 }));

    storage.state.areReadsFailing = false;
    await jest.advanceTimersByTimeAsync(5000);

    expect(store.getState().practiceDays[date]).toEqual({ date, minutes: 5, seconds: 10 });
  });
});

describe("an interrupted write", () => {
  it("stores the log entry of a Full setup before it deletes the progress", async () => {
    const { store, storage } = await launchWithActions(
      recordSetupStep({ profileId: GUITAR.id, step: "relief", result: { reliefMm: 0.2 } }),
    );
    failAfterFirstRow(storage);

    await dispatchAndWrite(store, finishFullSetup(GUITAR.id));

    const { setupLog } = (await relaunchStore(storage)).getState();
    expect(Object.values(setupLog)).toMatchObject([{ reliefMm: 0.2 }]);
  });

  it("stores a record again when its partly written deletion is undone", async () => {
    const { store, storage } = await launchWithActions(...SETLIST_ACTIONS);
    failAfterFirstRow(storage);
    const undoDeletion = store.dispatch(deleteSetlist(SETLIST.id));
    await jest.advanceTimersByTimeAsync(250);

    undoDeletion();
    storage.state.areWritesFailing = false;
    await jest.advanceTimersByTimeAsync(5000);

    expect((await relaunchStore(storage)).getState().setlists).toEqual({ [SETLIST.id]: SETLIST });
  });
});

describe("a change that its schema rejects", () => {
  async function launchWithInvalidEdit() {
    const app = await launchWithActions(saveProfile(GUITAR));
    await dispatchAndWrite(app.store, updateProfile({ id: GUITAR.id, scaleLengthMm: NaN }));
    return app;
  }

  it("does not replace the stored record", async () => {
    const { storage } = await launchWithInvalidEdit();

    expect((await relaunchStore(storage)).getState().profiles).toEqual({ [GUITAR.id]: GUITAR });
  });

  it("does not block other updates", async () => {
    const { store, storage } = await launchWithInvalidEdit();

    await dispatchAndWrite(store, saveSetlist(SETLIST));

    expect((await relaunchStore(storage)).getState().setlists).toEqual({ [SETLIST.id]: SETLIST });
  });

  it("is reported until it is corrected", async () => {
    const { store } = await launchWithInvalidEdit();
    expect(store.getState().persistence.failure).toBe("validation");

    await dispatchAndWrite(store, updateProfile({ id: GUITAR.id, scaleLengthMm: 628 }));

    expect(store.getState().persistence.failure).toBeNull();
  });
});
