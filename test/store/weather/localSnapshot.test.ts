import { launchStore } from '../../harness/store';
import { deliverPendingLog, runAction } from '../storeDriver';
import { LONDON, SYDNEY } from './cities';

/** Fetches a week of UV on 15 June, for `city` or for the current location. */
async function launchWithUv(city?: typeof LONDON) {
  const { store, services } = await launchStore({ now: '2027-06-15T07:00' });
  const { locations } = store.weather;
  services.uvProvider.mode = 'week';
  await runAction(() => (city ? locations.selectCity(city) : locations.selectCurrentLocation()));
  return services;
}

async function getWidgetUvAfterBackgroundLog(services, now: string) {
  services.lifecycle.enterBackground();
  services.clock.setNowSilently(now);
  await deliverPendingLog(services);
  return services.widgetPublisher.snapshot.entries[0].uv;
}

describe('a city in another time zone', () => {
  it('is omitted from the widgets', async () => {
    const services = await launchWithUv(SYDNEY);

    expect(await getWidgetUvAfterBackgroundLog(services, '2027-06-15T13:00')).toBeNull();
  });

  it('is omitted from the daily reminder', async () => {
    const services = await launchWithUv(SYDNEY);

    expect(services.reminderScheduler.listPending('daily')[0].body).not.toContain('UV');
  });
});

describe('two days after the fetch', () => {
  it("the widgets show a city's UV", async () => {
    const services = await launchWithUv(LONDON);

    const uv = await getWidgetUvAfterBackgroundLog(services, '2027-06-17T13:00');

    expect(uv).toEqual({ index: 2, level: 'low' });
  });

  it("the widgets omit the current location's UV", async () => {
    const services = await launchWithUv();

    expect(await getWidgetUvAfterBackgroundLog(services, '2027-06-17T13:00')).toBeNull();
  });
});
