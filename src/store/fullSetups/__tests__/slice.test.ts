import { fullSetupsSlice, recordSetupStep } from "../slice";

it("keeps a measurement that a later step leaves null", () => {
  const actions = [
    recordSetupStep({ profileId: "guitar", step: "relief", result: { actionMm12: 2.1 } }),
    recordSetupStep({ profileId: "guitar", step: "action", result: { actionMm12: null } }),
  ];

  expect(actions.reduce(fullSetupsSlice.reducer, {}).guitar.after).toEqual({ actionMm12: 2.1 });
});
