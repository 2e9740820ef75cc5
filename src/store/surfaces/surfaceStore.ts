import { createStore, type StoreApi } from 'zustand/vanilla';
import { planActivity } from '../../domain/surfaces/liveActivity';
import { parsePendingLog } from '../../domain/surfaces/pendingLog';
import { buildWidgetSnapshot } from '../../domain/surfaces/widgetSnapshot';
import type { PendingLogFile } from '../../services/PendingLogQueue';
import type { Services } from '../../services/Services';
import type { CoreStores } from '../coreStores';
import { createSerialRunner } from '../createSerialRunner';
import type { ApplicationActions, QuickLog } from '../records/applicationActions';
import type { ReminderStore } from '../reminders/reminderStore';
import type { WeatherStore } from '../weather/weatherStore';
import { reconcileActivity } from './reconcileActivity';

/** The TypeScript side of the widgets, the Live Activity, the watch and Shortcuts. */
export interface SurfaceStore {
  state: StoreApi<{ hasRefreshFailed: boolean }>;
  /** Drains the pending log queue and updates every surface. A failure is reported in the state. */
  refreshSurfaces(): Promise<void>;
  clearPendingLogs(): Promise<void>;
}

interface SurfaceDependencies extends CoreStores {
  applications: ApplicationActions;
  reminders: ReminderStore;
  weather: WeatherStore;
}

export function createSurfaceStore(
  services: Services,
  { applications, device, quarantine, records, reminders, weather }: SurfaceDependencies,
): SurfaceStore {
  const { lifecycle, liveActivity, pendingLogQueue, refreshRequests, widgetPublisher } = services;
  const state = createStore(() => ({ hasRefreshFailed: false }));

  function parseOrQuarantine({ fileName, contents }: PendingLogFile): QuickLog[] {
    try {
      const { id, appliedAt, source, spf } = parsePendingLog(contents);
      return [{ id, appliedAt: new Date(appliedAt), source, spf }];
    } catch {
      quarantine.quarantineValue(`pending-logs/${fileName}`, contents);
      return [];
    }
  }

  async function publishState(canStartActivity: boolean): Promise<void> {
    const now = device.refreshClock();
    const reminderState = reminders.getReminderState(now);
    const { todayApplications } = records.state.getState();
    const uvSnapshot = weather.getLocalSnapshot();
    await Promise.all([
      widgetPublisher.publishSnapshot(
        buildWidgetSnapshot({ reminderState, todayApplications, uvSnapshot }, now),
      ),
      reconcileActivity(liveActivity, planActivity(reminderState, now), canStartActivity),
    ]);
  }

  function removeFiles(files: PendingLogFile[]): Promise<void> {
    return pendingLogQueue.removePendingLogFiles(files.map(file => file.fileName));
  }

  /** Files are removed last and saving is idempotent, so the next run completes a failed one. */
  async function drainQueueAndPublish(): Promise<void> {
    // Swift writes a file before it registers the request, so these ids cover only files read below.
    const requestIds = await refreshRequests.getRequestIds();
    const files = await pendingLogQueue.readPendingLogFiles();
    const quickLogs = files.flatMap(parseOrQuarantine);
    applications.saveQuickLogs(quickLogs);
    const hasIntentLog = quickLogs.some(({ source }) => source !== 'watch');
    // iOS may suspend the app after the acknowledgement, so the reminders must be scheduled first.
    await Promise.all([
      reminders.waitForRefresh(),
      publishState(hasIntentLog || lifecycle.isForeground()),
    ]);
    await removeFiles(files);
    await refreshRequests.acknowledgeRequests(requestIds);
  }

  return {
    state,
    refreshSurfaces: createSerialRunner(() =>
      drainQueueAndPublish().then(
        () => state.setState({ hasRefreshFailed: false }),
        () => state.setState({ hasRefreshFailed: true }),
      ),
    ),
    clearPendingLogs: async () => removeFiles(await pendingLogQueue.readPendingLogFiles()),
  };
}
