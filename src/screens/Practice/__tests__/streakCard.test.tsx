import { act, screen } from "@testing-library/react-native";

import { createFakeServices } from "@dev/fakeServices";
import { addSamplePractice } from "@dev/sampleData/practice";
import { advanceTime, pressControl, renderApp } from "@test/renderApp";

async function openPractice(time) {
  const services = createFakeServices();
  services.clock.setTime(new Date(time));
  const app = await renderApp(services);
  await pressControl("Practice", "tab");
  return app;
}

it("says how to start a streak", async () => {
  await openPractice("2027-01-08T12:00");
  expect(screen.getByText(/^Play for 5 minutes/)).toBeOnTheScreen();
});

it("summarizes the logged practice", async () => {
  const { store } = await openPractice("2027-01-08T12:00");
  await act(async () => addSamplePractice(store, "2027-01-08"));

  for (const text of ["3-day streak", "0 of 5 min today", "73 min this week", "65 min last week"])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it("labels each day's bar with its minutes", async () => {
  const { store } = await openPractice("2027-01-08T12:00");

  await act(async () => addSamplePractice(store, "2027-01-08"));

  expect(screen.getByLabelText("Thursday, 34 minutes")).toBeOnTheScreen();
});

it("ends the streak at midnight while the tab is open", async () => {
  const { store } = await openPractice("2027-01-08T23:59:50");
  await act(async () => addSamplePractice(store, "2027-01-08"));
  await advanceTime(20_000);
  expect(screen.getByText("Start a streak")).toBeOnTheScreen();
});
