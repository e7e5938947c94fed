export type Unsubscribe = () => void;

/** A value that changes too often for Redux, or that a service owns. */
export interface Observable<Value> {
  getValue: () => Value;
  /** Calls `listener` after each change. */
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
