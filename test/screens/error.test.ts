import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { getApplicationRowLabels, launchApp, pressButton } from '../harness/app';
import { getHeading } from './queries';

/** Logs once, then opens the city search, which throws when its list fails to load. */
async function logAndCauseRenderError() {
  const services = createFakeServices();
  services.loadCityList = () => Promise.reject(new Error('loadCityList failed'));
  await launchApp({ services, now: '2027-06-15T10:00' });
  await pressButton('Log sunscreen');
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await pressButton('Choose a city');
  consoleError.mockRestore();
  return services;
}

it('replaces a screen that throws, and says that the data is intact', async () => {
  await logAndCauseRenderError();

  expect(getHeading('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByText(/Everything you logged is still on this iPhone/)).toBeOnTheScreen();
});

it('returns to Today with its data after "Try again"', async () => {
  await logAndCauseRenderError();

  await pressButton('Try again');

  expect(getApplicationRowLabels()).toEqual(['10:00, Quick log']);
});

it('exports a backup', async () => {
  const { fileTransfer } = await logAndCauseRenderError();

  await pressButton('Export backup');

  expect(JSON.parse(fileTransfer.lastSharedFile.contents).applications).toHaveLength(1);
});
