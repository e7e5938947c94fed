import { calculateSum } from "@/lib/statistics";
import { createFakeServices } from "@dev/fakeServices";
import { createLargeState } from "@dev/sampleData/largeState";
import { launchStore } from "@test/launchStore";

import { STORAGE_LIMIT_MB } from "../../../../plugins/withStorageLimit";
import { mergeStoredEntries } from "../../rootReducer";

const LARGE_STATE = createLargeState(Date.UTC(2037, 0, 8));

async function storeLargeState() {
  const { store, services } = await launchStore();
  store.dispatch(mergeStoredEntries(LARGE_STATE));
  await jest.advanceTimersByTimeAsync(250);
  return services.storage;
}

async function measureRowSizesMb(storage) {
  const texts = await storage.readRows(await storage.listKeys());
  return texts.map((text) => Buffer.byteLength(text) / 1e6);
}

describe("50 guitars, 2,000 log entries, 1,000 songs and ten years of practice", () => {
  it("are all loaded at the next launch", async () => {
    const storage = await storeLargeState();

    const { store } = await launchStore({ ...createFakeServices(), storage });

    const { profiles, setupLog, songs, practiceDays } = store.getState();
    expect(
      [profiles, setupLog, songs, practiceDays].map((slice) => Object.keys(slice).length),
    ).toEqual([50, 2000, 1000, 3653]);
  });

  it("need no row over 1 MB", async () => {
    const sizesMb = await measureRowSizesMb(await storeLargeState());

    expect(Math.max(...sizesMb)).toBeLessThan(1);
  });

  it("need under half of Android's limit, which also counts SQLite's overhead", async () => {
    const sizesMb = await measureRowSizesMb(await storeLargeState());

    expect(calculateSum(sizesMb)).toBeLessThan(STORAGE_LIMIT_MB / 2);
  });
});
