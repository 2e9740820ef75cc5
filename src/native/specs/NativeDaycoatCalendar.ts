import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Returns the IANA identifier of the system time zone. When it differs from the previous call,
   * this first clears the time zone cache of Hermes, so that `Date` uses the new zone.
   */
  refreshTimeZone(): string;
  /** Returns the first day of the week in the system calendar: 0 for Sunday to 6 for Saturday. */
  getFirstWeekday(): number;
  /** Emitted when the system clock or the system time zone is changed. */
  readonly onTimeChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DaycoatCalendar');
