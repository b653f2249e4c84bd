/** The shape that React's `useSyncExternalStore` reads. */
export interface ObservableState<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

export function createObservableState<State extends object>(
  initialState: State,
) {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setState(changes: Partial<State>) {
      state = {...state, ...changes};
      [...listeners].forEach(listener => listener());
    },
  };
}
