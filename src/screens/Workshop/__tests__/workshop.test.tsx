import { act, screen } from "@testing-library/react-native";

import { getLocalDate } from "@/lib/practice/localDate";
import { saveProfile } from "@/store/profiles/slice";
import { saveLogEntry } from "@/store/setupLog/slice";
import { setCapo } from "@/store/tuning/operations";
import { createFakeServices } from "@dev/fakeServices";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { createSampleLog } from "@dev/sampleData/setupLog";
import { openWorkshop } from "@test/openWorkshop";
import { pressControl } from "@test/renderApp";

const { electric, bass } = SAMPLE_GUITARS;

it("acceptance 5: shows the paywall to a free player who taps Intonation map", async () => {
  await openWorkshop(null, createFakeServices());

  await pressControl(/^Intonation map/);

  expect(screen.getByText("Find the frets that play out of tune, and why.")).toBeOnTheScreen();
});

it("shows each tool's newest result on its tile", async () => {
  const { store } = await openWorkshop();

  act(() =>
    createSampleLog(electric.id, Date.now()).forEach((entry) =>
      store.dispatch(saveLogEntry(entry)),
    ),
  );

  for (const status of [
    "0.40 mm · too much",
    "2 to move",
    "Checked 3 days ago",
    "Even",
    "47.0 kg in total",
    "9 entries",
  ]) {
    expect(screen.getByText(status)).toBeOnTheScreen();
  }
});

it("says that strings are due once their life has passed", async () => {
  const { services, setInForeground } = await openWorkshop({
    ...electric,
    lastRestringAt: getLocalDate(Date.now()),
  });
  expect(screen.getByText(/^New strings due/)).toBeOnTheScreen();

  await setInForeground(false);
  services.clock.setTime(new Date(Date.now() + 91 * 86_400_000));
  await setInForeground(true);

  expect(screen.getByText("Time for new strings")).toBeOnTheScreen();
});

it("keeps the chosen guitar after a relaunch", async () => {
  const { store, relaunchApp } = await openWorkshop(bass);
  act(() => void store.dispatch(saveProfile(electric)));
  await pressControl(/^Jazz Bass/);
  await pressControl(/^Sunburst Strat/, "radio");

  await relaunchApp();
  await pressControl("Workshop", "tab");

  expect(screen.getByText("Sunburst Strat")).toBeOnTheScreen();
});

it("opens the tuner on the guitar's open strings", async () => {
  const { store } = await openWorkshop({ ...electric, tuningId: "guitar-drop-d" });
  act(() => store.dispatch(setCapo(3)));

  await pressControl(/^Sunburst Strat/);
  await pressControl("Tune this guitar");

  expect(screen.getByRole("button", { name: /^String 6, D2/ })).toBeOnTheScreen();
});
