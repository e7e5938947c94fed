import { act, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { removeProfile } from "@/store/profiles/slice";
import { addLogEntry } from "@/store/setupLog/addLogEntry";
import { createFakeServices } from "@dev/fakeServices";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { openWorkshop } from "@test/openWorkshop";
import { pressControl } from "@test/renderApp";
import { typeText } from "@test/typeText";

import { openNeckRelief, typeReading } from "./helpers";

it("is locked without Pro", async () => {
  await openNeckRelief({ services: createFakeServices() });

  expect(screen.getByRole("button", { name: /Restore/ })).toBeOnTheScreen();
  expect(screen.queryByText("Open the camera")).toBeNull();
});

describe("feeler gauge", () => {
  it("accepts a decimal comma and stray spaces", async () => {
    await openNeckRelief();

    await typeReading(" ,35 ");

    expect(screen.getByTestId("relief-value")).toHaveTextContent("0.35 mm");
  });

  it("labels a typed zero as straight or convex", async () => {
    await openNeckRelief();

    await typeReading("0");

    expect(screen.getByText(/^STRAIGHT OR CONVEX/)).toBeOnTheScreen();
  });

  it("keeps an over-limit value and names the cause", async () => {
    await openNeckRelief();

    await typeReading("25");

    expect(screen.getByText(/25.0 mm is too large/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("25")).toBeOnTheScreen();
  });
});

describe("truss rod advice", () => {
  async function measureAroundQuarterTurn() {
    await openNeckRelief();
    await typeReading("0.45");
    await pressControl("I’ve turned it");
    await typeReading("0.40");
  }

  it("asks for one quarter turn and gives the total", async () => {
    await openNeckRelief();

    await typeReading("0.45");

    expect(screen.getByText("Tighten ¼ turn")).toBeOnTheScreen();
    expect(screen.getByText(/^About 3 quarter turns in all/)).toBeOnTheScreen();
  });

  it("learns the neck's rate from two readings", async () => {
    await measureAroundQuarterTurn();

    expect(screen.getByText(/^About 5 quarter turns in all/)).toBeOnTheScreen();
  });

  it("uses the saved rate on a later visit", async () => {
    await measureAroundQuarterTurn();
    await pressControl("Save to log");

    await pressControl(/^Neck relief/);
    await typeReading("0.35");

    expect(screen.getByText(/^About 4 quarter turns in all/)).toBeOnTheScreen();
  });

  it("learns the rate from a turn made since the logged reading", async () => {
    await openNeckRelief();
    await typeReading("0.5");
    await pressControl("Save to log");
    await pressControl(/^Neck relief/);
    await typeReading("0.35");

    await pressControl(/^Increase/);

    expect(screen.getByText(/moves this neck by about 0.15 mm/)).toBeOnTheScreen();
  });

  it("learns no rate from a reading of a month ago", async () => {
    const { services } = await openNeckRelief();
    await typeReading("0.5");
    await pressControl("Save to log");
    services.clock.setTime(addDays(Date.now(), 30));
    await pressControl(/^Neck relief/);
    await typeReading("0.35");

    await pressControl(/^Increase/);

    expect(screen.getByText(/^About 2 quarter turns in all/)).toBeOnTheScreen();
  });

  it.each([
    ["Stop for today", 0],
    ["Tighten ¼ turn", 1],
  ])("is '%s' %d days after a logged full turn", async (expectedAdvice, dayCount) => {
    const { services, store } = await openWorkshop();
    const entry = { profileId: SAMPLE_GUITARS.electric.id, reliefMm: 0.4, quarterTurns: 4 };
    act(() => void store.dispatch(addLogEntry({ ...entry, source: "neckRelief" })));
    services.clock.setTime(addDays(Date.now(), dayCount));

    await pressControl(/^Neck relief/);
    await typeReading("0.4");

    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
  });

  it("keeps the turn while the player retunes", async () => {
    await openNeckRelief();
    await typeReading("0.45");
    await pressControl("I’ve turned it");

    await pressControl("Tune");
    await pressControl("Done");
    await typeReading("0.35");

    expect(screen.getByText(/moves this neck by about 0.10 mm/)).toBeOnTheScreen();
  });

  it("offers no turn on a guitar without a rod", async () => {
    await openNeckRelief({ guitar: SAMPLE_GUITARS.classical });

    await typeReading("0.5");

    expect(screen.getByText("No rod to turn")).toBeOnTheScreen();
    expect(screen.queryByText(/¼ turn/)).toBeNull();
  });
});

describe("string height", () => {
  it.each([
    ["is kept when a later reading has none", "Measure again", 2.2],
    ["is dropped after a turn of the rod", "I’ve turned it", null],
  ])("%s", async (_, buttonLabel, expectedHeightMm) => {
    const { getLogEntries } = await openNeckRelief();
    await typeReading("0.4", "2.2");
    await pressControl(buttonLabel);
    await typeReading("0.35");

    await pressControl("Save to log");

    expect(getLogEntries()).toMatchObject([{ actionMm12: expectedHeightMm }]);
  });
});

describe("target range", () => {
  async function saveMaximum(text) {
    const app = await openNeckRelief();
    await typeReading("0.3");
    await pressControl(/^Target range/);
    typeText("Most relief", text);
    await pressControl("Save");
    return app;
  }

  it("follows the player's own range", async () => {
    await saveMaximum("0,35");

    expect(screen.getByText("Leave it as it is")).toBeOnTheScreen();
  });

  it("applies to the Workshop's tile", async () => {
    await saveMaximum("0.35");

    await pressControl("Save to log");

    expect(screen.getByText("0.30 mm · good")).toBeOnTheScreen();
  });

  it("applies to the setup log's chart", async () => {
    await saveMaximum("0.35");
    await pressControl("Save to log");

    await pressControl(/^Setup log/);

    expect(screen.getByText("Target 0.10–0.35 mm")).toBeOnTheScreen();
  });

  it("is deleted with its guitar", async () => {
    const { store } = await saveMaximum("0.35");

    act(() => void store.dispatch(removeProfile(SAMPLE_GUITARS.electric.id)));

    expect(store.getState().reliefTargets).toEqual({});
  });

  it("returns to the default", async () => {
    await saveMaximum("0.35");

    await pressControl(/^Target range/);
    await pressControl("Use the usual range");

    expect(screen.getByText("Target 0.10–0.20")).toBeOnTheScreen();
  });

  it("rejects a maximum below the minimum", async () => {
    await saveMaximum("0.05");

    expect(screen.getByText("Enter more than the least relief.")).toBeOnTheScreen();
  });
});

describe("going back", () => {
  it("returns from a new measurement to the unsaved result", async () => {
    await openNeckRelief();
    await typeReading("0.3");
    await pressControl("Measure again");

    await pressControl("Back");

    expect(screen.getByTestId("relief-value")).toHaveTextContent("0.30 mm");
  });

  it("discards an unsaved result after a confirmation", async () => {
    const { getLogEntries } = await openNeckRelief();
    await typeReading("0.3");

    await pressControl("Back");
    await pressControl("Discard");

    expect(screen.queryByTestId("relief-value")).toBeNull();
    expect(getLogEntries()).toEqual([]);
  });
});
