import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  advanceTimers,
  getStatusText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  simulateEvent,
} from '../harness/app';
import { SYDNEY } from '../store/weather/cities';
import { buildApplications } from './applications';
import { launchWithUv } from './launchWithUv';
import { getButton, getHeading, getLabels } from './queries';

const getReadings = () => getLabels(/^UV \d/);

async function reopenOffline({ clock, lifecycle, network }, now: string) {
  await simulateEvent(() => {
    network.setOnline(false);
    clock.setNowSilently(now);
    lifecycle.enterForeground();
  });
}

describe.each(['Today', 'UV & Weather'] as const)('%s', tab => {
  async function openWithUv(options?: Parameters<typeof launchWithUv>[0]) {
    const { services } = await launchWithUv(options);
    await openTab(tab);
    return services;
  }

  it('offers the choice of location on a fresh install, without a prompt or a fetch', async () => {
    const { services } = await launchApp();

    await openTab(tab);

    expect(getButton('Use my location')).toBeOnTheScreen();
    expect(getButton('Choose a city')).toBeOnTheScreen();
    expect(services.locationProvider.requestCount).toBe(0);
    expect(services.uvProvider.uvRequests).toEqual([]);
  });

  it("shows the fixed snapshot's index, level, peak, source and update time", async () => {
    await openWithUv({ mode: 'fixed', now: '2025-06-01T09:30' });

    expect(getReadings()).toEqual(['UV 6, High']);
    expect(screen.getByText('8 at 13:00')).toBeOnTheScreen();
    expect(screen.getByText('test fake · updated 09:30')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading, and "UV unavailable" after the timeout', async () => {
    await openWithUv({ mode: 'timeout' });
    expect(screen.getByRole('progressbar', { name: 'Loading UV' })).toBeOnTheScreen();

    await advanceTimers(10_000);

    expect(getHeading('UV unavailable')).toBeOnTheScreen();
  });

  it('shows the hourly value for 13:00, not the value from 08:00, while offline', async () => {
    const services = await openWithUv({ now: '2027-06-15T08:00' });

    await reopenOffline(services, '2027-06-15T13:00');

    expect(getReadings()).toEqual(['UV 8, Very high']);
    expect(screen.getByText('Sample data · updated 08:00, offline')).toBeOnTheScreen();
  });

  it('labels a current-location snapshot that cannot be refreshed', async () => {
    const services = await openWithUv({ now: '2027-06-15T08:00' });

    await reopenOffline(services, '2027-06-15T13:00');

    expect(screen.getByText('Where you were at 08:00')).toBeOnTheScreen();
  });

  it("shows Monday's cached hours as Saturday's forecast while offline", async () => {
    const services = await openWithUv({ now: '2027-06-12T13:00' });

    await reopenOffline(services, '2027-06-14T13:00');

    expect(getReadings()).toEqual(['UV 2, Low']);
    expect(screen.getByText('2 at 13:00')).toBeOnTheScreen();
    expect(screen.getByText(/Saturday's forecast · updated 13:00, offline$/)).toBeOnTheScreen();
  });

  it('shows the last known value with its date, and no curve, without hours for today', async () => {
    const services = await openWithUv({ mode: 'fixed', now: '2025-06-01T11:00' });

    await reopenOffline(services, '2025-06-04T11:00');

    expect(getReadings()).toEqual(['UV 6, High']);
    expect(screen.getByText(/^Last known value, from Sun 1 June, 11:00/)).toBeOnTheScreen();
    expect(getLabels(/^Day chart/)).toEqual([]);
  });

  it('shows the hours of Sydney in Sydney time on a device in London', async () => {
    await openWithUv({ city: SYDNEY, now: '2027-06-15T03:00' });

    expect(getReadings()).toEqual(['UV 7, High']);
    expect(screen.getByText('8 at 13:00')).toBeOnTheScreen();
    expect(screen.getByText('Times are in Sydney time.')).toBeOnTheScreen();
  });

  it("speaks the chart's peak and applications", async () => {
    await openWithUv({ applications: buildApplications('2027-06-15T08:00', '2027-06-15T09:45') });

    expect(getLabels(/^Day chart/)).toEqual([
      'Day chart. UV peaks at 8 at 13:00. Applied at 08:00, 09:45.',
    ]);
  });

  it('refreshes an unexpired snapshot when pulled down', async () => {
    const { clock } = await openWithUv({ now: '2027-06-15T10:00' });
    clock.setNowSilently('2027-06-15T10:05');
    const refreshControl = screen
      .UNSAFE_getAllByType(RefreshControl)
      .find(control => !isHiddenFromAccessibility(control));

    await simulateEvent(() => fireEvent(refreshControl, 'refresh'));

    expect(screen.getByText('Sample data · updated 10:05')).toBeOnTheScreen();
    expect(refreshControl.props.refreshing).toBe(false);
  });

  it("opens the provider's legal page", async () => {
    const { systemUi } = await openWithUv();

    await pressControl('link', 'Sources of weather data');

    expect(systemUi.openedUrls).toEqual(['https://example.com/']);
  });
});

describe('failures', () => {
  async function launchWithLocationFailure(failure: 'locationDenied' | 'locationUnavailable') {
    const { services } = await launchApp({ now: '2025-06-01T11:00' });
    services.locationProvider.result = failure;
    await pressButton('Use my location');
    return services;
  }

  it('loads UV with "Try again" after the provider failed', async () => {
    const { services } = await launchWithUv({ mode: 'fail', now: '2027-06-15T10:00' });
    expect(screen.getByText("The weather service didn't answer.")).toBeOnTheScreen();
    services.uvProvider.mode = 'week';

    await pressButton('Try again');

    expect(getReadings()).toEqual(['UV 4, Moderate']);
  });

  it('says that the device is offline when there is no snapshot', async () => {
    const { services } = await launchApp();
    await simulateEvent(() => services.network.setOnline(false));

    await pressButton('Use my location');

    expect(getHeading('UV unavailable')).toBeOnTheScreen();
    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });

  it('marks the last snapshot as offline when the provider refuses a refresh', async () => {
    const { services } = await launchWithUv({ now: '2027-06-15T10:00' });
    services.uvProvider.mode = 'fail';

    await simulateEvent(() => services.clock.advanceMinutes(60));

    expect(screen.getByText('Sample data · updated 10:00, offline')).toBeOnTheScreen();
  });

  it('opens the city search from Today when the location is denied', async () => {
    await launchWithLocationFailure('locationDenied');

    await pressButton('Choose a city instead');

    expect(screen.getByLabelText('Search for a city')).toBeOnTheScreen();
  });

  it('links to system settings when the location is denied', async () => {
    const { systemUi } = await launchWithLocationFailure('locationDenied');
    await openTab('UV & Weather');

    await pressButton('Open system settings');

    expect(systemUi.appSettingsOpenCount).toBe(1);
  });

  it('retries when the location is unavailable', async () => {
    const { locationProvider } = await launchWithLocationFailure('locationUnavailable');
    await openTab('UV & Weather');
    expect(screen.getByText("Your location couldn't be found.")).toBeOnTheScreen();
    locationProvider.result = { lat: 51.5, lon: -0.1 };

    await pressButton('Try again');

    expect(getReadings()).toEqual(['UV 6, High']);
  });
});

describe('status card', () => {
  it('names the hours with UV 3 or more before the first log', async () => {
    await launchWithUv();

    expect(getStatusText()).toMatch(/UV is 3 or higher from 09:00 to 18:00\.$/);
  });
});
