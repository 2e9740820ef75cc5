import 'react-native-get-random-values';
import { createMMKV } from 'react-native-mmkv';
import { v4 as createUuid } from 'uuid';
import type { Services } from '../services/Services';
import { accessibility } from './accessibility';
import { clock } from './clock';
import { createCloudKitSyncStore } from './cloudKitSyncStore';
import { dialogs } from './dialogs';
import { fileTransfer } from './fileTransfer';
import { lifecycle } from './lifecycle';
import { localeProvider } from './localeProvider';
import { locationProvider } from './locationProvider';
import { network } from './network';
import { createNotifeeScheduler } from './notifeeScheduler';
import { pickers } from './pickers';
import NativeDaycoatCloud from './specs/NativeDaycoatCloud';
import NativeDaycoatWeather from './specs/NativeDaycoatWeather';
import { liveActivity, pendingLogQueue, refreshRequests, widgetPublisher } from './surfaces';
import { systemUi } from './systemUi';
import { createWeatherKitProvider } from './weatherKitProvider';

export function createNativeServices(): Services {
  return {
    accessibility,
    clock,
    dialogs,
    fileTransfer,
    lifecycle,
    liveActivity,
    localeProvider,
    locationProvider,
    network,
    pendingLogQueue,
    pickers,
    refreshRequests,
    reminderScheduler: createNotifeeScheduler(),
    // Info.plist's AppGroupIdentifier puts the file in the App Group container. With the default
    // recovery strategy, one checksum error would discard the whole store.
    storage: createMMKV({ id: 'daycoat', recoveryStrategy: 'recover-on-error' }),
    syncStore: createCloudKitSyncStore(NativeDaycoatCloud),
    systemUi,
    uvProvider: createWeatherKitProvider(NativeDaycoatWeather, clock),
    widgetPublisher,
    createId: () => createUuid(),
    loadCityList: async () => require('../../assets/cities.json'),
  };
}
