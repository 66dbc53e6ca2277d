export type Unsubscribe = () => void;

/** A list of listeners, in the shape that `useSyncExternalStore` subscribes to. */
export function createEmitter<Value = void>() {
  const all = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      all.add(listener);
      return () => void all.delete(listener);
    },
    notify: (value: Value) => [...all].forEach(listener => listener(value)),
  };
}
