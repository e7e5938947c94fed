import { createEmitter, type Unsubscribe } from "./emitter";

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
  const changes = createEmitter<Value>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      changes.emit(value);
    },
    subscribe: changes.subscribe,
  };
}
