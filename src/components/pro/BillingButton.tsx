import type { ComponentProps, ReactElement } from "react";

import { Button } from "@/components/ui";
import type { BillingOperation } from "@/store/entitlement/billingSlice";
import type { BillingThunk } from "@/store/entitlement/operations";

import { useBillingOperation } from "./useBillingOperation";

interface BillingButtonProps extends Pick<
  ComponentProps<typeof Button>,
  "label" | "variant" | "isCompact"
> {
  /** The operation that `thunk` runs. */
  operation: BillingOperation;
  thunk: BillingThunk;
}

/** Runs `thunk`. It is disabled during any store operation, and shows a spinner during its own. */
export function BillingButton({
  operation,
  thunk,
  ...buttonProps
}: BillingButtonProps): ReactElement {
  const { operation: runningOperation, isBusy, runOperation } = useBillingOperation();

  return (
    <Button
      {...buttonProps}
      isDisabled={isBusy}
      isBusy={runningOperation === operation}
      onPress={() => runOperation(thunk)}
    />
  );
}
