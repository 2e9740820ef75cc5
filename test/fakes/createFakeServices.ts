import { FakeUvProvider } from '../../dev/FakeUvProvider';
import type { CityList } from '../../src/domain/cities/cityList';
import type { Pickers } from '../../src/services/Pickers';
import type { Services } from '../../src/services/Services';
import { createTestId } from '../builders/records';
import {
  FakeAccessibility,
  FakeDialogs,
  FakeLifecycle,
  FakeLocaleProvider,
  FakeLocationProvider,
  FakeNetwork,
  FakeSystemUi,
} from './deviceFakes';
import { FakeClock } from './FakeClock';
import { FakeCloud } from './FakeCloudZone';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FakeStorage } from './FakeStorage';
import { FakeSyncStore } from './FakeSyncStore';
import {
  FakeLiveActivity,
  FakePendingLogQueue,
  FakeRefreshRequests,
  FakeWidgetPublisher,
} from './surfaceFakes';

/** This module imports no React Native code, so that it also runs on a bare Hermes VM. */
const NO_PICKERS: Pickers = { DateTimePicker: () => null, NumberPicker: () => null };

export type FakeServices = ReturnType<typeof createFakeServices>;

/**
 * Returns the services of one device. Each fake keeps only its latest listener, so creating a
 * second store on the same services simulates a restart.
 */
export function createFakeServices({
  clock = new FakeClock(new Date('2027-06-15T10:00')),
  cloud = new FakeCloud(),
} = {}) {
  const network = new FakeNetwork();
  return {
    accessibility: new FakeAccessibility(),
    clock,
    dialogs: new FakeDialogs(),
    fileTransfer: new FakeFileTransfer(),
    lifecycle: new FakeLifecycle(),
    liveActivity: new FakeLiveActivity(),
    localeProvider: new FakeLocaleProvider(),
    locationProvider: new FakeLocationProvider(),
    network,
    pendingLogQueue: new FakePendingLogQueue(),
    pickers: NO_PICKERS,
    refreshRequests: new FakeRefreshRequests(),
    reminderScheduler: new FakeReminderScheduler(clock),
    storage: new FakeStorage(),
    syncStore: new FakeSyncStore(cloud, network),
    systemUi: new FakeSystemUi(),
    uvProvider: new FakeUvProvider(clock, network),
    widgetPublisher: new FakeWidgetPublisher(),
    createId: createTestId,
    loadCityList: async (): Promise<CityList> => require('../../assets/cities.json'),
  } satisfies Services;
}
