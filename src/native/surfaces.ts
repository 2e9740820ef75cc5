import type { LiveActivityController } from '../services/LiveActivityController';
import type { PendingLogQueue } from '../services/PendingLogQueue';
import type { RefreshRequests } from '../services/RefreshRequests';
import type { WidgetPublisher } from '../services/WidgetPublisher';
import NativeDaycoatSurfaces from './specs/NativeDaycoatSurfaces';

export const pendingLogQueue: PendingLogQueue = NativeDaycoatSurfaces;

export const liveActivity: LiveActivityController = NativeDaycoatSurfaces;

export const refreshRequests: RefreshRequests = {
  addRequestListener: listener => NativeDaycoatSurfaces.onRefreshRequest(listener),
  getRequestIds: () => NativeDaycoatSurfaces.getRefreshRequestIds(),
  acknowledgeRequests: requestIds => NativeDaycoatSurfaces.acknowledgeRefreshRequests(requestIds),
};

export const widgetPublisher: WidgetPublisher = {
  publishSnapshot: snapshot => NativeDaycoatSurfaces.publishSnapshot(JSON.stringify(snapshot)),
};
