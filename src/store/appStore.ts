import type { Services } from '../services/Services';
import { createExportActions, type ExportActions } from './backup/exportActions';
import { createImportStore, type ImportStore } from './backup/importStore';
import { connectStores } from './connectStores';
import { type CoreStores, createCoreStores } from './coreStores';
import { type ApplicationActions, createApplicationActions } from './records/applicationActions';
import { createProductActions, type ProductActions } from './records/productActions';
import { createOverrideActions, type OverrideActions } from './reminders/overrideActions';
import { createReminderStore, type ReminderStore } from './reminders/reminderStore';
import { createResponseStore, type ResponseStore } from './reminders/responseStore';
import { createSurfaceStore, type SurfaceStore } from './surfaces/surfaceStore';
import { createSyncController, type SyncController } from './sync/syncController';
import { createWeatherStore, type WeatherStore } from './weather/weatherStore';

export interface AppStore extends CoreStores {
  applications: ApplicationActions;
  products: ProductActions;
  weather: WeatherStore;
  reminders: ReminderStore;
  overrides: OverrideActions;
  responses: ResponseStore;
  surfaces: SurfaceStore;
  exporter: ExportActions;
  importer: ImportStore;
  sync: SyncController;
}

/** Loads the stored data and starts handling system events. It lives as long as the process. */
export function createAppStore(services: Services): AppStore {
  const core = createCoreStores(services);
  const applications = createApplicationActions(services, core);
  const weather = createWeatherStore(services, core);
  const reminders = createReminderStore(services, core, weather);
  const overrides = createOverrideActions(core, reminders);
  const store: AppStore = {
    ...core,
    applications,
    weather,
    reminders,
    overrides,
    products: createProductActions(services, core),
    responses: createResponseStore(core, applications, overrides),
    surfaces: createSurfaceStore(services, { ...core, applications, reminders, weather }),
    exporter: createExportActions(services, core),
    importer: createImportStore(services, core),
    sync: createSyncController(services, core),
  };
  connectStores(store, services);
  return store;
}
