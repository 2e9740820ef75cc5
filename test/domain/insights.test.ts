import { buildInsights } from '../../src/domain/insights';
import { buildApplication, buildHistory } from '../builders/records';
import { buildHistoryFromTimes, parseDay } from './days';

/** A Tuesday. */
const TODAY = parseDay('2027-06-15');

function buildInsightsFromTimes(times: string[]) {
  return buildInsights(buildHistoryFromTimes(times), TODAY);
}

describe('rates', () => {
  it('count the logged days of the last 7, 30 and 365 days', () => {
    const { rates } = buildInsightsFromTimes([
      '2027-06-15T09:00',
      '2027-06-09T09:00',
      '2027-06-08T09:00',
      '2027-05-17T09:00',
      '2027-05-16T09:00',
      '2026-06-16T09:00',
      '2026-06-15T09:00',
    ]);

    expect(rates).toEqual([
      { periodDays: 7, loggedDayCount: 2, eligibleDayCount: 7 },
      { periodDays: 30, loggedDayCount: 4, eligibleDayCount: 30 },
      { periodDays: 365, loggedDayCount: 6, eligibleDayCount: 365 },
    ]);
  });

  it('count only the days since the first log', () => {
    const { rates } = buildInsightsFromTimes(['2027-06-06T09:00', '2027-06-15T09:00']);

    expect(rates.map(rate => rate.eligibleDayCount)).toEqual([7, 10, 10]);
  });

  it('do not count today as missed before it ends', () => {
    const { rates } = buildInsightsFromTimes(['2027-06-13T09:00', '2027-06-14T09:00']);

    expect(rates[0]).toEqual({ periodDays: 7, loggedDayCount: 2, eligibleDayCount: 2 });
  });

  it('have no eligible days in an empty history', () => {
    expect(buildInsightsFromTimes([]).rates.map(rate => rate.eligibleDayCount)).toEqual([0, 0, 0]);
  });
});

it('counts applications by local weekday, from Sunday', () => {
  const insights = buildInsightsFromTimes([
    '2027-06-13T00:30',
    '2027-06-15T08:00',
    '2027-06-15T10:00',
  ]);

  expect(insights.countsByWeekday).toEqual([1, 0, 2, 0, 0, 0, 0]);
});

it('counts applications by local hour', () => {
  setTimeZone('Asia/Kolkata');

  const insights = buildInsightsFromTimes([
    '2027-06-13T08:00',
    '2027-06-14T08:59',
    '2027-06-15T09:00',
  ]);

  expect(insights.countsByHour.slice(7, 11)).toEqual([0, 2, 1, 0]);
});

it('counts logged days by month, newest first', () => {
  const insights = buildInsightsFromTimes([
    '2027-05-31T09:00',
    '2027-06-01T09:00',
    '2027-06-01T12:00',
    '2027-06-02T09:00',
  ]);

  expect(insights.loggedDaysByMonth).toEqual([
    { value: Date.parse('2027-06-01T00:00'), count: 2 },
    { value: Date.parse('2027-05-01T00:00'), count: 1 },
  ]);
});

it('ranks products by use', () => {
  const productIds = ['stick', 'spray', null, 'spray'];
  const history = buildHistory(productIds.map(productId => buildApplication({ productId })));

  expect(buildInsights(history, TODAY).productIdCounts).toEqual([
    { value: 'spray', count: 2 },
    { value: 'stick', count: 1 },
  ]);
});

it('ranks areas by use', () => {
  const history = buildHistory([
    buildApplication({ areas: ['neck'] }),
    buildApplication({ areas: ['face', 'neck'] }),
  ]);

  expect(buildInsights(history, TODAY).areaCounts).toEqual([
    { value: 'neck', count: 2 },
    { value: 'face', count: 1 },
  ]);
});

it('excludes tombstones and applications older than 365 days from the totals', () => {
  const history = buildHistory([
    buildApplication({ appliedAt: '2026-06-15T09:00' }),
    buildApplication({ appliedAt: '2027-06-14T09:00', deleted: true }),
    buildApplication({ appliedAt: '2027-06-15T08:00' }),
    buildApplication({ appliedAt: '2027-06-15T10:00' }),
  ]);

  expect(buildInsights(history, TODAY)).toMatchObject({ loggedDayCount: 1, applicationCount: 2 });
});
