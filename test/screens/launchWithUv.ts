import type { FakeUvMode } from '../../dev/FakeUvProvider';
import type { City } from '../../src/domain/cities/city';
import { createFakeServices } from '../fakes/createFakeServices';
import { launchApp, pressButton, simulateEvent } from '../harness/app';
import type { LaunchOptions } from '../harness/store';

/**
 * Launches the app and selects `city`, or the current location without one. The first day of the
 * `week` mode has UV 3 at 09:00, 4 at 10:00, 6 at 11:00, 7 at 12:00 and its peak of 8 at 13:00.
 */
export async function launchWithUv({
  mode = 'week',
  city,
  services = createFakeServices(),
  ...options
}: LaunchOptions & { mode?: FakeUvMode; city?: City } = {}) {
  services.uvProvider.mode = mode;
  const app = await launchApp({ services, ...options });
  if (city) {
    await simulateEvent(() => app.store.weather.locations.selectCity(city));
  } else {
    await pressButton('Use my location');
  }
  return app;
}
