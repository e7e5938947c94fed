type EnqueueOperation = (runOperation: () => Promise<void>) => Promise<void>;

/** Returns a function that runs operations one at a time. A rejection reaches only its own caller. */
export function createOperationQueue(): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve();

  return (runOperation) => {
    const operation = lastOperation.then(runOperation);
    lastOperation = operation.catch(() => undefined);
    return operation;
  };
}
