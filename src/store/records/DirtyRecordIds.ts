import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { KEY_PREFIXES } from '../persistence/storageKeys';

/** The persisted set of records that sync has yet to push, with one storage key for each id. */
export class DirtyRecordIds {
  private readonly ids: Set<string>;

  constructor(
    private readonly storage: KeyValueStorage,
    storedIds: string[],
  ) {
    this.ids = new Set(storedIds);
  }

  has(id: string): boolean {
    return this.ids.has(id);
  }

  add(id: string): void {
    if (!this.ids.has(id)) {
      this.storage.set(KEY_PREFIXES.dirty + id, '1');
      this.ids.add(id);
    }
  }

  delete(id: string): void {
    if (this.ids.has(id)) {
      this.storage.remove(KEY_PREFIXES.dirty + id);
      this.ids.delete(id);
    }
  }

  clear(): void {
    this.ids.forEach(id => this.delete(id));
  }

  toArray(): string[] {
    return Array.from(this.ids);
  }
}
