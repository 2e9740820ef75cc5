import { flushAsyncWork, launchStore } from '../../harness/store';

const COORDINATES = { lat: 67.8123, lon: 133.3149 };

/** Matches either coordinate with one decimal or more. */
const COORDINATE_PATTERN = /67\.8|133\.3/;

async function fetchCurrentLocationWeather() {
  const { store, services } = await launchStore();
  services.uvProvider.mode = 'week';
  services.locationProvider.result = COORDINATES;
  store.preferences.update({ forecastEnabled: true });
  store.weather.locations.selectCurrentLocation();
  await flushAsyncWork();
  store.applications.logNow();
  await flushAsyncWork();
  return { store, services };
}

it('sends the provider the coordinates rounded to two decimals', async () => {
  const { services } = await fetchCurrentLocationWeather();

  expect(services.uvProvider.uvRequests).toEqual([{ lat: 67.81, lon: 133.31 }]);
});

it('caches the snapshot under a constant locationKey', async () => {
  const { store } = await fetchCurrentLocationWeather();

  expect(store.weather.getSelectedSnapshot()?.locationKey).toBe('current');
});

it('keeps the coordinates out of every stored key and value', async () => {
  const { services } = await fetchCurrentLocationWeather();

  const storedText = JSON.stringify([...services.storage.values]);

  expect(storedText).toContain('peakUv');
  expect(storedText).not.toMatch(COORDINATE_PATTERN);
});

it('keeps the coordinates out of the backup', async () => {
  const { store, services } = await fetchCurrentLocationWeather();

  await store.exporter.exportBackup();

  expect(services.fileTransfer.lastSharedFile.contents).not.toMatch(COORDINATE_PATTERN);
});

it('keeps the coordinates out of the widget snapshot', async () => {
  const { services } = await fetchCurrentLocationWeather();

  const snapshotText = JSON.stringify(services.widgetPublisher.snapshot);

  expect(snapshotText).toContain('Sample data');
  expect(snapshotText).not.toMatch(COORDINATE_PATTERN);
});

it('keeps the coordinates out of the notifications', async () => {
  const { services } = await fetchCurrentLocationWeather();

  const notificationText = JSON.stringify(services.reminderScheduler.listPending());

  expect(notificationText).toContain('UV peaks');
  expect(notificationText).not.toMatch(COORDINATE_PATTERN);
});
