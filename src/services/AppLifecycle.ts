export interface AppLifecycle {
  isForeground(): boolean;
  addForegroundListener(listener: () => void): void;
}
