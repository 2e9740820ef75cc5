export interface DeviceLocale {
  uses24HourClock: boolean;
  /** Whether dates read "June 15" and not "15 June". */
  isMonthFirst: boolean;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekday: number;
  temperatureUnit: 'celsius' | 'fahrenheit';
}

export interface LocaleProvider {
  getLocale(): DeviceLocale;
}
