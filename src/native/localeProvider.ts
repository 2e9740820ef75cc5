import { getCountry, getTemperatureUnit, uses24HourClock } from 'react-native-localize';
import type { LocaleProvider } from '../services/LocaleProvider';
import NativeDaycoatCalendar from './specs/NativeDaycoatCalendar';

/** The regions whose English puts the month before the day. */
const MONTH_FIRST_COUNTRIES = ['US', 'CA', 'PH', 'PR'];

export const localeProvider: LocaleProvider = {
  getLocale: () => ({
    uses24HourClock: uses24HourClock(),
    isMonthFirst: MONTH_FIRST_COUNTRIES.includes(getCountry()),
    firstWeekday: NativeDaycoatCalendar.getFirstWeekday(),
    temperatureUnit: getTemperatureUnit(),
  }),
};
