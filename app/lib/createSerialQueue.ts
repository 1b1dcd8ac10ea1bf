type Enqueue = (operation: () => Promise<void>) => Promise<void>;

/** Returns a function that starts each operation after the previous one has settled. */
export function createSerialQueue(): Enqueue {
  let lastOperation = Promise.resolve();
  return (operation) => {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };
}
