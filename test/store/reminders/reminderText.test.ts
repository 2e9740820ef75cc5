import { launchStore } from '../../harness/store';
import { cacheUvHours } from '../cacheUvHours';
import { deliverPendingLog, launchAndLog, runAction } from '../storeDriver';

const DAILY_BODY = "Put some on, then log it. It's one tap.";

/** 24 hours with a peak of 7.8 at 13:00. */
const FULL_DAY_VALUES = Array.from({ length: 24 }, (_, hour) => (hour === 13 ? 7.8 : 1));

describe('the reapply reminder', () => {
  it('names the time of the last application', async () => {
    const { scheduler } = await launchAndLog({ now: '2027-06-15T14:05' });

    expect(scheduler.listPending('reapply')).toMatchObject([
      { title: 'Time to reapply', body: 'You last applied at 14:05.' },
    ]);
  });

  it('is rewritten when the device changes to a 12-hour clock', async () => {
    const { services, scheduler } = await launchAndLog({ now: '2027-06-15T14:05' });
    services.localeProvider.locale.uses24HourClock = false;

    await runAction(() => services.lifecycle.enterForeground());

    expect(scheduler.listPending('reapply')).toMatchObject([
      { body: 'You last applied at 2:05\u00A0PM.' },
    ]);
  });

  it('follows a change to a 12-hour clock while the app stays in the background', async () => {
    const { services } = await launchStore({ now: '2027-06-15T14:05' });
    services.lifecycle.enterBackground();
    services.localeProvider.locale.uses24HourClock = false;

    await deliverPendingLog(services);

    expect(services.reminderScheduler.listPending('reapply')).toMatchObject([
      { body: 'You last applied at 2:05\u00A0PM.' },
    ]);
  });
});

describe('the daily reminder', () => {
  /** Caches hourly `values` from today's midnight, and returns the bodies from today on. */
  async function getDailyBodies(values: number[]) {
    const context = await launchStore({ now: '2027-06-15T07:00' });
    const attribution = { mark: 'Example Weather', legalUrl: 'https://example.com/legal' };
    await cacheUvHours(context, { startTime: '2027-06-15T00:00', values, attribution });
    return context.services.reminderScheduler.listPending('daily').map(({ body }) => body);
  }

  it("names the day's UV peak with the provider's attribution", async () => {
    const [todayBody] = await getDailyBodies(FULL_DAY_VALUES);

    expect(todayBody).toBe('UV peaks at 8 (very high) around 13:00 in London. Example Weather');
  });

  it('names the peak of the day on which it fires', async () => {
    const tomorrowValues = FULL_DAY_VALUES.map(uv => uv / 2);

    const [, tomorrowBody] = await getDailyBodies([...FULL_DAY_VALUES, ...tomorrowValues]);

    expect(tomorrowBody).toContain('UV peaks at 4 (moderate)');
  });

  it('omits UV on a day that the cache does not cover', async () => {
    const [, tomorrowBody] = await getDailyBodies(FULL_DAY_VALUES);

    expect(tomorrowBody).toBe(DAILY_BODY);
  });

  it('omits UV when the cached hours end before the afternoon', async () => {
    const [todayBody] = await getDailyBodies(FULL_DAY_VALUES.slice(0, 11));

    expect(todayBody).toBe(DAILY_BODY);
  });

  it('omits a peak of 0', async () => {
    const [todayBody] = await getDailyBodies(Array(24).fill(0));

    expect(todayBody).toBe(DAILY_BODY);
  });
});
