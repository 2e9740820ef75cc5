import type { FakeUvMode } from '../../../dev/FakeUvProvider';
import type { LocationFailure } from '../../../src/services/LocationProvider';
import type { PreviewPage } from '../PreviewPage';
import type { Scenes } from './scene';

async function openUvTab(app: PreviewPage) {
  await app.loadSampleData();
  await app.openTab('UV & Weather');
}

async function showCity(app: PreviewPage, cityName: string, uvMode: FakeUvMode = 'week') {
  await app.run(mode => (window.preview.services.uvProvider.mode = mode), uvMode);
  await openUvTab(app);
  await app.chooseCity(cityName);
}

async function showLocationFailure(app: PreviewPage, failure: LocationFailure) {
  await app.run(result => (window.preview.services.locationProvider.result = result), failure);
  await openUvTab(app);
  await app.pressButtons('Use my location');
}

async function goOfflineUntil(app: PreviewPage, now: string) {
  await app.run(() => window.preview.services.network.setOnline(false));
  await app.setNow(now);
}

async function searchCity(app: PreviewPage, query: string, expectedText: string) {
  await openUvTab(app);
  await app.pressButtons('Choose a city');
  await app.enterText('Search for a city', query);
  await app.expectText(expectedText);
}

export const uvScenes: Scenes = {
  'uv-no-location': openUvTab,
  'uv-forecast': async app => {
    await showCity(app, 'London');
    await app.pressControl('switch', /^7-day forecast/);
  },
  'uv-hourly': async app => {
    await showCity(app, 'London');
    await app.pressButtons('Show hourly UV');
  },
  'uv-loading': async app => {
    await app.run(() => window.preview.store.preferences.update({ forecastEnabled: true }));
    await showCity(app, 'London', 'timeout');
  },
  'uv-unavailable': app => showCity(app, 'London', 'fail'),
  'uv-night-other-zone': async app => {
    await app.setNow('2027-06-15T13:00');
    await showCity(app, 'Sydney');
  },
  'uv-polar-night': app => showCity(app, 'Tromsø', 'polarNight'),
  'uv-single-hour': async app => {
    await app.setNow('2025-06-01T11:00');
    await showCity(app, 'London', 'fixed');
  },
  'uv-offline': async app => {
    await openUvTab(app);
    await app.pressButtons('Use my location');
    await goOfflineUntil(app, '2027-06-15T14:00');
  },
  'uv-last-known': async app => {
    await showCity(app, 'London');
    await goOfflineUntil(app, '2027-06-25T14:00');
  },
  'uv-location-denied': app => showLocationFailure(app, 'locationDenied'),
  'uv-location-unavailable': app => showLocationFailure(app, 'locationUnavailable'),
  'today-location-denied': async app => {
    await showLocationFailure(app, 'locationDenied');
    await app.openTab('Today');
  },
  'cities-saved': async app => {
    await showCity(app, 'London');
    await app.pressButtons('Add or remove cities');
  },
  'cities-results': app => searchCity(app, 'santa cruz', 'Bolivia'),
  'cities-no-match': app => searchCity(app, 'qqq', 'No city found'),
};
