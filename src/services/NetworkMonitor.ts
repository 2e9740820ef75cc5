export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again when it changes. */
  addConnectionListener(listener: (isOnline: boolean) => void): void;
}
