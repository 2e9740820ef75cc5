import { setImmediate as flushPromises } from 'node:timers/promises';
import { SyncError } from '../../../../src/services/SyncStore';
import { buildProduct } from '../../../builders/records';
import type { SimulatedDevice } from './SimulatedDevice';
import { listRecords, type Simulation } from './Simulation';

/** `value` is a random integer from 0 to 99, which selects a record, a count or a duration. */
type Step = (device: SimulatedDevice, value: number, simulation: Simulation) => unknown;

function selectLiveRecord(device: SimulatedDevice, value: number) {
  const records = listRecords(device).filter(({ deleted }) => !deleted);
  return records[value % records.length];
}

async function deliverMessages(device: SimulatedDevice, messageCount: number) {
  for (let index = 0; index < messageCount; index += 1) {
    device.deliverMessage();
    await flushPromises();
  }
}

export const STEPS = {
  logApplication(device, _value, simulation) {
    simulation.trackWrite(device, device.store.applications.logNow);
  },
  addProduct(device, _value, simulation) {
    const { id, name, brand, spf, form, waterResistantMinutes } = buildProduct();
    const input = { name, brand, spf, form, waterResistantMinutes };
    simulation.trackWrite(device, () => device.store.products.saveProduct(id, input));
  },
  editRecord(device, value, simulation) {
    const { applications, products } = device.store;
    const record = selectLiveRecord(device, value);
    const spf = value + 1;
    simulation.trackWrite(device, () => {
      if (record && 'appliedAt' in record) {
        const appliedAt = new Date(record.appliedAt);
        applications.updateApplication(record.id, { ...record, appliedAt, spf });
      } else if (record) {
        products.saveProduct(record.id, { ...record, spf });
      }
    });
  },
  deleteRecord(device, value, simulation) {
    const { applications, products } = device.store;
    const record = selectLiveRecord(device, value);
    simulation.trackWrite(device, () => {
      if (record && 'appliedAt' in record) {
        applications.deleteApplication(record.id);
      } else if (record) {
        products.deleteProduct(record);
      }
    });
  },
  deliverMessages: (device, value) => deliverMessages(device, 1 + (value % 12)),
  loseMessage: device => device.failMessage(new SyncError('network', 'The message was lost')),
  throttleMessage: device =>
    device.failMessage(new SyncError('serviceUnavailable', 'Rate limited', 90)),
  failRecords(device, value) {
    device.failingRecordCount = 1 + (value % 3);
  },
  toggleNetwork: ({ services }, value) => services.network.setOnline(value % 3 > 0),
  toggleSync({ store }, value) {
    store.sync.disableSync();
    if (value % 3 > 0) {
      store.sync.enableSync();
    }
  },
  enterForeground: ({ services }) => services.lifecycle.enterForeground(),
  restartProcess: device => device.restartProcess(),
  async crashBetweenWrites(device, value) {
    device.services.storage.remainingWriteCount = value % 4;
    await deliverMessages(device, 6);
    device.restartProcess();
  },
  expireCursors: (_device, _value, { cloud }) => cloud.expireCursors(),
  advanceTime(_device, value, { devices }) {
    const minutes = 1 + (value % 5);
    devices.forEach(({ clock }) => clock.advanceMinutes(minutes));
    jest.advanceTimersByTime(minutes * 60_000);
  },
} satisfies Record<string, Step>;

export type StepName = keyof typeof STEPS;
