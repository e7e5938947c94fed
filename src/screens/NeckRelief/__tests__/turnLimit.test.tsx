import { act, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { finishFullSetup } from "@/store/fullSetups/finishFullSetup";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { openWorkshop } from "@test/openWorkshop";
import { pressControl } from "@test/renderApp";

import { typeReading } from "./helpers";

/** Makes two quarter turns in the Full setup's relief step, from `startMm`, and saves the step. */
async function turnTwiceInSetup(startMm: number) {
  await pressControl(/Neck relief/);
  await typeReading(startMm.toFixed(1));
  for (const changeMm of [0.1, 0.2]) {
    await pressControl("I’ve turned it");
    await typeReading((startMm - changeMm).toFixed(1));
  }
  await pressControl("Save and continue");
}

async function startFullSetup() {
  jest.setSystemTime(new Date("2027-01-08T12:00"));
  const app = await openWorkshop();
  await pressControl("Full setup");
  await turnTwiceInSetup(0.8);
  return { ...app, startNextDay: () => app.services.clock.setTime(addDays(Date.now(), 1)) };
}

async function measureOutsideSetup() {
  await pressControl("Back");
  await pressControl(/^Neck relief/);
  await typeReading("0.4");
}

describe("the daily turn limit", () => {
  it("counts the turns of every relief step in an unfinished Full setup", async () => {
    await startFullSetup();
    await turnTwiceInSetup(0.6);

    await measureOutsideSetup();

    expect(screen.getByText("Stop for today")).toBeOnTheScreen();
  });

  it("excludes the turns that an unfinished Full setup made yesterday", async () => {
    const { startNextDay } = await startFullSetup();
    startNextDay();
    await turnTwiceInSetup(0.6);

    await measureOutsideSetup();

    expect(screen.getByText("Tighten ¼ turn")).toBeOnTheScreen();
  });

  it("excludes yesterday's turns of a Full setup that was finished today", async () => {
    const { store, startNextDay } = await startFullSetup();
    await turnTwiceInSetup(0.6);
    startNextDay();
    act(() => store.dispatch(finishFullSetup(SAMPLE_GUITARS.electric.id)));

    await measureOutsideSetup();

    expect(screen.getByText("Tighten ¼ turn")).toBeOnTheScreen();
  });
});
