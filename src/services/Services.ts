import type { CityList } from '../domain/cities/cityList';
import type { Accessibility } from './Accessibility';
import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { Dialogs } from './Dialogs';
import type { FileTransfer } from './FileTransfer';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LiveActivityController } from './LiveActivityController';
import type { LocaleProvider } from './LocaleProvider';
import type { LocationProvider } from './LocationProvider';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PendingLogQueue } from './PendingLogQueue';
import type { Pickers } from './Pickers';
import type { RefreshRequests } from './RefreshRequests';
import type { ReminderScheduler } from './ReminderScheduler';
import type { SyncStore } from './SyncStore';
import type { SystemUi } from './SystemUi';
import type { UvProvider } from './UvProvider';
import type { WidgetPublisher } from './WidgetPublisher';

/** Everything outside the app. An entry point creates these and passes them in. */
export interface Services {
  accessibility: Accessibility;
  clock: Clock;
  dialogs: Dialogs;
  fileTransfer: FileTransfer;
  lifecycle: AppLifecycle;
  liveActivity: LiveActivityController;
  localeProvider: LocaleProvider;
  locationProvider: LocationProvider;
  network: NetworkMonitor;
  pendingLogQueue: PendingLogQueue;
  pickers: Pickers;
  refreshRequests: RefreshRequests;
  reminderScheduler: ReminderScheduler;
  storage: KeyValueStorage;
  syncStore: SyncStore;
  systemUi: SystemUi;
  uvProvider: UvProvider;
  widgetPublisher: WidgetPublisher;
  /** Returns a random lower-case UUID. */
  createId(): string;
  loadCityList(): Promise<CityList>;
}
