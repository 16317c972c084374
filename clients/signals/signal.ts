/** Something that happens now and then. Subscribing returns the function that ends it. */
export type Signal<Value = void> = (
  listener: (value: Value) => void,
) => () => void;

export type LocalSignal<Value = void> = {
  subscribe: Signal<Value>;
  emit: (value: Value) => void;
};

export function createSignal<Value = void>(): LocalSignal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
}
