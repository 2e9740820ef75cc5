export interface Clock {
  getNow(): Date;
  /** Makes `Date` use the device's current time zone, and returns its IANA identifier. */
  refreshTimeZone(): string;
  /** Calls `listener` at the start of each minute, and when the time or the time zone is set. */
  addChangeListener(listener: () => void): void;
}
