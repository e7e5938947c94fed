import { act, screen } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";

import { createProServices } from "@test/proServices";
import { pressControl, renderApp } from "@test/renderApp";

async function openMenu(planId) {
  const { services } = await renderApp(createProServices(planId));
  await pressControl("Menu");
  return services;
}

async function openSubscription(planId) {
  const services = await openMenu(planId);
  await pressControl(/^My subscription/);
  return services;
}

it("acceptance 10: shows Yearly after a monthly subscriber taps Switch to yearly", async () => {
  await openMenu("monthly");

  await pressControl("Switch to yearly");

  expect(screen.getByRole("heading", { name: "My subscription" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Yearly" })).toBeOnTheScreen();
});

it("keeps Monthly when the switch is declined", async () => {
  const { billing } = await openMenu("monthly");
  billing.state.mode = "declined";

  await pressControl("Switch to yearly");

  expect(screen.getByText("Payment declined")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Monthly" })).toBeOnTheScreen();
});

it.each([null, "yearly", "lifetime"])("offers no switch for the plan %s", async (planId) => {
  await openMenu(planId);

  expect(screen.queryByText("Switch to yearly")).toBeNull();
});

it("opens the store's management page", async () => {
  const { billing } = await openSubscription("yearly");

  await pressControl("Manage subscription");

  expect(billing.state.openManageCount).toBe(1);
});

it("tells a subscriber who buys lifetime to cancel, until they do", async () => {
  const { billing } = await openSubscription("monthly");

  await pressControl("Buy now");
  expect(screen.getByText("Cancel your subscription")).toBeOnTheScreen();

  await act(async () => billing.cancelRenewal());
  expect(screen.queryByText("Cancel your subscription")).toBeNull();
});

it("names a lapsed plan", async () => {
  const { billing } = await openSubscription("yearly");

  await act(async () => billing.setPlan(null));

  expect(screen.getByText(/^Your Yearly plan has ended/)).toBeOnTheScreen();
});

it("shows the days left offline", async () => {
  const { billing, clock } = await openSubscription("yearly");
  billing.state.mode = "unreachable";
  clock.setTime(addHours(clock.getNowMs(), 50));

  await act(async () => billing.emitUpdate());

  expect(screen.getByText("5 days left offline")).toBeOnTheScreen();
});
