import { screen } from "@testing-library/react-native";

import { selectCurrentGuitar } from "@/store/profiles/selectors";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { openWorkshop } from "@test/openWorkshop";
import { pressControl, pressControls } from "@test/renderApp";

async function tryDropD() {
  const app = await openWorkshop();
  await pressControls(/^String tension/, "Tuning: Standard");
  await pressControl(/^Drop D/, "radio");
  return app;
}

it("shows the difference that another tuning makes", async () => {
  await tryDropD();

  expect(screen.getByLabelText("D2, 46w, 6.3 kg, −1.6 kg")).toBeOnTheScreen();
});

it("saves a tried tuning with the suggested gauges", async () => {
  const { store } = await tryDropD();

  await pressControls("Try these", "Save to guitar");

  expect(selectCurrentGuitar(store.getState())).toMatchObject({
    tuningId: "guitar-drop-d",
    gauges: [0.052, 0.036, 0.026, 0.017, 0.013, 0.01],
  });
});

it("warns when a tried set may break in the guitar's tuning", async () => {
  await openWorkshop({ ...SAMPLE_GUITARS.steelString, tuningId: "guitar-open-a" });

  await pressControls(/^String tension/, "Set: 12–53", "13–56", "Compare");

  expect(screen.getByText(/tuned to .*A3 may break/)).toBeOnTheScreen();
});
