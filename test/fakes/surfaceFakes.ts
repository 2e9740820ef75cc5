import type { ActivityContent } from '../../src/domain/surfaces/liveActivity';
import type { PendingLog } from '../../src/domain/surfaces/pendingLog';
import type { WidgetSnapshot } from '../../src/domain/surfaces/widgetSnapshot';
import type { LiveActivityController } from '../../src/services/LiveActivityController';
import type { PendingLogQueue } from '../../src/services/PendingLogQueue';
import type { RefreshRequests } from '../../src/services/RefreshRequests';
import type { WidgetPublisher } from '../../src/services/WidgetPublisher';

export class FakePendingLogQueue implements PendingLogQueue {
  readonly contentsByFileName = new Map<string, string>();

  async readPendingLogFiles() {
    return Array.from(this.contentsByFileName, ([fileName, contents]) => ({ fileName, contents }));
  }

  async removePendingLogFiles(fileNames: string[]) {
    fileNames.forEach(fileName => this.contentsByFileName.delete(fileName));
  }

  enqueueLog(log: Omit<PendingLog, 'version'>) {
    this.contentsByFileName.set(`${log.id}.json`, JSON.stringify({ version: 1, ...log }));
  }
}

export class FakeRefreshRequests implements RefreshRequests {
  readonly waitingIds = new Set<string>();
  private requestCount = 0;
  private listener?: () => void;

  addRequestListener(listener: () => void) {
    this.listener = listener;
  }

  async getRequestIds() {
    return Array.from(this.waitingIds);
  }

  async acknowledgeRequests(requestIds: string[]) {
    requestIds.forEach(id => this.waitingIds.delete(id));
  }

  sendRequest() {
    this.requestCount += 1;
    this.waitingIds.add(`request-${this.requestCount}`);
    this.listener?.();
  }
}

export class FakeWidgetPublisher implements WidgetPublisher {
  snapshot: WidgetSnapshot | null = null;

  async publishSnapshot(snapshot: WidgetSnapshot) {
    this.snapshot = JSON.parse(JSON.stringify(snapshot));
  }
}

export class FakeLiveActivity implements LiveActivityController {
  content: ActivityContent | null = null;
  startCount = 0;
  isStartAllowed = true;

  async getActivityContent() {
    return this.content;
  }

  async startActivity(content: ActivityContent) {
    if (this.isStartAllowed) {
      this.content = content;
      this.startCount += 1;
    }
    return this.isStartAllowed;
  }

  async updateActivity(content: ActivityContent) {
    this.content = this.content && content;
  }

  async endActivity() {
    this.content = null;
  }
}
