import { type PushFailure, SyncError, type SyncRecord } from '../../src/services/SyncStore';

/** A CloudKit record zone: an append-only change log, in which a record's index is its change tag. */
export class FakeCloudZone {
  private readonly latestIndexById = new Map<string, number>();

  /** A cursor is valid only for the `generation` that issued it. */
  constructor(
    public generation: number,
    readonly changeLog: SyncRecord[] = [],
  ) {
    changeLog.forEach(({ id }, index) => this.latestIndexById.set(id, index));
  }

  /** Returns the latest version of every record. */
  listRecords() {
    return this.readPage(null, Infinity).records;
  }

  readPage(cursor: string | null, pageSize: number) {
    const [generation, startIndex = 0] = cursor?.split(':').map(Number) ?? [this.generation];
    if (generation !== this.generation) {
      throw new SyncError('cursorExpired', `Cursor ${cursor} has expired`);
    }
    const endIndex = Math.min(startIndex + pageSize, this.changeLog.length);
    return {
      records: this.changeLog
        .slice(startIndex, endIndex)
        .filter(({ id }, offset) => this.latestIndexById.get(id) === startIndex + offset),
      cursor: `${this.generation}:${endIndex}`,
      hasMore: endIndex < this.changeLog.length,
    };
  }

  /** Saves with the `ifServerRecordUnchanged` policy, and returns the conflict if there is one. */
  saveRecord({ systemFields, ...record }: SyncRecord): PushFailure | null {
    const index = this.latestIndexById.get(record.id);
    const serverRecord = index === undefined ? undefined : this.changeLog[index];
    if (serverRecord && systemFields !== `${index}`) {
      return {
        id: record.id,
        error: new SyncError('conflict', `Record ${record.id} has changed on the server`),
        serverRecord: { ...serverRecord, systemFields: `${index}` },
      };
    }
    this.latestIndexById.set(record.id, this.changeLog.length);
    this.changeLog.push(record);
    return null;
  }
}

/** The private databases of all accounts. Devices that share an instance sync with each other. */
export class FakeCloud {
  readonly zonesByAccountId = new Map<string, FakeCloudZone>();
  private lastGeneration = 0;

  createZone(accountId: string, changeLog: SyncRecord[] = []) {
    if (!this.zonesByAccountId.has(accountId)) {
      this.lastGeneration += 1;
      this.zonesByAccountId.set(accountId, new FakeCloudZone(this.lastGeneration, changeLog));
    }
  }

  expireCursors() {
    this.lastGeneration += 1;
    this.zonesByAccountId.forEach(zone => {
      zone.generation = this.lastGeneration;
    });
  }
}
