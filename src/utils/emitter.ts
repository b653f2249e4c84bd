export interface Emitter<Args extends unknown[]> {
  emit(...args: Args): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (...args: Args) => void): () => void;
}

export function createEmitter<Args extends unknown[] = []>(): Emitter<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    emit: (...args) => listeners.forEach(listener => listener(...args)),
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
