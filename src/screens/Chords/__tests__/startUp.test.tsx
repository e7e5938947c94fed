import { pressControl, renderApp } from "@test/renderApp";

const mockLoadedInstruments = [];

jest.mock("@tombatossals/chords-db/lib/guitar.json", () => {
  mockLoadedInstruments.push("guitar");
  return jest.requireActual("@tombatossals/chords-db/lib/guitar.json");
});
jest.mock("@tombatossals/chords-db/lib/ukulele.json", () => {
  mockLoadedInstruments.push("ukulele");
  return jest.requireActual("@tombatossals/chords-db/lib/ukulele.json");
});

it("loads an instrument's chord data only when a screen shows its chords", async () => {
  await renderApp();
  expect(mockLoadedInstruments).toEqual([]);
  await pressControl("Practice", "tab");
  expect(mockLoadedInstruments).toEqual(["guitar"]);
});
