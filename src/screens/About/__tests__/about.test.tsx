import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "@test/renderApp";

beforeEach(async () => {
  await renderApp();
  await pressControl("Menu");
  await pressControl("About");
});

it("shows the app's version", () => {
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

it("states the lifetime guarantee in the terms", async () => {
  await pressControl("Terms");

  expect(screen.getByText(/guaranteed for 2 years/)).toBeOnTheScreen();
});

it("shows the license text of a package", async () => {
  await pressControl("Licences");

  await pressControl("react, MIT");

  expect(screen.getByText(/Meta Platforms.*Permission is hereby granted/s)).toBeOnTheScreen();
});
