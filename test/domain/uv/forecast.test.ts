import range from 'lodash/range';
import { getUpcomingDays } from '../../../src/domain/uv/forecast';

it("returns 7 days, from the current day in the location's time zone", () => {
  const days = range(14, 25).map(date => ({
    time: `2027-06-${date}T00:00:00+10:00`,
    condition: 'clear' as const,
    highCelsius: 18,
    lowCelsius: 9,
    uv: 3,
  }));
  const forecast = { fetchedAt: '2027-06-14T00:00:00Z', days };

  const upcomingDays = getUpcomingDays(forecast, new Date('2027-06-15T20:00Z'), 'Australia/Sydney');

  expect(upcomingDays).toHaveLength(7);
  expect(upcomingDays[0].time).toBe('2027-06-16T00:00:00+10:00');
});
