import { useEffect, useState } from "react";

import type { PlanId, Product } from "@/services/billing/BillingService";

import { useServices } from "./useServices";

interface ProductsState {
  status: "loading" | "loaded" | "unreachable";
  products: Product[];
}

export interface Catalog extends ProductsState {
  /** Against twelve monthly payments, rounded down. It is 0 without a saving or either price. */
  yearlySavingPercent: number;
  findProduct: (planId: PlanId) => Product | undefined;
  reloadProducts: () => void;
}

const LOADING_STATE: ProductsState = { status: "loading", products: [] };

function calculateYearlySavingPercent(monthly?: Product, yearly?: Product): number {
  if (!monthly || !yearly) return 0;
  return Math.max(0, Math.floor(100 * (1 - yearly.price / (12 * monthly.price))));
}

/** Loads the plans with the store's prices. */
export function useProducts(): Catalog {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (state.status !== "loading") return;
    billing.getProducts().then(
      (products) => setState({ status: "loaded", products }),
      () => setState({ status: "unreachable", products: [] }),
    );
  }, [billing, state.status]);

  function findProduct(planId: PlanId): Product | undefined {
    return state.products.find((product) => product.planId === planId);
  }

  return {
    ...state,
    findProduct,
    yearlySavingPercent: calculateYearlySavingPercent(
      findProduct("monthly"),
      findProduct("yearly"),
    ),
    reloadProducts: () => setState(LOADING_STATE),
  };
}
