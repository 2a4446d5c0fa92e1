export type Connectivity = {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};
