import type { LocaleProvider } from '../../src/services/LocaleProvider';

/** `getWeekInfo` is missing from TypeScript's types. Its `firstDay` is 1 for Monday to 7 for Sunday. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

export const browserLocaleProvider: LocaleProvider = {
  getLocale() {
    const options = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
    const locale: LocaleWithWeekInfo = new Intl.Locale(options.locale).maximize();
    return {
      uses24HourClock: !options.hour12,
      isMonthFirst: locale.region === 'US',
      firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
      temperatureUnit: locale.region === 'US' ? 'fahrenheit' : 'celsius',
    };
  },
};
