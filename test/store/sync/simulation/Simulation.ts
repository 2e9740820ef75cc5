import { addMinutes } from 'date-fns/addMinutes';
import { setImmediate as flushPromises } from 'node:timers/promises';
import type { VersionedRecord } from '../../../../src/domain/record';
import { FakeClock } from '../../../fakes/FakeClock';
import { FakeCloud } from '../../../fakes/FakeCloudZone';
import { SimulatedDevice } from './SimulatedDevice';

const START_TIME = new Date('2027-06-15T10:00:00Z');
const MAX_BACKOFF_MS = 900_000;

/** Skips the `Intl` call of `FakeClock`, which is slow over thousands of seeds. */
class FixedZoneClock extends FakeClock {
  refreshTimeZone() {
    return 'Europe/London';
  }
}

export function listRecords({ store }: SimulatedDevice) {
  const { applications, products } = store.records.getAllRecords();
  return [...applications, ...products];
}

/** Devices on one account, and the history of what their users wrote. */
export class Simulation {
  readonly cloud = new FakeCloud();
  readonly devices: SimulatedDevice[];
  /** Every version that a user action saved. */
  readonly writtenVersions: VersionedRecord[] = [];
  /** Every version that a user edited or deleted. None may be the final one. */
  readonly replacedVersions: VersionedRecord[] = [];

  constructor(skewMinutes: number[]) {
    this.devices = skewMinutes.map(
      minutes =>
        new SimulatedDevice(new FixedZoneClock(addMinutes(START_TIME, minutes)), this.cloud),
    );
  }

  /** Runs a user action, and records the versions that it wrote and replaced. */
  trackWrite(device: SimulatedDevice, write: () => void) {
    const previousRecords = listRecords(device);
    write();
    const records = listRecords(device);
    this.writtenVersions.push(...records.filter(record => !previousRecords.includes(record)));
    this.replacedVersions.push(...previousRecords.filter(record => !records.includes(record)));
  }

  /** Ends all faults, lets the retries upload, then brings each device to the foreground once. */
  async settleDevices() {
    for (const device of this.devices) {
      device.removeFaults();
      await flushPromises();
    }
    jest.advanceTimersByTime(MAX_BACKOFF_MS);
    await flushPromises();
    this.devices.forEach(({ services }) => services.lifecycle.enterForeground());
    await flushPromises();
  }
}
