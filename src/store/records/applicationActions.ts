import { formatISO } from 'date-fns/formatISO';
import {
  type Application,
  type ApplicationInput,
  type ApplicationSource,
  createApplication,
  isRepeatedLog,
} from '../../domain/application';
import { getDayNumber } from '../../domain/day';
import { reviseRecord } from '../../domain/record';
import type { Services } from '../../services/Services';
import type { CoreStores } from '../coreStores';

/** A one-tap log. Its `id` is chosen at the tap, so that a repeated delivery adds nothing. */
export interface QuickLog {
  id: string;
  appliedAt: Date;
  source: ApplicationSource;
  /** Overrides the SPF of `quickLogDefaults`. */
  spf?: number | null;
}

/** Each action throws when storage fails. */
export interface ApplicationActions {
  /** Saves a quick log from the Today screen. `isRepeat` marks a probable double tap. */
  logNow(): { application: Application; isRepeat: boolean };
  /** Saves the `quickLogs` whose ids are unknown. A tombstone counts as known. */
  saveQuickLogs(quickLogs: QuickLog[]): void;
  addApplication(input: ApplicationInput): void;
  updateApplication(id: string, input: ApplicationInput): void;
  deleteApplication(id: string): void;
}

export function createApplicationActions(
  services: Services,
  { device, records, settings }: CoreStores,
): ApplicationActions {
  function createQuickApplication(quickLog: QuickLog, now: Date): Application {
    const defaults = settings.state.getState().quickLogDefaults;
    const spf = quickLog.spf ?? defaults.spf;
    return createApplication({ ...defaults, ...quickLog, spf, note: '' }, now);
  }

  function getApplication(id: string): Application {
    const application = records.history.getRecord(id);
    if (!application) {
      throw new Error(`No application has the id ${id}`);
    }
    return application;
  }

  function saveChanges(application: Application, changes: Partial<Application>): void {
    const revised = reviseRecord(application, changes, device.refreshClock());
    records.saveRecords({ applications: [revised] });
  }

  return {
    logNow() {
      const now = device.refreshClock();
      const previous = records.history.getRecentApplication(getDayNumber(now));
      const quickLog: QuickLog = { id: services.createId(), appliedAt: now, source: 'app' };
      const application = createQuickApplication(quickLog, now);
      records.saveRecords({ applications: [application] });
      return {
        application,
        isRepeat: previous !== undefined && isRepeatedLog(previous, now),
      };
    },
    saveQuickLogs(quickLogs) {
      const now = device.refreshClock();
      const applications = quickLogs
        .filter(({ id }) => !records.history.getRecord(id))
        .map(quickLog => createQuickApplication(quickLog, now));
      records.saveRecords({ applications });
    },
    addApplication(input) {
      const now = device.refreshClock();
      const id = services.createId();
      records.saveRecords({
        applications: [createApplication({ ...input, id, source: 'app' }, now)],
      });
    },
    updateApplication(id, { appliedAt, spf, areas, productId, note }) {
      const application = getApplication(id);
      // An unchanged time keeps the UTC offset that it was logged with.
      const isTimeChanged = appliedAt.getTime() !== Date.parse(application.appliedAt);
      saveChanges(application, {
        appliedAt: isTimeChanged ? formatISO(appliedAt) : application.appliedAt,
        spf,
        areas,
        productId,
        note,
        // Sync may have deleted the entry while its form was open. The edit is the later write.
        deleted: false,
      });
    },
    deleteApplication(id) {
      saveChanges(getApplication(id), { deleted: true, note: '' });
    },
  };
}
