import {createEmitter} from '../../src/utils/emitter';

/** The shape that React's `useSyncExternalStore` reads. */
export interface ObservableState<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

export function createObservableState<State extends object>(
  initialState: State,
) {
  let state = initialState;
  const emitter = createEmitter();
  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    setState(changes: Partial<State>) {
      state = {...state, ...changes};
      emitter.emit();
    },
  };
}
