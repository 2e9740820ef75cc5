import type { PendingLog } from '../../src/domain/surfaces/pendingLog';
import type { AppStore } from '../../src/store/appStore';
import { buildSampleRecords } from '../sampleData';
import type { PreviewServices } from './createPreviewServices';

export interface PreviewControls {
  store: AppStore;
  services: PreviewServices;
  /** Adds the sample history and skips onboarding. */
  loadSampleData(): void;
  /** Does what Swift does for a tap outside the app. */
  queueLog(source: PendingLog['source']): void;
}

export function createPreviewControls(store: AppStore, services: PreviewServices): PreviewControls {
  return {
    store,
    services,
    loadSampleData() {
      store.records.saveNewerRecords(buildSampleRecords(services.clock.getNow()));
      store.preferences.update({ onboarded: true });
    },
    queueLog(source) {
      const appliedAt = services.clock.getNow().toISOString();
      services.pendingLogQueue.enqueueLog({ id: services.createId(), appliedAt, source });
      services.refreshRequests.sendRequest();
    },
  };
}
