import { SyncError } from '../../../../src/services/SyncStore';
import { type AppStore, createAppStore } from '../../../../src/store/appStore';
import { createFakeServices, type FakeServices } from '../../../fakes/createFakeServices';
import type { FakeClock } from '../../../fakes/FakeClock';
import type { FakeCloud } from '../../../fakes/FakeCloudZone';

/** A request or a response that is in transit. */
interface Message {
  resolve(): void;
  reject(error: SyncError): void;
}

/** The real store on a connection that holds each request and response until it is delivered. */
export class SimulatedDevice {
  store!: AppStore;
  services!: FakeServices;
  /** The number of upcoming records that the server rejects individually. */
  failingRecordCount = 0;
  private messages: Message[] = [];

  constructor(
    readonly clock: FakeClock,
    private readonly cloud: FakeCloud,
  ) {
    this.startProcess(new Map(), true);
    this.store.settings.update({ reapplyEnabled: false });
    this.store.sync.enableSync();
  }

  /** Abandons the process at its current await, and starts a new one on the stored values. */
  restartProcess() {
    const { network, storage, syncStore } = this.services;
    syncStore.beforeRequest = () => new Promise(() => {});
    this.startProcess(storage.values, network.isOnline);
  }

  deliverMessage() {
    this.messages.shift()?.resolve();
  }

  /** Fails a request before the server applies it, or loses the response to an applied one. */
  failMessage(error: SyncError) {
    this.messages.shift()?.reject(error);
  }

  /** Ends every fault and turns sync on. */
  removeFaults() {
    this.failingRecordCount = 0;
    this.services.syncStore.beforeRequest = () => {};
    this.services.syncStore.beforeResponse = () => {};
    this.services.network.setOnline(true);
    this.deliverMessage();
    if (!this.store.preferences.state.getState().syncEnabled) {
      this.store.sync.enableSync();
    }
  }

  private startProcess(storedValues: Map<string, string>, isOnline: boolean) {
    this.messages = [];
    this.services = createFakeServices({ clock: this.clock, cloud: this.cloud });
    const { network, storage, syncStore } = this.services;
    storedValues.forEach((value, key) => storage.values.set(key, value));
    network.isOnline = isOnline;
    // Small limits make a few records span several pages and batches.
    syncStore.pageSize = 3;
    syncStore.maxBatchSize = 4;
    syncStore.beforeRequest = () => this.waitForDelivery();
    syncStore.beforeResponse = () => this.waitForDelivery();
    syncStore.getRecordError = () => this.takeRecordError();
    this.store = createAppStore(this.services);
  }

  private waitForDelivery() {
    return new Promise<void>((resolve, reject) => this.messages.push({ resolve, reject }));
  }

  private takeRecordError() {
    if (this.failingRecordCount === 0) {
      return null;
    }
    this.failingRecordCount -= 1;
    return new SyncError('unknown', 'failingRecordCount is positive');
  }
}
