import { addHours } from 'date-fns/addHours';
import type { UvAttribution } from '../../src/domain/uv/uvSnapshot';
import type { launchStore } from '../harness/store';
import { runAction } from './storeDriver';

const LONDON = {
  name: 'London',
  region: 'England',
  country: 'United Kingdom',
  timeZone: 'Europe/London',
  lat: 51.51,
  lon: -0.13,
};

interface UvHours {
  /** The local time of the first of the consecutive hourly `values`. */
  startTime: string;
  values: number[];
  attribution?: UvAttribution;
}

/** Selects London, and lets the store fetch and cache the given hours for it. */
export async function cacheUvHours(
  { store, services }: Awaited<ReturnType<typeof launchStore>>,
  { startTime, values, attribution }: UvHours,
) {
  const fetchedAt = services.clock.getNow().toISOString();
  const hourly = values.map((uv, index) => ({
    time: addHours(startTime, index).toISOString(),
    uv,
  }));
  const peakUv = Math.max(...values);
  jest.spyOn(services.uvProvider, 'getUv').mockResolvedValue({
    locationKey: '51.51,-0.13',
    fetchedAt,
    providerUpdatedAt: fetchedAt,
    source: 'test fake',
    attribution,
    currentUv: values[0],
    hourly,
    peakUv,
    peakTime: hourly[values.indexOf(peakUv)].time,
  });
  await runAction(() => store.weather.locations.selectCity(LONDON));
}
