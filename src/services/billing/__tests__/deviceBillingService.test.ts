import { requireBillingModule } from "../../../../modules/truepeg-billing";
import { FREE_ENTITLEMENT, StoreUnavailable } from "../BillingService";
import { createDeviceBillingService } from "../deviceBillingService";
import { PRODUCT_IDS } from "../storePurchases";

jest.mock("../../../../modules/truepeg-billing");

function createPurchase(planId, overrides = {}) {
  return {
    productId: PRODUCT_IDS[planId],
    token: `${planId}-token`,
    state: "purchased",
    purchasedAtMs: Date.parse("2027-01-15T12:00:00Z"),
    isAutoRenewing: planId !== "lifetime",
    isFinished: false,
    ...overrides,
  };
}

function createService(...purchases) {
  const billingModule = {
    getProducts: jest.fn(async () => [
      { productId: PRODUCT_IDS.monthly, displayPrice: "₺49,99", price: 49.99 },
      { productId: PRODUCT_IDS.yearly, displayPrice: "₺349,99", price: 349.99 },
    ]),
    getPurchases: jest.fn(async () => purchases),
    purchase: jest.fn(async () => "purchased"),
    finishPurchase: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => {}),
  };
  requireBillingModule.mockReturnValue(billingModule);
  return { billing: createDeviceBillingService(), billingModule };
}

describe("getProducts", () => {
  it("returns the store's prices in paywall order", async () => {
    await expect(createService().billing.getProducts()).resolves.toEqual([
      { planId: "yearly", displayPrice: "₺349,99", price: 349.99 },
      { planId: "monthly", displayPrice: "₺49,99", price: 49.99 },
    ]);
  });

  it("rejects an empty product list", async () => {
    const { billing, billingModule } = createService();
    billingModule.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow(StoreUnavailable);
  });

  it("rejects a query that times out", async () => {
    const { billing, billingModule } = createService();
    billingModule.getProducts.mockReturnValue(new Promise(() => {}));

    const products = billing.getProducts();
    jest.runOnlyPendingTimers();

    await expect(products).rejects.toThrow(StoreUnavailable);
  });
});

describe("getEntitlement", () => {
  it("dates the lifetime guarantee 2 years after the purchase", async () => {
    const { billing } = createService(createPurchase("lifetime"));

    await expect(billing.getEntitlement()).resolves.toMatchObject({
      expiresAt: "2029-01-15T12:00:00.000Z",
    });
  });

  it("reports a subscription that renews beside lifetime", async () => {
    const { billing } = createService(createPurchase("monthly"), createPurchase("lifetime"));

    await expect(billing.getEntitlement()).resolves.toMatchObject({
      plan: "lifetime",
      isRenewing: true,
    });
  });

  it("grants Pro during a grace period", async () => {
    const { billing } = createService(createPurchase("monthly", { expiresAtMs: 0 }));

    await expect(billing.getEntitlement()).resolves.toMatchObject({ pro: true });
  });

  it.each(["pending", "suspended", "unverified"])(
    "ignores a purchase that is %s",
    async (state) => {
      const { billing, billingModule } = createService(createPurchase("yearly", { state }));

      await expect(billing.getEntitlement()).resolves.toEqual(FREE_ENTITLEMENT);
      expect(billingModule.finishPurchase).not.toHaveBeenCalled();
    },
  );

  it("finishes only unfinished purchases", async () => {
    const { billing, billingModule } = createService(
      createPurchase("monthly", { isFinished: true }),
      createPurchase("lifetime"),
    );

    await billing.getEntitlement();

    expect(billingModule.finishPurchase.mock.calls).toEqual([["lifetime-token"]]);
  });

  it("grants Pro when finishing fails", async () => {
    const { billing, billingModule } = createService(createPurchase("yearly"));
    billingModule.finishPurchase.mockRejectedValue(new Error("Network error"));

    await expect(billing.getEntitlement()).resolves.toMatchObject({ pro: true });
  });

  it("rejects an empty purchase list from an offline store", async () => {
    const { billing, billingModule } = createService();
    billingModule.getProducts.mockRejectedValue(new Error("Network error"));

    await expect(billing.getEntitlement()).rejects.toThrow(StoreUnavailable);
  });
});

describe("purchase", () => {
  it.each(["cancelled", "declined", "pending"])("returns the status %s", async (status) => {
    const { billing, billingModule } = createService();
    billingModule.purchase.mockResolvedValue(status);

    await expect(billing.purchase("monthly")).resolves.toEqual({ status });
  });

  it("returns pending for a Play purchase that awaits payment", async () => {
    const { billing } = createService(createPurchase("lifetime", { state: "pending" }));

    await expect(billing.purchase("lifetime")).resolves.toEqual({ status: "pending" });
  });

  it("returns the entitlement of a product that is already owned", async () => {
    const { billing, billingModule } = createService(createPurchase("lifetime"));
    billingModule.purchase.mockResolvedValue("alreadyOwned");

    await expect(billing.purchase("lifetime")).resolves.toMatchObject({
      entitlement: { plan: "lifetime" },
    });
  });
});

it("replaces the monthly subscription in switchToYearly", async () => {
  const { billing, billingModule } = createService(createPurchase("monthly"));

  await billing.switchToYearly();

  expect(billingModule.purchase).toHaveBeenCalledWith({
    productId: PRODUCT_IDS.yearly,
    isSubscription: true,
    replacedProductId: PRODUCT_IDS.monthly,
    replacedToken: "monthly-token",
  });
});

it("does not call syncPurchases from getEntitlement", async () => {
  const { billing, billingModule } = createService();

  await billing.getEntitlement();

  expect(billingModule.syncPurchases).not.toHaveBeenCalled();
});

it("calls syncPurchases from restore", async () => {
  const { billing, billingModule } = createService();

  await billing.restore();

  expect(billingModule.syncPurchases).toHaveBeenCalledTimes(1);
});
