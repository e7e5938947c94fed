import { requireBillingModule, type StorePurchase } from "../../../modules/truepeg-billing";
import { applyTimeout } from "../timeout";
import {
  type BillingService,
  type Entitlement,
  PLAN_IDS,
  type PlanId,
  type Product,
  type PurchaseResult,
  StoreUnavailable,
} from "./BillingService";
import { deriveEntitlement, findPaidPurchase, PRODUCT_IDS } from "./storePurchases";

/** Applies to queries only. A call that shows the store's own sheet waits for the player. */
const QUERY_TIMEOUT_MS = 15_000;

function throwStoreUnavailable(cause: unknown): never {
  throw new StoreUnavailable("The store call failed", { cause });
}

function awaitQuery<Result>(query: Promise<Result>): Promise<Result> {
  return applyTimeout(query, QUERY_TIMEOUT_MS, "The query").catch(throwStoreUnavailable);
}

export function createDeviceBillingService(): BillingService {
  const billingModule = requireBillingModule();

  async function getProducts(): Promise<Product[]> {
    const storeProducts = await awaitQuery(
      billingModule.getProducts([PRODUCT_IDS.monthly, PRODUCT_IDS.yearly], [PRODUCT_IDS.lifetime]),
    );
    if (storeProducts.length === 0) throw new StoreUnavailable("The store returned 0 products");

    return PLAN_IDS.flatMap((planId) =>
      storeProducts
        .filter(({ productId }) => productId === PRODUCT_IDS[planId])
        .map(({ displayPrice, price }) => ({ planId, displayPrice, price })),
    );
  }

  /** Also finishes each paid purchase: Play refunds one that is not acknowledged within 3 days. */
  async function loadPurchases(): Promise<StorePurchase[]> {
    const purchases = await awaitQuery(billingModule.getPurchases());
    // A purchase that fails to finish is still paid for, and the next load retries it.
    void Promise.allSettled(
      purchases
        .filter(({ state, isFinished }) => state === "purchased" && !isFinished)
        .map(({ token }) => billingModule.finishPurchase(token)),
    );
    return purchases;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const entitlement = deriveEntitlement(await loadPurchases());
    // Offline, a store answers from a local cache that can lack a renewal. So "free" counts only
    // when the product query, which needs the store's server, succeeds too.
    if (!entitlement.pro) await getProducts();
    return entitlement;
  }

  async function purchasePlan(planId: PlanId, replaced?: StorePurchase): Promise<PurchaseResult> {
    const status = await billingModule
      .purchase({
        productId: PRODUCT_IDS[planId],
        isSubscription: planId !== "lifetime",
        ...(replaced && { replacedProductId: replaced.productId, replacedToken: replaced.token }),
      })
      .catch(throwStoreUnavailable);
    if (status !== "purchased" && status !== "alreadyOwned") return { status };

    // Play reports both statuses for a purchase that still awaits its payment.
    const purchases = await loadPurchases();
    return findPaidPurchase(purchases, planId)
      ? { status: "purchased", entitlement: deriveEntitlement(purchases) }
      : { status: "pending" };
  }

  /** Play would run two subscriptions side by side, so yearly always replaces an active monthly. */
  async function purchaseYearly(): Promise<PurchaseResult> {
    return purchasePlan("yearly", findPaidPurchase(await loadPurchases(), "monthly"));
  }

  return {
    getProducts,
    getEntitlement,
    purchase: (planId) => (planId === "yearly" ? purchaseYearly() : purchasePlan(planId)),
    switchToYearly: purchaseYearly,
    async restore() {
      await billingModule.syncPurchases().catch(throwStoreUnavailable);
      return getEntitlement();
    },
    openManage: () => billingModule.openManage().catch(throwStoreUnavailable),
    subscribeToUpdates(listener) {
      const subscription = billingModule.addListener("onPurchasesChange", listener);
      return () => subscription.remove();
    },
  };
}
