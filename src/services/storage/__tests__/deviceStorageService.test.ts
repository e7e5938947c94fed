import { createDeviceStorageService } from "../deviceStorageService";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const storage = createDeviceStorageService();

it("reads rows in the order of their keys, with null for a missing one", async () => {
  await storage.writeRows([
    ["a", "1"],
    ["b", "2"],
  ]);

  await expect(storage.readRows(["b", "missing", "a"])).resolves.toEqual(["2", null, "1"]);
});

it("no longer lists a removed row", async () => {
  await storage.writeRows([
    ["a", "1"],
    ["b", "2"],
  ]);

  await storage.removeRows(["a"]);

  await expect(storage.listKeys()).resolves.toEqual(["b"]);
});
