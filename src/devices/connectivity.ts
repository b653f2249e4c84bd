/** Each subscribe function returns the function that unsubscribes. */
export interface Connectivity {
  /** A hint only: having a network does not prove that the server answers. */
  isOnline(): boolean;
  /** Calls `listener` on each change of `isOnline()`. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
}
