import { act, screen } from "@testing-library/react-native";

import { SLOW_RESPONSE_MS } from "@dev/billing-fake";
import { advanceTime, pressControl, renderApp } from "@test/renderApp";

const HEADLINE = "Have each song’s tuning and capo ready.";

async function openPaywall(mode = "succeed") {
  const { services, store } = await renderApp();
  services.billing.state.mode = mode;
  await pressControl("Setlists", "tab");
  await pressControl("Unlock with Pro");
  return { billing: services.billing, store };
}

it("buys the selected plan", async () => {
  const { store } = await openPaywall();

  await pressControl(/^Lifetime/, "radio");
  await pressControl("Continue with Lifetime · $49.99");

  expect(store.getState().entitlement.cache.plan).toBe("lifetime");
});

it("returns to the unlocked tab after a purchase", async () => {
  await openPaywall();

  await pressControl(/^Continue/);

  expect(screen.getByRole("heading", { name: "Setlists" })).toBeOnTheScreen();
  expect(screen.queryByText("Unlock with Pro")).toBeNull();
});

it("offers no purchase until the prices load", async () => {
  await openPaywall("slow");
  expect(screen.getByRole("button", { name: "Loading prices…" })).toBeDisabled();

  await advanceTime(SLOW_RESPONSE_MS);

  expect(screen.getByRole("button", { name: /^Continue/ })).toBeEnabled();
});

it("loads the prices on a retry", async () => {
  const { billing } = await openPaywall("unreachable");

  billing.state.mode = "succeed";
  await pressControl("Try again");

  expect(screen.getByText("$2.99")).toBeOnTheScreen();
});

it("disables its buttons during a slow purchase", async () => {
  const { billing } = await openPaywall();
  billing.state.mode = "slow";

  await pressControl(/^Continue/);

  expect(screen.getByRole("button", { name: "Waiting for the store…", busy: true })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Restore" })).toBeDisabled();
  expect(screen.getByRole("radio", { name: /^Monthly/ })).toBeDisabled();
});

it.each([
  ["cancelled", "Purchase cancelled"],
  ["declined", "Payment declined"],
  ["pending", "Payment pending"],
  ["unreachable", "Can’t reach the store"],
])("stays open with a message for the outcome %s", async (mode, expectedTitle) => {
  const { billing } = await openPaywall();
  billing.state.mode = mode;

  await pressControl(/^Continue/);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it("closes when a pending purchase completes", async () => {
  const { billing } = await openPaywall("pending");
  await pressControl(/^Continue/);
  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();

  await act(async () => billing.completePendingPurchase());

  expect(screen.queryByText(HEADLINE)).toBeNull();
});

it("restores a purchase from another phone", async () => {
  const { billing } = await openPaywall();
  await billing.purchase("lifetime");

  await pressControl("Restore");

  expect(screen.getByText("Your purchase is restored.")).toBeOnTheScreen();
});

it("reports that there is nothing to restore", async () => {
  await openPaywall();

  await pressControl("Restore");

  expect(screen.getByText("Nothing to restore")).toBeOnTheScreen();
});
