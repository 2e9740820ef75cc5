import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  restartApp,
  simulateEvent,
} from '../harness/app';

it('check 9, offline UV: shows the cached value with "offline" after a restart', async () => {
  const { services } = await launchApp({ now: '2025-06-01T11:00' });
  await pressButton('Use my location');

  await simulateEvent(() => services.network.setOnline(false));
  await restartApp(services);

  expect(screen.getByLabelText('UV 6, High')).toBeOnTheScreen();
  expect(screen.getByText('test fake · updated 11:00, offline')).toBeOnTheScreen();
});

it('check 10, location denied: offers city search and loads UV for the saved city', async () => {
  const { services } = await launchApp({ now: '2025-06-01T11:00' });
  services.locationProvider.result = 'locationDenied';
  await openTab('UV & Weather');
  await pressButton('Use my location');
  expect(screen.getByRole('heading', { name: 'Choose a city instead' })).toBeOnTheScreen();

  await enterText('Search for a city', 'london');
  await pressButton('London, England, United Kingdom');

  expect(screen.getByRole('radio', { name: 'London' })).toBeChecked();
  expect(screen.getByLabelText('UV 6, High')).toBeOnTheScreen();
  expect(services.uvProvider.uvRequests).toEqual([{ lat: 51.51, lon: -0.13 }]);
});
