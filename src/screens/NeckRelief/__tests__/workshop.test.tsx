import { screen } from "@testing-library/react-native";

import { openWorkshop } from "@test/openWorkshop";
import { pressControl } from "@test/renderApp";

import { measureWithCamera, openNeckRelief, typeReading } from "./helpers";

it("shows a saved relief on the Workshop's tile", async () => {
  await openNeckRelief();
  await typeReading("0.4");

  await pressControl("Save to log");

  expect(screen.getByText("0.40 mm · too much")).toBeOnTheScreen();
});

it("passes the camera's string height to Saddles", async () => {
  const { services } = await openNeckRelief();
  services.camera.updateScene({ actionMm12: 2.6 });
  await measureWithCamera();
  await pressControl("Save to log");

  await pressControl(/^Saddles/);

  expect(screen.getByText(/^Lower the saddle 1.2 mm/)).toBeOnTheScreen();
});

it("records the relief before and after a turn in a Full setup", async () => {
  const { store } = await openWorkshop();
  await pressControl("Full setup");
  await pressControl("Skip step");
  await pressControl("Measure relief");

  await typeReading("0.3");
  await pressControl("I’ve turned it");
  await typeReading("0.2");
  await pressControl("Save and continue");

  expect(Object.values(store.getState().fullSetups)).toMatchObject([
    { steps: { relief: "done" }, before: { reliefMm: 0.3 }, after: { reliefMm: 0.2 } },
  ]);
  expect(screen.getByRole("button", { name: "Set string height" })).toBeOnTheScreen();
});
