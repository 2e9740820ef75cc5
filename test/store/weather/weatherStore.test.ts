import { addMinutes } from 'date-fns/addMinutes';
import { flushAsyncWork, launchStore, restartStore } from '../../harness/store';
import { LONDON, SYDNEY } from './cities';

/** Selects London at 10:00, which starts the first request. */
async function launchInLondon(mode = 'week') {
  const { store, services } = await launchStore({ now: '2027-06-15T10:00' });
  services.uvProvider.mode = mode;
  await selectCity(store.weather, LONDON);
  return { ...services, services, store, weather: store.weather };
}

async function selectCity(weather, city) {
  weather.locations.selectCity(city);
  await flushAsyncWork();
}

function getRequestState(weather) {
  return weather.state.getState()[weather.locations.getSelectedLocation().key];
}

/** Delays the response to the next UV request by `delayMs`. */
async function delayNextResponse(uvProvider, delayMs: number) {
  const snapshot = { ...(await uvProvider.getUv(0, 0, 'UTC')), source: 'delayed response' };
  jest
    .spyOn(uvProvider, 'getUv')
    .mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, delayMs, snapshot)));
}

describe('cache', () => {
  it.each([
    ['reuses', 59, 1],
    ['refreshes', 60, 2],
  ])('%s a %i-minute-old entry on foreground', async (_verb, ageMinutes, requestCount) => {
    const { clock, lifecycle, uvProvider } = await launchInLondon();
    clock.setNowSilently(addMinutes(clock.getNow(), ageMinutes));

    lifecycle.enterForeground();
    await flushAsyncWork();

    expect(uvProvider.uvRequests).toHaveLength(requestCount);
  });

  it('keeps one entry for each location', async () => {
    const { weather, uvProvider } = await launchInLondon();

    await selectCity(weather, SYDNEY);
    await selectCity(weather, LONDON);

    expect(uvProvider.uvRequests.map(request => request.lat)).toEqual([51.51, -33.87]);
  });

  it('persists over a restart', async () => {
    const { services, uvProvider } = await launchInLondon();

    const { weather } = await restartStore(services);

    expect(weather.getSelectedSnapshot()?.peakUv).toBe(7.8);
    expect(uvProvider.uvRequests).toHaveLength(1);
  });

  it.each([60, -1])('expires when the clock moves by %i minutes', async minutes => {
    const { clock, uvProvider } = await launchInLondon();

    clock.advanceMinutes(minutes);
    await flushAsyncWork();

    expect(uvProvider.uvRequests).toHaveLength(2);
  });

  it('is not refreshed by a background launch', async () => {
    const { clock, lifecycle, services, uvProvider } = await launchInLondon();
    lifecycle.enterBackground();
    clock.setNowSilently('2027-06-15T14:00');

    await restartStore(services);

    expect(uvProvider.uvRequests).toHaveLength(1);
  });

  it('drops the entry of a removed city', async () => {
    const { weather } = await launchInLondon();

    weather.locations.removeCity(weather.locations.getSelectedLocation().key);

    expect(weather.cache.state.getState().entriesByLocationKey).toEqual({});
  });
});

describe('requests', () => {
  it('times out after 10 seconds', async () => {
    const { weather } = await launchInLondon('timeout');

    await flushAsyncWork(9999);
    expect(getRequestState(weather)).toEqual({ isLoading: true, failure: null });
    await flushAsyncWork(1);

    expect(getRequestState(weather)).toEqual({ isLoading: false, failure: 'uvFailed' });
  });

  it('runs one request at a time for a location', async () => {
    const { lifecycle, weather, uvProvider } = await launchInLondon('timeout');

    void weather.reloadWeather();
    lifecycle.enterForeground();
    await flushAsyncWork();

    expect(uvProvider.uvRequests).toHaveLength(1);
  });

  it('retries a failure on reconnect', async () => {
    const { network, weather } = await launchInLondon();
    network.setOnline(false);
    await weather.reloadWeather();
    expect(getRequestState(weather).failure).toBe('uvFailed');

    network.setOnline(true);
    await flushAsyncWork();

    expect(getRequestState(weather).failure).toBeNull();
  });

  it('retries a failure on foreground', async () => {
    const { lifecycle, uvProvider } = await launchInLondon('fail');

    lifecycle.enterForeground();
    await flushAsyncWork();

    expect(uvProvider.uvRequests).toHaveLength(2);
  });

  it('does not retry a failure on the next clock tick', async () => {
    const { clock, uvProvider } = await launchInLondon('empty');

    clock.advanceMinutes(1);
    await flushAsyncWork();

    expect(uvProvider.uvRequests).toHaveLength(1);
  });

  it('never returns a late response for the city that was selected after it', async () => {
    const { weather, uvProvider } = await launchInLondon();
    await delayNextResponse(uvProvider, 5000);
    void weather.reloadWeather();

    await selectCity(weather, SYDNEY);
    await flushAsyncWork(5000);

    expect(weather.getSelectedSnapshot()?.source).toBe('Sample data');
    await selectCity(weather, LONDON);
    expect(weather.getSelectedSnapshot()?.source).toBe('delayed response');
  });

  it('discards a late response for a removed city', async () => {
    const { weather, uvProvider } = await launchInLondon();
    await delayNextResponse(uvProvider, 5000);
    void weather.reloadWeather();

    weather.locations.removeCity(weather.locations.getSelectedLocation().key);
    await flushAsyncWork(5000);

    expect(weather.cache.state.getState().entriesByLocationKey).toEqual({});
  });

  it('fetches a forecast that is turned on during a UV request', async () => {
    const { store, weather, uvProvider } = await launchInLondon();
    await delayNextResponse(uvProvider, 5000);
    void weather.reloadWeather();

    store.preferences.update({ forecastEnabled: true });
    await flushAsyncWork(5000);

    expect(uvProvider.forecastRequestCount).toBe(1);
  });

  it.each([
    ['a negative value', { currentUv: -0.1 }],
    ['NaN', { peakUv: NaN }],
    ['a value over 30', { hourly: [{ time: '2027-06-15T09:00:00Z', uv: 30.1 }] }],
    ['no hours', { hourly: [] }],
  ])('fails on %s, and keeps the last snapshot', async (_name, invalidFields) => {
    const { weather, uvProvider } = await launchInLondon();
    const snapshot = weather.getSelectedSnapshot();
    jest.spyOn(uvProvider, 'getUv').mockResolvedValue({ ...snapshot, ...invalidFields });

    await weather.reloadWeather();

    expect(getRequestState(weather).failure).toBe('uvFailed');
    expect(weather.getSelectedSnapshot()).toBe(snapshot);
  });
});

it('saves a city once when it is selected twice', async () => {
  const { weather } = await launchInLondon();

  await selectCity(weather, LONDON);

  expect(weather.locations.state.getState().cities).toMatchObject([{ name: 'London' }]);
});

it('still refreshes UV hourly after the forecast has failed', async () => {
  const { store, clock, uvProvider } = await launchInLondon();
  jest.spyOn(uvProvider, 'getForecast').mockRejectedValue(new Error('Simulated failure'));
  store.preferences.update({ forecastEnabled: true });
  await flushAsyncWork();

  clock.advanceMinutes(60);
  await flushAsyncWork();

  expect(store.weather.getSelectedSnapshot().fetchedAt).toBe('2027-06-15T10:00:00.000Z');
});
