export interface Network {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline` may have changed. Returns the unsubscribe function. */
  subscribeToChanges(listener: () => void): () => void;
}
