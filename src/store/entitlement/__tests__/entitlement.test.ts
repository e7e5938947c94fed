import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import fc from "fast-check";

import { SLOW_RESPONSE_MS } from "@dev/billing-fake";
import { createFakeServices } from "@dev/fakeServices";
import { launchStore } from "@test/launchStore";
import { createProServices } from "@test/proServices";

import { purchasePlan } from "../operations";
import { refreshEntitlement } from "../refresh";
import { selectIsPro } from "../selectors";
import { entitlementSlice, failRefresh } from "../slice";

async function launchBilling(services = createFakeServices()) {
  const { store } = await launchStore(services);
  await jest.advanceTimersByTimeAsync(500);

  return {
    ...services,
    store,
    isPro: () => selectIsPro(store.getState()),
    async refreshAfterDays(dayCount) {
      services.clock.setTime(new Date(services.clock.getNowMs() + dayCount * millisecondsInDay));
      await store.dispatch(refreshEntitlement());
    },
  };
}

async function launchOfflinePro() {
  const app = await launchBilling(createProServices());
  app.billing.state.mode = "unreachable";
  return app;
}

describe("with the store unreachable", () => {
  it.each([
    [6.99, true],
    [7, false],
  ])("after %d days, isPro is %s", async (dayCount, expected) => {
    const app = await launchOfflinePro();

    await app.refreshAfterDays(dayCount);

    expect(app.isPro()).toBe(expected);
  });

  it("locks Pro when the limit passes in an open app", async () => {
    const app = await launchOfflinePro();
    await app.refreshAfterDays(6.999);

    await jest.advanceTimersByTimeAsync(3 * millisecondsInMinute);

    expect(app.isPro()).toBe(false);
  });

  it("stays locked when the clock is set back", async () => {
    const app = await launchOfflinePro();
    await app.refreshAfterDays(8);

    await app.refreshAfterDays(-8);

    expect(app.isPro()).toBe(false);
  });

  it("locks Pro when the clock is set back repeatedly", async () => {
    const app = await launchOfflinePro();

    for (let count = 0; count < 7; count++) await app.refreshAfterDays(-2);

    expect(app.isPro()).toBe(false);
  });

  it("keeps Pro through one reset of the clock", async () => {
    const app = await launchOfflinePro();

    await app.refreshAfterDays(-3650);

    expect(app.isPro()).toBe(true);
  });

  it("unlocks Pro on a retry when the store returns", async () => {
    const app = await launchOfflinePro();
    await app.refreshAfterDays(8);

    app.billing.state.mode = "succeed";
    await jest.advanceTimersByTimeAsync(millisecondsInMinute);

    expect(app.isPro()).toBe(true);
  });

  it("never lowers ageMs, whatever the clock reads", () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), fc.nat(), (ageMs, checkedAtMs, nowMs) => {
        const state = { cache: { ageMs, checkedAtMs } };
        const { cache } = entitlementSlice.reducer(state, failRefresh({ nowMs }));
        expect(cache.ageMs).toBeGreaterThanOrEqual(ageMs);
      }),
      { seed: 1 },
    );
  });
});

it("refreshes on return to the foreground", async () => {
  const app = await launchBilling();
  app.system.isInForeground.setValue(false);
  await app.billing.purchase("monthly");

  app.system.isInForeground.setValue(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.isPro()).toBe(true);
});

it("keeps lifetime Pro after its guarantee date", async () => {
  const app = await launchBilling(createProServices("lifetime"));

  await app.refreshAfterDays(3 * 365);

  expect(app.isPro()).toBe(true);
});

it("ignores a slow refresh that resolves after a newer purchase", async () => {
  const app = await launchBilling();
  app.billing.state.mode = "slow";
  void app.store.dispatch(refreshEntitlement());

  app.billing.state.mode = "succeed";
  await app.store.dispatch(purchasePlan("yearly"));
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

  expect(app.isPro()).toBe(true);
});

it("buys once for two concurrent requests", async () => {
  const { store, billing } = await launchBilling();

  await Promise.all([
    store.dispatch(purchasePlan("yearly")),
    store.dispatch(purchasePlan("yearly")),
  ]);

  expect(billing.state.purchaseCount).toBe(1);
});

it("prefers the store's answer to a cache that loads late", async () => {
  const { storage } = await launchBilling(createProServices());
  storage.state.areReadsFailing = true;
  const app = await launchBilling({ ...createFakeServices(), storage });

  storage.state.areReadsFailing = false;
  await jest.advanceTimersByTimeAsync(6000);

  expect(app.store.getState().entitlement).toEqual({ cache: null, lapsedPlan: "yearly" });
});
